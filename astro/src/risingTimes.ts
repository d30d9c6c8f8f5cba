import type { Birth, BirthPlace } from './birth';
import { addDays, MINUTE_MS, type CalendarDate } from './calendarDate';
import { risingSpansOn, type RisingSpan } from './risingSpans';
import { SIGNS, type Sign } from './signs';
import { timeShownAt, timestampsShowing, wallClockOf } from './wallClock';
import { historicalRulesOf, type ZoneRules } from './zoneRules';

type RisingTime = {
    birthTime: string;
    /** Given only when the clocks showed that time twice. */
    birthTimeOccurrence?: Birth['birthTimeOccurrence'];
    windowMin: number;
};

type RisingDay = { date: CalendarDate; rules: ZoneRules; spans: RisingSpan[] };

/**
 * The rising signs that some birth time on that date gives, in zodiac order. Far north or south,
 * some signs never rise, and others come and go between one minute and the next.
 */
export function signsRisingOn(birthDate: CalendarDate, birthPlace: BirthPlace): Sign[] {
    const day = risingDay(birthDate, birthPlace);
    return SIGNS.filter((sign) => risingTimeOf(sign, day) !== null);
}

/** The middle of the sign's longest span, and half its length. Null unless in `signsRisingOn`. */
export function birthTimeForRisingSign(
    sign: Sign,
    birthDate: CalendarDate,
    birthPlace: BirthPlace,
): RisingTime | null {
    return risingTimeOf(sign, risingDay(birthDate, birthPlace));
}

function risingDay(date: CalendarDate, place: BirthPlace): RisingDay {
    const spans = risingSpansOn(date, place);
    // A place that crossed the date line skipped a whole date, which a chart reads as the next.
    if (spans.length === 0) return risingDay(addDays(date, 1), place);
    return { date, rules: historicalRulesOf(place.tz), spans };
}

function risingTimeOf(sign: Sign, day: RisingDay): RisingTime | null {
    const longestFirst = day.spans
        .filter((span) => span.sign === sign)
        .sort((a, b) => lengthOf(b) - lengthOf(a));
    for (const span of longestFirst) {
        const time = middleMinuteOf(span, day);
        if (time) return time;
    }
    return null;
}

function middleMinuteOf(span: RisingSpan, { date, rules }: RisingDay): RisingTime | null {
    const middle = span.start + lengthOf(span) / 2;
    const windowMin = Math.max(Math.round(lengthOf(span) / 2 / MINUTE_MS), 1);

    // Cut to the minute, the middle of a very short span can fall before its start.
    for (const candidate of [middle, middle + MINUTE_MS]) {
        const birthTime = timeShownAt(candidate, rules);
        const occurrences = timestampsShowing(wallClockOf(date, birthTime), rules);
        const minute = occurrences.find((at) => Math.abs(candidate - at) < MINUTE_MS);
        if (minute === undefined || minute < span.start || minute >= span.end) continue;
        if (occurrences.length === 1) return { birthTime, windowMin };

        const birthTimeOccurrence = minute === occurrences[0] ? 'first' : 'second';
        return { birthTime, birthTimeOccurrence, windowMin };
    }
    return null;
}

function lengthOf({ start, end }: RisingSpan): number {
    return end - start;
}
