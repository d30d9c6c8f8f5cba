import { daysBetween } from '@phaseleaf/astro';
import { characterCount } from '@phaseleaf/contract';
import { frequenciesFor, LONGEST_GAP_DAYS } from '../series/repeatDates';
import { keepsRepeat, keepsTiming, type Draft } from './draft';
import { endsAfterStart, onFirstRepeat } from './editTiming';
import { isCovered } from './span';
import { isSkippedByClocks } from './timing';

export const TITLE_LIMIT = 120;
export const BODY_LIMIT = 2000;

export type DraftProblems = {
    title?: 'missing' | 'tooLong';
    timing?:
        | 'startSkipped'
        | 'endSkipped'
        | 'endsTooSoon'
        | 'endsTooLate'
        | 'repeatsTooOften'
        | 'outlastsRepeat'
        | 'untilTooSoon';
    body?: 'tooLong';
};

export function checkDraft(draft: Draft): DraftProblems {
    return {
        title: titleProblem(draft),
        timing: spanProblem(draft) ?? repeatProblem(draft),
        body: bodyProblem(draft),
    };
}

// Text read back from the phone's calendar can be over the limits. Left as it is, it passes.
function titleProblem({ title, body, original }: Draft): DraftProblems['title'] {
    if ((title + body).trim() === '') return 'missing';
    if (title !== original?.title && characterCount(title.trim()) > TITLE_LIMIT) return 'tooLong';
}

function bodyProblem({ body, original }: Draft): DraftProblems['body'] {
    if (body !== original?.body && characterCount(body) > BODY_LIMIT) return 'tooLong';
}

function spanProblem(draft: Draft): DraftProblems['timing'] {
    const { type, allDay, startDate, startTime, endDate, endTime, zone } = draft;
    if (type !== 'appointment' || keepsTiming(draft)) return;
    if (!isCovered(endDate)) return 'endsTooLate';
    if (!allDay && isSkippedByClocks(startDate, startTime, zone)) return 'startSkipped';
    if (!allDay && isSkippedByClocks(endDate, endTime, zone)) return 'endSkipped';
    if (!endsAfterStart(draft)) return 'endsTooSoon';
}

function repeatProblem(draft: Draft): DraftProblems['timing'] {
    const { type, repeat, startDate, endDate } = draft;
    if (!repeat) return;
    const length = type === 'appointment' ? daysBetween(startDate, endDate) : 0;
    if (length > LONGEST_GAP_DAYS[repeat.frequency]) return 'outlastsRepeat';

    if (keepsRepeat(draft)) return;
    if (!frequenciesFor(type).includes(repeat.frequency)) return 'repeatsTooOften';
    if (repeat.until && repeat.until < onFirstRepeat(draft).startDate) return 'untilTooSoon';
}
