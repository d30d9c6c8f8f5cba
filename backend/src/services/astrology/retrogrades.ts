import type { Planet } from '@phaseleaf/astro';

import {
    RETROGRADE_ADVICE,
    RETROGRADE_FACTS,
    RETROGRADES_OF_YEAR,
} from '../../content/retrogradeLines';
import type { QuickPlanet } from '../../content/topics';
import type { DayNote } from './dayNote';
import type { LocalDay } from './localDays';
import { isRetrogradeAt } from './skyBlocks';
import { dateSpan, dateWithYear, listOf } from './wording';

/** Null unless the planet is retrograde from the week's start to its end. */
export function retrogradeOfWeek(planet: QuickPlanet, days: readonly LocalDay[]): string | null {
    const lasts = isRetrogradeAt(planet, days[0].start) && stationsOf(planet, days).length === 0;
    return lasts ? `${RETROGRADE_FACTS.lasts(planet)} ${RETROGRADE_ADVICE[planet].lasts}` : null;
}

export function stationNotes(planet: QuickPlanet, days: readonly LocalDay[]): DayNote[] {
    return stationsOf(planet, days).map(({ date, retrograde }) => ({
        date,
        fact: RETROGRADE_FACTS[retrograde](planet),
        advice: RETROGRADE_ADVICE[planet][retrograde],
    }));
}

export function mercuryRetrogradesOfYear(days: readonly LocalDay[]): string {
    const { sentence, begunEarlier, endingLater } = RETROGRADES_OF_YEAR;
    const stations = stationsOf('Mercury', days);
    const spells = stations.flatMap(({ date, retrograde }, index) => {
        if (retrograde === 'ends') return index === 0 ? begunEarlier(dateWithYear(date)) : [];
        const end = stations.at(index + 1);
        return end ? dateSpan(date, end.date) : endingLater(dateWithYear(date));
    });
    return sentence(listOf(spells));
}

/** A station is where a planet seems to stop and change direction. */
function stationsOf(planet: Planet, days: readonly LocalDay[]) {
    return days
        .filter(({ start, end }) => isRetrogradeAt(planet, start) !== isRetrogradeAt(planet, end))
        .map(
            ({ date, end }) =>
                ({ date, retrograde: isRetrogradeAt(planet, end) ? 'begins' : 'ends' }) as const,
        );
}
