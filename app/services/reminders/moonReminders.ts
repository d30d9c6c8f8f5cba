import { addDays, localDate, momentAt, type Lunation } from '@phaseleaf/astro';
import { i18n } from '@/i18n';
import { pieceFor } from '../moon/dayTexts';
import type { MoonCache } from '../moon/moonCache';
import type { Reminder } from '../ports/notifier';

export const MOON_REMINDER_TIME = '19:00';

const DAYS_AHEAD = 366;

export function moonReminders(moon: MoonCache, now: Date, zone: string): Reminder[] {
    const today = localDate(now, zone);

    return moon
        .lunations(today, addDays(today, DAYS_AHEAD), zone)
        .map((lunation) => ({
            id: lunation.id,
            at: nearestEvening(lunation, zone),
            title: pieceFor(lunation).title,
            body: i18n.t(`reminders.moonBody.${lunation.kind}`, { sign: lunation.sign }),
            opens: { lunationId: lunation.id },
        }))
        .filter(({ at }) => at > now);
}

/** A moon that is exact in the small hours belongs to the evening before. */
function nearestEvening({ moment }: Lunation, zone: string): Date {
    const date = localDate(moment, zone);
    const eve = momentAt(addDays(date, -1), MOON_REMINDER_TIME, zone);
    const evening = momentAt(date, MOON_REMINDER_TIME, zone);
    const distanceTo = (other: Date) => Math.abs(other.getTime() - moment.getTime());
    return distanceTo(eve) < distanceTo(evening) ? eve : evening;
}
