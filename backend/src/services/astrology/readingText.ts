import type { Chart } from '@phaseleaf/astro';
import type { ReadingKind } from '@phaseleaf/contract';

import { localDays, moonlitDays } from './localDays';
import type { ReadingPeriod } from './readingPeriod';
import { weeklyParagraphs } from './weeklyReading';
import { yearParagraphs } from './yearReading';

type ReadingOrder = ReadingPeriod & { kind: ReadingKind; zone: string; chart: Chart };

export function writeReading({ kind, periodStart, periodEnd, zone, chart }: ReadingOrder): string {
    const paragraphs =
        kind === 'year'
            ? yearParagraphs(localDays(periodStart, periodEnd, zone), chart, zone)
            : weeklyParagraphs(kind, moonlitDays(periodStart, periodEnd, zone), chart);
    return paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
}
