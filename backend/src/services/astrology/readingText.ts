import type { Chart } from '@phaseleaf/astro';
import type { Reading, ReadingKind } from '@phaseleaf/contract';

import { localDays, moonlitDays } from './localDays';
import type { ReadingPeriod } from './readingPeriod';
import { weeklyDays, weeklyOverview } from './weeklyReading';
import { dateWithWeekday } from './wording';
import { yearParagraphs } from './yearReading';

type ReadingOrder = ReadingPeriod & { kind: ReadingKind; zone: string; chart: Chart };

type Writing = Pick<Reading, 'overview' | 'days'>;

const PARAGRAPH_BREAK = '\n\n';

export function writeReading({ kind, periodStart, periodEnd, zone, chart }: ReadingOrder): Writing {
    if (kind === 'year') {
        const paragraphs = yearParagraphs(localDays(periodStart, periodEnd, zone), chart, zone);
        return { overview: paragraphs.join(PARAGRAPH_BREAK), days: [] };
    }
    const week = moonlitDays(periodStart, periodEnd, zone);
    return {
        overview: weeklyOverview(kind, week, chart).join(PARAGRAPH_BREAK),
        days: weeklyDays(kind, week, chart),
    };
}

export function wholeTextOf({ overview, days }: Writing): string {
    const rows = days.map(({ date, text }) => `${dateWithWeekday(date)}: ${text}`);
    return [overview, ...rows].join(PARAGRAPH_BREAK);
}
