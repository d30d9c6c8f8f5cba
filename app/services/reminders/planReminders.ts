import { localDate, MINUTE_MS } from '@phaseleaf/astro';
import { i18n } from '@/i18n';
import type { Preferences } from '../diary/preferences';
import type { Entry } from '../entries/entry';
import type { MoonCache } from '../moon/moonCache';
import type { Reminder } from '../ports/notifier';
import { moonReminders } from './moonReminders';

export const LEAD_MINUTES = 15;

/** iOS keeps no more pending notifications than this. */
const PENDING_LIMIT = 64;

type Situation = {
    now: Date;
    zone: string;
    preferences: Preferences;
    moon: MoonCache;
    entries: Entry[];
};

/** A year of moons, and as many of the soonest appointments as the phone has room for. */
export function planReminders(situation: Situation): Reminder[] {
    const { now, zone, preferences, moon } = situation;
    return [
        ...(preferences.moonReminders ? moonReminders(moon, now, zone) : []),
        ...(preferences.appointmentReminders ? forAppointments(situation) : []),
    ].slice(0, PENDING_LIMIT);
}

function forAppointments({ now, zone, entries }: Situation): Reminder[] {
    const leadMs = LEAD_MINUTES * MINUTE_MS;
    return entries
        .flatMap((entry) =>
            entry.type === 'appointment' && !entry.span.allDay
                ? [{ entry, start: Date.parse(entry.span.start) }]
                : [],
        )
        .filter(({ start }) => start - leadMs > now.getTime())
        .sort((a, b) => a.start - b.start)
        .slice(0, PENDING_LIMIT)
        .map(({ entry, start }) => ({
            id: entry.id,
            at: new Date(start - leadMs),
            title: entry.title,
            body: i18n.t('reminders.appointmentBody', { count: LEAD_MINUTES }),
            opens: { date: localDate(new Date(start), zone) },
        }));
}
