import { addDays, localDate, localTime, type Chart } from '@phaseleaf/astro';
import type { AskAnswer, AskRequest } from '@phaseleaf/contract';

import { factorsOf } from './dayFactors';
import { moonlitDays } from './localDays';
import { reasonsFor } from './reasons';
import { topicOf } from './topics';

type Question = AskRequest & { chart: Chart; now: Date };

/** From this time too little of today is left to plan for, so it ranks last. */
const EVENING = '18:00';

export function findBestDay({ text, windowDays, zone, chart, now }: Question): AskAnswer {
    const topic = topicOf(text);
    const from = localDate(now, zone);
    const to = addDays(from, windowDays - 1);
    const isEvening = localTime(now, zone) >= EVENING;

    const [best, second, third] = moonlitDays(from, to, zone)
        .map((day) => {
            const factors = factorsOf(day, topic, chart);
            const points = factors.reduce((sum, factor) => sum + factor.points, 0);
            return { day, factors, points: isEvening && day.date === from ? -Infinity : points };
        })
        .sort((a, b) => b.points - a.points);

    return {
        topic: topic.label,
        from,
        to,
        best: best.day.date,
        alternatives: [second.day.date, third.day.date],
        reasons: reasonsFor(best.factors, best.day.moon, topic, zone).concat(topic.caution ?? []),
    };
}
