import {
    addDays,
    localDate,
    lunationsIn,
    MINUTE_MS,
    momentAt,
    type Lunation,
} from '@phaseleaf/astro';
import { i18n } from '@/i18n';
import type { Preferences } from '../diary/preferences';
import type { Entry } from '../entries/entry';
import { pieceFor } from '../moon/dayTexts';
import type { MoonCache } from '../moon/moonCache';
import type { Reminder } from '../ports/notifier';

export const MOON_REMINDER_TIME = '19:00';
export const LEAD_MINUTES = 15;

const DAYS_AHEAD = 366;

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
    const { moonReminders, appointmentReminders } = situation.preferences;
    return [
        ...(moonReminders ? forMoons(situation) : []),
        ...(appointmentReminders ? forAppointments(situation) : []),
    ].slice(0, PENDING_LIMIT);
}

function forMoons({ now, zone, moon }: Situation): Reminder[] {
    const today = localDate(now, zone);
    const lastDate = addDays(today, DAYS_AHEAD);
    const dateOf = (lunation: Lunation) => localDate(lunation.moment, zone);

    return lunationsIn(moon.events(today, lastDate))
        .filter((lunation) => dateOf(lunation) <= lastDate)
        .map((lunation) => ({
            id: lunation.id,
            at: momentAt(dateOf(lunation), MOON_REMINDER_TIME, zone),
            title: pieceFor(lunation).title,
            body: i18n.t(`reminders.moonBody.${lunation.kind}`, { sign: lunation.sign }),
            opens: { lunationId: lunation.id },
        }))
        .filter(({ at }) => at > now);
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
