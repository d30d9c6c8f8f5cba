import type { AskAnswer } from '@phaseleaf/contract';
import { TITLE_LIMIT } from './checkDraft';
import { blankDraft, type Draft } from './draft';

const LEAD_IN =
    /^((what|when)(['’]s| is) )?((the|a) )?(best|good) (day|date|time) (for|to) (an? )?(?=\p{L})/iu;

/** The all-day appointment for an answer. "Best day for a haircut?" is titled "Haircut". */
export function bestDayDraft(id: string, question: string, answer: AskAnswer, zone: string): Draft {
    const plan = question.replace(LEAD_IN, '').replace(/\?+$/, '') || question;
    const capitalised = plan.replace(/^./u, (first) => first.toUpperCase());

    return {
        ...blankDraft(id, answer.best, zone, new Date()),
        type: 'appointment',
        allDay: true,
        endDate: answer.best,
        title: [...capitalised].slice(0, TITLE_LIMIT).join(''),
        body: [question, ...answer.reasons].join('\n\n'),
    };
}
