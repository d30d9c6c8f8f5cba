import { localDate, localTime, type CalendarDate, type Chart } from '@phaseleaf/astro';
import type { TopicId } from '@phaseleaf/contract';

import { TOPICS } from '../../content/topics';
import { factorsOf } from './dayFactors';
import { gentleDaysAround, type GentleDay } from './gentleDays';
import { moonlitDays } from './localDays';
import { reasonsFor } from './reasons';
import type { WallClock } from './wording';

type DaySearch = WallClock & {
    topicId: TopicId;
    /** In order. */
    dates: CalendarDate[];
    chart: Chart;
    now: Date;
    /** Those of the readings already written, which may have been in another zone. */
    toldGentleDays: GentleDay[];
};

export type OfferedDay = { date: CalendarDate; reasons: string[] };

/** From this time too little of today is left to plan for, so it ranks last. */
const EVENING = '18:00';

const DAYS_OFFERED = 3;

/** The best of the dates first, each with its reasons. */
export function findBestDays(search: DaySearch): OfferedDay[] {
    const { topicId, dates, zone, chart, now, toldGentleDays } = search;
    const topic = TOPICS[topicId];
    const span = { from: dates[0], to: dates[dates.length - 1] };
    const gentleDays = [...toldGentleDays, ...gentleDaysAround(span, zone, chart)];
    const spentDate = localTime(now, zone) >= EVENING ? localDate(now, zone) : null;

    const offered = moonlitDays(span.from, span.to, zone)
        .filter(({ date }) => dates.includes(date))
        .map((day) => {
            const factors = factorsOf(day, topic, chart, gentleDays);
            const points = factors.reduce((sum, factor) => sum + factor.points, 0);
            return { day, factors, points: day.date === spentDate ? -Infinity : points };
        })
        .sort((a, b) => b.points - a.points)
        .slice(0, DAYS_OFFERED)
        .map(({ day, factors }) => ({
            date: day.date,
            reasons: reasonsFor(factors, day.moon, topic, search),
        }));

    if (topic.caution) offered[0].reasons.push(topic.caution);
    return offered;
}
