import type { Planet } from '@phaseleaf/astro';

import { RETROGRADE_LINES } from '../../content/retrogradeLines';
import type { QuickPlanet } from '../../content/topics';
import type { LocalDay } from './localDays';
import { isRetrogradeAt } from './skyBlocks';
import { dateSpan, dateWithWeekday, dateWithYear, listOf } from './wording';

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
    const turns = turningDays('Mercury', days);
    const spells = turns.flatMap(({ date, end }, index) => {
        if (!isRetrogradeAt('Mercury', end))
            return index === 0 ? `until ${dateWithYear(date)}` : [];
        const next = turns.at(index + 1);
        return next ? dateSpan(date, next.date) : `for three weeks from ${dateWithYear(date)}`;
    });
    return `Mercury is retrograde, seeming to move backwards, ${listOf(spells)}. Leave some slack in the plans you make for those weeks.`;
}

function turningDays(planet: Planet, days: readonly LocalDay[]): LocalDay[] {
    return days.filter(
        ({ start, end }) => isRetrogradeAt(planet, start) !== isRetrogradeAt(planet, end),
    );
}
