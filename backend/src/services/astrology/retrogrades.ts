import type { Planet } from '@phaseleaf/astro';

import { RETROGRADE_LINES } from '../../content/retrogradeLines';
import type { QuickPlanet } from '../../content/topics';
import type { LocalDay } from './localDays';
import { isRetrogradeAt } from './skyBlocks';
import { dateWithWeekday, dateWithYear, listOf } from './wording';

/** Empty in a week when the planet only moves forwards. */
export function retrogradeOfWeek(planet: QuickPlanet, days: readonly LocalDay[]): string {
    const { begins, lasts, ends } = RETROGRADE_LINES[planet];
    const startsRetrograde = isRetrogradeAt(planet, days[0].start);
    const [turn] = turningDays(planet, days);

    if (!turn) {
        return startsRetrograde
            ? `${planet} is retrograde all week, seeming to drift backwards through the sky. ${lasts}`
            : '';
    }
    const date = dateWithWeekday(turn.date);
    return startsRetrograde
        ? `${planet} ends its retrograde, a spell of seeming to move backwards, on ${date}. ${ends}`
        : `${planet} turns retrograde on ${date}, when it starts to look as if it is going backwards. ${begins}`;
}

export function mercuryRetrogradesOfYear(days: readonly LocalDay[]): string {
    const turns = turningDays('Mercury', days).map(({ date }) => dateWithYear(date));
    const spells = isRetrogradeAt('Mercury', days[0].start) ? [`until ${turns.shift()}`] : [];
    for (let index = 0; index < turns.length; index += 2) {
        const [from, to] = turns.slice(index);
        spells.push(to ? `from ${from} to ${to}` : `from ${from} onwards`);
    }
    return `Leave some slack in your plans while Mercury is retrograde, or seems to move backwards: ${listOf(spells)}.`;
}

function turningDays(planet: Planet, days: readonly LocalDay[]): LocalDay[] {
    return days.filter(
        ({ start, end }) => isRetrogradeAt(planet, start) !== isRetrogradeAt(planet, end),
    );
}
