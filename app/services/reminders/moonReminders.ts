import { addDays, localDate, lunationsIn, momentAt, type Lunation } from '@phaseleaf/astro';
import { i18n } from '@/i18n';
import { pieceFor } from '../moon/dayTexts';
import type { MoonCache } from '../moon/moonCache';
import type { Reminder } from '../ports/notifier';

export const MOON_REMINDER_TIME = '19:00';

const DAYS_AHEAD = 366;

export function moonReminders(moon: MoonCache, now: Date, zone: string): Reminder[] {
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
