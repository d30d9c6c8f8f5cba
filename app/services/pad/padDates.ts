import { addDays, daysBetween, type CalendarDate } from '@phaseleaf/astro';

/** How far from today one can turn the pages. */
export const PAD_REACH_DAYS = 366;

/** The native pager mounts a slot for each date, so it gets only about a month each way. */
const SLOTS_EACH_WAY = 30;

const EDGE_SLOTS = 7;

export function isOnPad(date: CalendarDate, today: CalendarDate): boolean {
    return Math.abs(daysBetween(today, date)) <= PAD_REACH_DAYS;
}

/** The dates to give the pager. A day beyond the pad is a single sheet. */
export function slotsAround(date: CalendarDate, today: CalendarDate): CalendarDate[] {
    if (!isOnPad(date, today)) return [date];
    return Array.from({ length: 2 * SLOTS_EACH_WAY + 1 }, (_, slot) =>
        addDays(date, slot - SLOTS_EACH_WAY),
    ).filter((slotDate) => isOnPad(slotDate, today));
}

/** Whether some day of the pad that is a few swipes from `date` has no slot. */
export function needsNewSlots(
    slots: CalendarDate[],
    date: CalendarDate,
    today: CalendarDate,
): boolean {
    return slotsAround(date, today).some(
        (near) => Math.abs(daysBetween(date, near)) <= EDGE_SLOTS && !slots.includes(near),
    );
}
