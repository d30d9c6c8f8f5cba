import { addDays, weekdayOf, type CalendarDate } from '@phaseleaf/astro';
import { LONGEST_WINDOW, USUAL_WINDOW } from '@phaseleaf/contract';

import { TIME_LINES } from '../../../content/noDateLines';
import { datesIn, daysFrom, widened, type Span } from '../../astrology/spans';
import { Refusal } from '../../refusal';
import { describeDates } from './describeDates';
import type { TimeMention } from './mentions';
import { isPast } from './period';

export type Search = {
    dates: CalendarDate[];
    /** "Saturdays in March" */
    description: string;
    usesWindow: boolean;
};

/** What one mention asks of a date. */
type Limit = {
    from?: CalendarDate;
    to?: CalendarDate;
    inside?: Span[];
    outside?: Span[];
    weekdays?: number[];
};

const WEEK = [1, 2, 3, 4, 5, 6, 0];
const DAYS_AROUND = 3;

/** With less than this of it in reach, a time such as "next year" counts as too far away. */
const LEAST_DAYS_IN_REACH = 28;

/** The dates that fit all the mentions. It refuses where they are unclear, past or too far away. */
export function searchFor(
    mentions: TimeMention[],
    today: CalendarDate,
    windowDays: number,
): Search {
    const limits = mentions.map((mention) => limitOf(mention, mentions, today));
    const starts = limits.flatMap(({ from }) => from ?? []);
    const ends = limits.flatMap(({ to }) => to ?? []);
    const usesWindow = starts.length + ends.length === 0;

    const from = starts.reduce((latest, start) => (start > latest ? start : latest), today);
    const to = ends.sort().at(0) ?? daysFrom(from, usesWindow ? windowDays : USUAL_WINDOW).to;
    const reach = daysFrom(today, LONGEST_WINDOW).to;

    const past = mentions.find((mention) => isPast(mention, today));
    if (past && to < today) throw new Refusal('time_past', TIME_LINES.past(past.words));
    if (to > reach && addDays(from, LEAST_DAYS_IN_REACH) > reach) {
        throw new Refusal('time_too_far', TIME_LINES.tooFar(wordsOfAll(mentions)));
    }

    const inSpans = datesIn({ from, to: to < reach ? to : reach }).filter((date) =>
        limits.every(
            ({ inside, outside = [] }) => (!inside || holds(inside, date)) && !holds(outside, date),
        ),
    );
    const weekdays = WEEK.filter((day) =>
        limits.every((limit) => limit.weekdays?.includes(day) ?? true),
    );
    const dates = inSpans.filter((date) => weekdays.includes(weekdayOf(date)));
    if (dates.length === 0)
        throw new Refusal('time_unclear', TIME_LINES.noDay(wordsOfAll(mentions)));

    const description =
        dates.length <= 2 || inSpans.length <= WEEK.length
            ? describeDates(dates, WEEK, today)
            : describeDates(inSpans, weekdays, today);
    return { dates, description, usesWindow };
}

function limitOf(mention: TimeMention, all: TimeMention[], today: CalendarDate): Limit {
    const { role, spans, weekdays } = mention;
    if (weekdays.length > 0 && role === 'except') {
        return { weekdays: WEEK.filter((day) => !weekdays.includes(day)) };
    }
    // "Friday" alone is the coming one, but in "Friday next week" the week says which.
    if (isWeekdayChoice(mention) && (spans.length === 0 || all.some(setsDates)))
        return { weekdays };
    if (spans.length === 0 || role === 'aside') {
        throw new Refusal('time_unclear', TIME_LINES.unclear(mention.words));
    }

    const from = spans[0].from;
    const to = spans[spans.length - 1].to;
    switch (role) {
        case 'except':
            return { outside: spans };
        case 'before':
            // "Before my date tonight" leaves today.
            return { to: to === today ? today : addDays(from, -1) };
        case 'by':
            return { to };
        case 'after':
            return { from: addDays(to, 1) };
        case 'from':
            return { from };
        case 'around':
            return from === to ? widened({ from, to }, DAYS_AROUND) : { from, to };
        default:
            return { from, to, inside: spans };
    }
}

function isWeekdayChoice({ role, weekdays }: TimeMention): boolean {
    return role === 'in' && weekdays.length > 0;
}

function setsDates(mention: TimeMention): boolean {
    return mention.role !== 'except' && !isWeekdayChoice(mention);
}

function holds(spans: Span[], date: CalendarDate): boolean {
    return spans.some(({ from, to }) => from <= date && date <= to);
}

function wordsOfAll(mentions: TimeMention[]): string {
    return mentions.map(({ words }) => words).join(' ');
}
