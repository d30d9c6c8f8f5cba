import type { CalendarDate, Chart } from '@phaseleaf/astro';
import type { ReadingDay } from '@phaseleaf/contract';

import { CHART_MEANINGS } from '../../content/skyWords';
import { WEEKLY_READINGS, WEEKLY_SENTENCES, type WeeklyKind } from '../../content/weeklyReadings';
import type { DayNote } from './dayNote';
import { gentleTransitOf } from './gentleDays';
import type { MoonlitDay } from './localDays';
import { placementOfWeek, signChangeNotes } from './placements';
import { quarterNotes } from './quarters';
import { retrogradeOfWeek, stationNotes } from './retrogrades';
import { adviceFor, pairOf, transitsWithLines } from './transitPassages';
import { exactTransits, toneOf, wellPlaced, type DatedTransit } from './transits';
import { uniqueBy } from './uniqueBy';
import { capitalised, lineOfDay, listOf, transitClause } from './wording';

/** Paragraphs on what holds for the whole week, and so has no date. */
export function weeklyOverview(kind: WeeklyKind, week: MoonlitDay[], chart: Chart): string[] {
    const { chartPlanets, guide, retrograde } = WEEKLY_READINGS[kind];
    const followed = wellPlaced(chartPlanets, chart).map(
        (planet) => `your ${planet} (${CHART_MEANINGS[planet]})`,
    );
    return [
        guide && placementOfWeek(guide, week, chart),
        retrogradeOfWeek(retrograde, week),
        WEEKLY_SENTENCES.follows(listOf(followed)),
    ].flatMap((paragraph) => paragraph ?? []);
}

/** A day tells all its events. Without any it tells one transit, or failing that the moon's sign. */
export function weeklyDays(kind: WeeklyKind, week: MoonlitDay[], chart: Chart): ReadingDay[] {
    const { lines, guide, retrograde } = WEEKLY_READINGS[kind];
    const gentle = gentleNotes(kind, week, chart);
    const events = [
        ...(guide ? signChangeNotes(guide, week) : quarterNotes(week, chart)),
        ...stationNotes(retrograde, week),
        ...gentle,
    ];
    const transits = transitNotes(kind, week, chart);

    return week.map(({ date, moon }) => ({
        date,
        text:
            textOf(notesOn(date, events)) ??
            textOf(notesOn(date, transits).slice(0, 1)) ??
            lineOfDay(lines.moonSigns[moon.moonSign], date),
        isGentle: notesOn(date, gentle).length > 0,
    }));
}

function gentleNotes(kind: WeeklyKind, week: MoonlitDay[], chart: Chart): DayNote[] {
    const transit = gentleTransitOf(kind, week, chart);
    if (!transit) return [];
    const { date } = transit;
    const advice = lineOfDay(WEEKLY_READINGS[kind].lines.moonDays.hard, date);
    return [{ date, fact: WEEKLY_SENTENCES.goGently(transitClause(transit)), advice }];
}

/** The planets come before the moon, whose transits are far more common. */
function transitNotes(kind: WeeklyKind, week: MoonlitDay[], chart: Chart): DayNote[] {
    const { lines, chartPlanets } = WEEKLY_READINGS[kind];
    const ofPlanets = uniqueBy(transitsWithLines(lines.transits, week, chart), pairOf)
        .filter(({ natal }) => chartPlanets.includes(natal))
        .map((transit) => noteOf(transit, adviceFor(transit, lines.transits)));
    const ofMoon = exactTransits('Moon', chartPlanets, week, chart)
        .filter((transit) => toneOf(transit) === 'easy')
        .map((transit) => noteOf(transit, lineOfDay(lines.moonDays.easy, transit.date)));
    return [...ofPlanets, ...ofMoon];
}

function noteOf(transit: DatedTransit, advice: string): DayNote {
    return { date: transit.date, fact: `${capitalised(transitClause(transit))}.`, advice };
}

function notesOn(date: CalendarDate, notes: DayNote[]): DayNote[] {
    return notes.filter((note) => note.date === date);
}

/** Only the last note's advice is given, so that the row is short and never contradicts itself. */
function textOf(notes: DayNote[]): string | undefined {
    const last = notes.at(-1);
    return last && [...notes.map(({ fact }) => fact), last.advice].join(' ');
}
