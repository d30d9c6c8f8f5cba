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
    signChange: { sign: Sign; moment: Date } | null;
};

const PHASE_LEADING_TO: Record<QuarterName, PhaseName> = {
    new: 'waningCrescent',
    firstQuarter: 'waxingCrescent',
    full: 'waxingGibbous',
    lastQuarter: 'waningGibbous',
};

const WAXING_PHASES: PhaseName[] = ['new', 'waxingCrescent', 'firstQuarter', 'waxingGibbous'];

/** How far around its date `moonDay` looks: back to a sign change and on to a full moon. */
export const MOON_DAY_REACH = { daysBefore: 3, daysAfter: 30 };

/** `events` must cover `date` and the local days within `MOON_DAY_REACH` of it. */
export function moonDay(date: CalendarDate, zone: string, events: readonly MoonEvent[]): MoonDay {
    const start = startOfDay(date, zone).getTime();
    const noon = momentAt(date, '12:00', zone).getTime();
    const end = startOfDay(addDays(date, 1), zone).getTime();

    const quarter = firstFrom(start, events, isQuarter);
    const isQuarterDay = quarter.at < end;
    const phaseName = isQuarterDay ? quarter.name : PHASE_LEADING_TO[quarter.name];
    const lunation = isQuarterDay && isLunation(quarter) ? lunationOf(quarter) : null;
    const illumination = illuminationAt(lunation ? quarter.at : noon, events);
    const percent = Math.round(illumination * 100);

    const fullMoon = firstFrom(start, events, isFullMoon);
    const nextChange = firstFrom(start, events, isSignChange);
    const changeByNoon =
        nextChange.at <= noon ? nextChange : lastBefore(start, events, isSignChange);

    return {
        date,
        phaseName,
        illumination,
        percentLit: lunation ? percent : Math.min(Math.max(percent, 1), 99),
        waxing: WAXING_PHASES.includes(phaseName),
        daysToFull: daysBetween(date, localDate(new Date(fullMoon.at), zone)),
        moonSign: lunation ? lunation.sign : changeByNoon.sign,
        lunation,
        signChange:
            nextChange.at < end ? { sign: nextChange.sign, moment: new Date(nextChange.at) } : null,
    };
}
