// What each of the editor's date and time fields does to the others.
import { addDays, daysBetween, momentAt, type CalendarDate } from '@phaseleaf/astro';
import { firstDateFrom } from '../series/repeatDates';
import type { Draft } from './draft';
import { timedSpan } from './span';
import { momentsOfTiming, timingOf } from './timing';

/** The end moves by as many days and keeps its time, unless the user chose a date that still fits. */
export function setStartDate(draft: Draft, startDate: CalendarDate): Draft {
    const withSameEnd = { ...draft, startDate };
    if (draft.chosenEnd === 'date' && endsAfterStart(withSameEnd)) return withSameEnd;
    return moveToDate(draft, startDate);
}

/** The length stays, unless the user chose an end that still fits. */
export function setStartTime(draft: Draft, startTime: string): Draft {
    // An end time that was taken to mean the next day comes back once the start is before it.
    const fitsSameDay = draft.chosenEnd === 'time' && startTime < draft.endTime;
    const withSameEnd = fitsSameDay ? withTimes(draft, { startTime }) : { ...draft, startTime };
    const keepsEnd = draft.chosenEnd !== null && endsAfterStart(withSameEnd);
    if (keepsEnd || !endsAfterStart(draft)) return withSameEnd;

    const before = momentsOfTiming(draft);
    const start = momentAt(draft.startDate, startTime, draft.zone);
    const end = new Date(start.getTime() + before.end.getTime() - before.start.getTime());
    const { endDate, endTime } = timingOf(timedSpan(start, end), draft.zone);
    return { ...draft, startTime, endDate, endTime, chosenEnd: null };
}

export function setEndDate(draft: Draft, endDate: CalendarDate): Draft {
    return { ...draft, endDate, chosenEnd: 'date' };
}

export function setEndTime(draft: Draft, endTime: string): Draft {
    if (draft.chosenEnd === 'date') return { ...draft, endTime };
    return { ...withTimes(draft, { endTime }), chosenEnd: 'time' };
}

/** A night that ends at or after midnight is one whole day, not two. */
export function setAllDay(draft: Draft, allDay: boolean): Draft {
    const { startDate, startTime, endDate, endTime } = draft;
    const isOneNight = endTime < startTime && endDate === addDays(startDate, allDay ? 1 : 0);
    if (!isOneNight && endTime !== '00:00') return { ...draft, allDay };
    return { ...draft, allDay, endDate: addDays(endDate, allDay ? -1 : 1) };
}

/** An entry that repeats with the moon starts on the day of one. */
export function onFirstRepeat(draft: Draft): Draft {
    if (!draft.repeat) return draft;
    return moveToDate(draft, firstDateFrom(draft.startDate, draft.repeat.frequency, draft.zone));
}

export function endsAfterStart(draft: Draft): boolean {
    if (draft.allDay) return draft.endDate >= draft.startDate;
    const { start, end } = momentsOfTiming(draft);
    return end > start;
}

function moveToDate(draft: Draft, startDate: CalendarDate): Draft {
    const endDate = addDays(draft.endDate, daysBetween(draft.startDate, startDate));
    return { ...draft, startDate, endDate };
}

/** What lasts under a day goes on doing so: whoever picks 20:00 to 02:00 means the next morning. */
function withTimes(draft: Draft, times: { startTime: string } | { endTime: string }): Draft {
    const endDateWithinADay = ({ startDate, startTime, endTime }: Draft) =>
        addDays(startDate, endTime < startTime ? 1 : 0);
    const changed = { ...draft, ...times };
    const lastsUnderADay = draft.endDate === endDateWithinADay(draft);
    return lastsUnderADay ? { ...changed, endDate: endDateWithinADay(changed) } : changed;
}
