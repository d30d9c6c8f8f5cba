import { momentsAt, type CalendarDate } from '@phaseleaf/astro';
import { characterCount } from '@phaseleaf/contract';
import { keepsTimingOf, momentsOfDraft, type Draft } from './draft';
import { isCovered } from './span';

export const TITLE_LIMIT = 120;
export const BODY_LIMIT = 2000;

export type DraftProblems = {
    title?: 'missing' | 'tooLong';
    body?: 'tooLong';
    timing?: 'startSkipped' | 'endSkipped' | 'endsTooSoon' | 'endsTooLate';
};

export function checkDraft(draft: Draft): DraftProblems {
    return { title: titleProblem(draft), body: bodyProblem(draft), timing: timingProblem(draft) };
}

// Text read back from the phone's calendar can be over the limits. Left as it is, it passes.
function titleProblem({ title, original }: Draft): DraftProblems['title'] {
    if (title.trim() === '') return 'missing';
    if (title !== original?.title && characterCount(title.trim()) > TITLE_LIMIT) return 'tooLong';
}

function bodyProblem({ body, original }: Draft): DraftProblems['body'] {
    if (body !== original?.body && characterCount(body) > BODY_LIMIT) return 'tooLong';
}

function timingProblem(draft: Draft): DraftProblems['timing'] {
    if (draft.type !== 'appointment') return;
    if (draft.original && keepsTimingOf(draft, draft.original)) return;
    if (!isCovered(draft.endDate)) return 'endsTooLate';
    if (draft.allDay) return draft.endDate < draft.startDate ? 'endsTooSoon' : undefined;

    const isSkipped = (date: CalendarDate, time: string) =>
        momentsAt(date, time, draft.zone).length === 0;
    if (isSkipped(draft.startDate, draft.startTime)) return 'startSkipped';
    if (isSkipped(draft.endDate, draft.endTime)) return 'endSkipped';

    const { start, end } = momentsOfDraft(draft);
    if (end <= start) return 'endsTooSoon';
}
