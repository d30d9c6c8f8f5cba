import { ascendantAt } from './ascendant';
import type { BirthPlace } from './birth';
import { addDays, HOUR_MS, type CalendarDate } from './calendarDate';
import { findChanges } from './search';
import { signAt, SIGNS, type Sign } from './signs';
import { firstTimestampOf } from './wallClock';
import { historicalRulesOf } from './zoneRules';

/** From `start` up to, but not including, `end`, in milliseconds since 1970. */
export type RisingSpan = { sign: Sign; start: number; end: number };

/** At any latitude, a sign that has stopped rising stays away far longer than this. */
const SEARCH_STEP_MS = 3 * HOUR_MS;

/** In order, and cut at local midnight, so the sign that opens the date usually closes it too. */
export function risingSpansOn(date: CalendarDate, place: BirthPlace): RisingSpan[] {
    const rules = historicalRulesOf(place.tz);
    const from = new Date(firstTimestampOf(date, rules));
    const to = new Date(firstTimestampOf(addDays(date, 1), rules));
    const angleAt = (moment: Date) => ascendantAt(moment, place);

    const starts = [
        { moment: from, value: signAt(angleAt(from)) },
        ...findChanges({ angleAt, values: SIGNS, stepMs: SEARCH_STEP_MS }, from, to),
    ];
    return starts
        .map(({ moment, value }, index) => ({
            sign: value,
            start: moment.getTime(),
            end: (starts[index + 1]?.moment ?? to).getTime(),
        }))
        .filter(({ start, end }) => start < end);
}
