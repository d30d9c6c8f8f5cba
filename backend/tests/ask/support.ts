import { weekdayOf } from '@phaseleaf/astro';
import { harmIn } from '@phaseleaf/contract';

import { datesIn } from '../../src/services/astrology/spans';
import { readQuestion } from '../../src/services/questions/readQuestion';
import { Refusal } from '../../src/services/refusal';

const ASKER = { today: '2027-01-07', zone: 'Europe/London', birthDate: '1990-06-15' };
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const NO_TIME_NAMED = '01-07..04-06';

/** What Ask makes of a text on Thursday 7 January 2027. `outcome` is its topic or its refusal. */
export function read(text: string, { topicId, windowDays = 90, ...asker } = {}) {
    const harm = harmIn(text);
    if (harm) return { outcome: harm };
    try {
        const question = readQuestion({ text, topicId, windowDays }, { ...ASKER, ...asker });
        return { outcome: question.topicId, ...question, ...question.search };
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { outcome: error.code, message: error.message };
    }
}

/** The dates of 2027 that "03-01..03-31 04-10 Sat" stands for. */
export function datesOf(notation: string) {
    const parts = notation.split(' ');
    const weekdays = parts.filter((part) => WEEKDAYS.includes(part));
    return parts
        .filter((part) => !WEEKDAYS.includes(part))
        .map((part) => part.split('..'))
        .flatMap(([from, to = from]) => datesIn({ from: `2027-${from}`, to: `2027-${to}` }))
        .filter((date) => weekdays.length === 0 || weekdays.includes(WEEKDAYS[weekdayOf(date)]));
}
