import { addDays, daysBetween, type CalendarDate } from './calendarDate';
import { firstFrom, isFullMoon, isQuarter, isSignChange, lastBefore } from './eventLookup';
import { illuminationAt } from './illumination';
import { isLunation, lunationOf, type Lunation } from './lunations';
import type { MoonEvent, QuarterName } from './moonEvents';
import type { Sign } from './signs';
import { localDate, momentAt, startOfDay } from './zones';

export type PhaseName =
    QuarterName | 'waxingCrescent' | 'waxingGibbous' | 'waningGibbous' | 'waningCrescent';

/** Light and sign are those at local noon, or at the exact moment on a new or full moon day. */
export type MoonDay = {
    date: CalendarDate;
    phaseName: PhaseName;
    /** The lit fraction, from 0 to 1. */
    illumination: number;
    /** The figure to show. It is 0 or 100 only on a new or full moon day. */
    percentLit: number;
    /** True from the new moon day until the day before the full moon. */
    waxing: boolean;
    daysToFull: number;
    moonSign: Sign;
    lunation: Lunation | null;
    signChange: { previousSign: Sign; sign: Sign; moment: Date } | null;
};

/** How far around its date `moonDay` looks: back to a sign change and on to a full moon. */
export const MOON_DAY_REACH = { daysBefore: 3, daysAfter: 30 };

/**
 * `events` must cover `date` and the local days within `MOON_DAY_REACH` of it. Beyond the third day
 * after it, the new and full moons are enough.
 */
export function moonDay(date: CalendarDate, zone: string, events: readonly MoonEvent[]): MoonDay {
    const start = startOfDay(date, zone).getTime();
    const noon = momentAt(date, '12:00', zone).getTime();
    const end = startOfDay(addDays(date, 1), zone).getTime();

    const quarter = firstFrom(start, events, isQuarter);
    const nextMoon = isLunation(quarter) ? quarter : firstFrom(quarter.at, events, isLunation);
    const lunation = nextMoon.at < end ? lunationOf(nextMoon) : null;
    const waxing = lunation ? lunation.kind === 'new' : nextMoon.name === 'full';
    const illumination = illuminationAt(lunation ? nextMoon.at : noon, events);
    const percent = Math.round(illumination * 100);

    const fullMoon = firstFrom(nextMoon.at, events, isFullMoon);
    const nextChange = firstFrom(start, events, isSignChange);
    const previousSign = lastBefore(start, events, isSignChange).sign;
    const signAtNoon = nextChange.at <= noon ? nextChange.sign : previousSign;

    return {
        date,
        phaseName: quarter.at < end ? quarter.name : phaseBetweenQuarters(illumination, waxing),
        illumination,
        percentLit: lunation ? percent : Math.min(Math.max(percent, 1), 99),
        waxing,
        daysToFull: daysBetween(date, localDate(new Date(fullMoon.at), zone)),
        moonSign: lunation ? lunation.sign : signAtNoon,
        lunation,
        signChange:
            nextChange.at < end
                ? { previousSign, sign: nextChange.sign, moment: new Date(nextChange.at) }
                : null,
    };
}

function phaseBetweenQuarters(illumination: number, waxing: boolean): PhaseName {
    if (illumination < 0.5) return waxing ? 'waxingCrescent' : 'waningCrescent';
    return waxing ? 'waxingGibbous' : 'waningGibbous';
}
