import { anyOf, type TopicId } from '@phaseleaf/contract';

import {
    TOPIC_HINTS,
    TOPIC_PHRASES,
    TOPIC_WORDS,
    UNSETTLING_WORDS,
} from '../../content/topicWords';
import { mentionsIn, plainWordsOf, vocabularyOf } from './vocabulary';

const topicPhrases = TOPIC_PHRASES.map(({ topic, phrases }) => ({
    topic,
    pattern: new RegExp(`\\b${anyOf(phrases)}\\b`),
}));
const topicWords = vocabularyOf(TOPIC_WORDS);
const topicHints = vocabularyOf(TOPIC_HINTS);
const UNSETTLING = new RegExp(`\\b${anyOf(UNSETTLING_WORDS)}\\b`);

/** The topic that the words leave no doubt about. */
export function clearTopicOf(text: string): TopicId | undefined {
    const words = plainWordsOf(text);
    const phrase = topicPhrases.find(({ pattern }) => pattern.test(words.join(' ')));
    return phrase?.topic ?? firstTopic(words, topicWords);
}

export function topicOf(text: string): TopicId | undefined {
    return clearTopicOf(text) ?? firstTopic(plainWordsOf(text), topicHints);
}

export function isUnsettling(text: string): boolean {
    return UNSETTLING.test(plainWordsOf(text).join(' '));
}

/**
 * People name the plan before its occasion ("a haircut for the wedding"), except in a compound,
 * where it comes last ("a wedding haircut").
 */
function firstTopic(words: string[], vocabulary: typeof topicWords): TopicId | undefined {
    const mentions = mentionsIn(words, vocabulary);
    return mentions.find(({ end }, index) => mentions[index + 1]?.start !== end)?.meaning;
}
