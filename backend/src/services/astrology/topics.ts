import { wordsOf } from '@phaseleaf/contract';

import {
    DOUBTFUL_WORDS,
    HARMLESS_PHRASES,
    MEDICAL_ENDING,
    MEDICAL_WORDS,
} from '../../content/medicalWords';
import { TOPICS, type Topic, type TopicId } from '../../content/topics';
import { TOPIC_HINTS, TOPIC_WORDS } from '../../content/topicWords';
import { mentionsIn, vocabularyOf } from './vocabulary';

const CLAUSE_BREAK = /[,;!?]|\b(?:and|or|but|then|before|after|because|about)\b/i;

const topicWords = vocabularyOf(TOPIC_WORDS);
const topicHints = vocabularyOf(TOPIC_HINTS);

const hasMedicalWord = detectorOf(MEDICAL_WORDS);
const doubtfulGroups = DOUBTFUL_WORDS.map(({ words, unless }) => ({
    isMentioned: detectorOf(words),
    isExcused: detectorOf(unless),
}));

/** Judged clause by clause, so that an interview does not excuse the dentist before it. */
export function isMedical(text: string): boolean {
    return text.split(CLAUSE_BREAK).map(wordsOf).some(isMedicalClause);
}

export function topicOf(text: string): Topic {
    const words = wordsOf(text);
    return TOPICS[firstSubject(words, topicWords) ?? firstSubject(words, topicHints) ?? 'general'];
}

function isMedicalClause(words: string[]): boolean {
    return (
        hasMedicalWord(words) ||
        words.some((word) => MEDICAL_ENDING.test(word)) ||
        doubtfulGroups.some(({ isMentioned, isExcused }) => isMentioned(words) && !isExcused(words))
    );
}

function detectorOf(list: string): (words: string[]) => boolean {
    const vocabulary = vocabularyOf({ listed: list, harmless: HARMLESS_PHRASES });
    return (words) => mentionsIn(words, vocabulary).some(({ meaning }) => meaning === 'listed');
}

/**
 * People name the plan before its occasion ("a haircut for the wedding"), except in a compound,
 * where it comes last ("a wedding haircut").
 */
function firstSubject(words: string[], vocabulary: typeof topicWords): TopicId | undefined {
    const mentions = mentionsIn(words, vocabulary);
    return mentions.find(({ end }, index) => mentions[index + 1]?.start !== end)?.meaning;
}
