import { addDays, addMonths, daysBetween, localDate, type CalendarDate } from '@phaseleaf/astro';
import { frequencySchema, type Entry, type Frequency } from '../entries/entry';
import { createMoonCache } from '../moon/moonCache';

/** The most days from one occurrence to the next. */
export const LONGEST_GAP_DAYS: Record<Frequency, number> = {
    day: 1,
    week: 7,
    twoWeeks: 14,
    month: 31,
    year: 366,
    newMoon: 30,
    fullMoon: 30,
};

/** `zone` decides on which date a moon falls. */
type Rule = { frequency: Frequency; firstDate: CalendarDate; zone: string };

const moon = createMoonCache();

/** A daily appointment would fill the phone's calendar with hundreds of separate events. */
export function frequenciesFor(type: Entry['type']): Frequency[] {
    return frequencySchema.options.filter((each) => each !== 'day' || type !== 'appointment');
}

export function followsMoon(frequency: Frequency): boolean {
    return frequency === 'newMoon' || frequency === 'fullMoon';
}

/** The dates of a repeat that lie from one date to the other, both included. */
export function repeatDates(rule: Rule, from: CalendarDate, to: CalendarDate): CalendarDate[] {
    const start = from > rule.firstDate ? from : rule.firstDate;
    if (followsMoon(rule.frequency)) {
        return moonsOf(rule, start, to).map((moment) => localDate(moment, rule.zone));
    }

    const dates: CalendarDate[] = [];
    let count = Math.floor(daysBetween(rule.firstDate, start) / LONGEST_GAP_DAYS[rule.frequency]);
    for (let date = dateAfter(rule, count); date <= to; date = dateAfter(rule, ++count)) {
        if (date >= start) dates.push(date);
    }
    return dates;
}

export function firstDateFrom(
    date: CalendarDate,
    frequency: Frequency,
    zone: string,
): CalendarDate {
    const latest = addDays(date, LONGEST_GAP_DAYS[frequency]);
    return repeatDates({ frequency, firstDate: date, zone }, date, latest)[0];
}

/** The day on which one of a repeat's dates falls in another zone. Only a moon's can differ. */
export function dayInZone(rule: Rule, date: CalendarDate, zone: string): CalendarDate {
    if (!followsMoon(rule.frequency) || zone === rule.zone) return date;
    const moment = moonsOf(rule, date, date).at(0);
    return moment ? localDate(moment, zone) : date;
}

/** Always counted from the first date, so that the 31st comes back after a shorter month. */
function dateAfter({ frequency, firstDate }: Rule, count: number): CalendarDate {
    if (frequency === 'month') return addMonths(firstDate, count);
    if (frequency === 'year') return addMonths(firstDate, 12 * count);
    return addDays(firstDate, LONGEST_GAP_DAYS[frequency] * count);
}

function moonsOf({ frequency, zone }: Rule, from: CalendarDate, to: CalendarDate): Date[] {
    return moon
        .lunations(from, to, zone)
        .filter(({ kind }) => kind === (frequency === 'newMoon' ? 'new' : 'full'))
        .map(({ moment }) => moment);
}
