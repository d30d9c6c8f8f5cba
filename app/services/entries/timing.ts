import {
    HOUR_MS,
    localDate,
    localTime,
    momentAt,
    momentsAt,
    type CalendarDate,
} from '@phaseleaf/astro';
import { z } from 'zod';
import { timedSpan, type Span } from './span';

const USUAL_START = '09:00';

/** For the last hour of the day, in which the next full hour would be tomorrow. */
const LATE_STARTS = ['23:30', '23:45'];
const LAST_MINUTE = '23:59';

export const timeSchema = z.iso.time({ precision: -1 });

export const timingSchema = z.object({
    /** The zone whose clocks the times are read on. */
    zone: z.string(),
    allDay: z.boolean(),
    startDate: z.iso.date(),
    startTime: timeSchema,
    endDate: z.iso.date(),
    endTime: timeSchema,
});

/** A span as the editor's fields show it. While `allDay` is on, the times wait unused. */
export type Timing = z.infer<typeof timingSchema>;

export function timingOf(span: Span, zone: string): Timing {
    if (span.allDay) {
        return {
            ...suggestedTiming(span.first, zone, new Date()),
            allDay: true,
            endDate: span.last,
        };
    }
    const [start, end] = [new Date(span.start), new Date(span.end)];
    return {
        zone,
        allDay: false,
        startDate: localDate(start, zone),
        startTime: localTime(start, zone),
        endDate: localDate(end, zone),
        endTime: localTime(end, zone),
    };
}

/** An hour from 09:00, or on today's sheet from the next full hour. */
export function suggestedTiming(date: CalendarDate, zone: string, now: Date): Timing {
    const time = localDate(now, zone) === date ? nextStartToday(now, zone) : USUAL_START;
    const start = momentAt(date, time, zone);
    return timingOf(timedSpan(start, new Date(start.getTime() + HOUR_MS)), zone);
}

function nextStartToday(now: Date, zone: string): string {
    const inAnHour = new Date(now.getTime() + HOUR_MS);
    if (localDate(inAnHour, zone) === localDate(now, zone)) {
        return `${localTime(inAnHour, zone).slice(0, 2)}:00`;
    }
    return LATE_STARTS.find((time) => time > localTime(now, zone)) ?? LAST_MINUTE;
}

/** In an hour that the clocks repeat, the end is the first such time after the start. */
export function momentsOfTiming(timing: Omit<Timing, 'allDay'>) {
    const { startDate, startTime, endDate, endTime, zone } = timing;
    const start = momentAt(startDate, startTime, zone);
    const laterEnd = momentsAt(endDate, endTime, zone).find((moment) => moment > start);
    return { start, end: laterEnd ?? momentAt(endDate, endTime, zone) };
}

export function isSkippedByClocks(date: CalendarDate, time: string, zone: string): boolean {
    return momentsAt(date, time, zone).length === 0;
}

export function isSameTiming(a: Timing, b: Timing): boolean {
    const hasSameDates = a.startDate === b.startDate && a.endDate === b.endDate;
    const hasSameTimes = a.startTime === b.startTime && a.endTime === b.endTime;
    return a.allDay === b.allDay && hasSameDates && (a.allDay || hasSameTimes);
}
