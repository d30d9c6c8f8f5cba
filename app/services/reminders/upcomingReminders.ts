import { localDate } from '@phaseleaf/astro';
import { i18n } from '@/i18n';
import type { Preferences } from '../diary/preferences';
import { spanOf, type Entry } from '../entries/entry';
import { datesOf } from '../entries/span';
import { titleOf } from '../entries/title';
import type { MoonCache } from '../moon/moonCache';
import type { Reminder } from '../ports/notifier';
import { leadTimeOfEntry, reminderMoment } from './leadTime';
import { moonReminders } from './moonReminders';

/** iOS keeps no more pending notifications than this. */
export const PENDING_LIMIT = 64;

type Situation = {
    now: Date;
    zone: string;
    preferences: Pick<Preferences, 'moonReminders' | 'appointmentReminder'>;
    moon: MoonCache;
    entries: readonly Entry[];
};

/** The soonest reminders, as many as the phone has room for. */
export function upcomingReminders(situation: Situation): Reminder[] {
    const { now, zone, preferences, moon } = situation;
    const forMoons = preferences.moonReminders ? moonReminders(moon, now, zone) : [];
    return soonest([...forMoons, ...entryReminders(situation)]);
}

function soonest<T extends { at: Date }>(reminders: T[]): T[] {
    return reminders.sort((a, b) => a.at.getTime() - b.at.getTime()).slice(0, PENDING_LIMIT);
}

function entryReminders({ now, zone, preferences, entries }: Situation): Reminder[] {
    const due = stillToCome(entries, now, zone).flatMap((entry) => {
        const leadTime = leadTimeOfEntry(entry, preferences.appointmentReminder);
        if (leadTime === 'never') return [];
        const at = reminderMoment(spanOf(entry), leadTime, zone);
        return at > now ? { entry, leadTime, at } : [];
    });

    // A daily repeat alone has hundreds, so only those that can be scheduled are put into words.
    return soonest(due).map(({ entry, leadTime, at }) => {
        const span = spanOf(entry);
        const sheet = leadTime === 'dayBefore' ? 'onTomorrow' : 'onToday';
        return {
            id: entry.id,
            at,
            title: titleOf(entry),
            body: i18n.t(`reminders.entryBody.${span.allDay ? sheet : leadTime}`),
            opens: { date: datesOf(span, zone).first },
        };
    });
}

function stillToCome(entries: readonly Entry[], now: Date, zone: string): Entry[] {
    const [today, thisMoment] = [localDate(now, zone), now.toISOString()];
    return entries.filter((entry) => {
        if (entry.type === 'todo' && entry.done) return false;
        const span = spanOf(entry);
        return span.allDay ? span.first >= today : span.start > thisMoment;
    });
}
