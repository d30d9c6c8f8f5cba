import type { TopicId } from '@phaseleaf/contract';

import { PLACES } from '../../content/places';
import {
    DONE_TO_A_PERSON,
    GRAVE_AS_AN_ENDING,
    MEETING_PHRASES,
    TOPIC_PHRASES,
    UNSETTLING_WORDS,
} from '../../content/topicPhrases';
import { TOPIC_HINTS, TOPIC_WORDS } from '../../content/topicWords';
import { mentionsIn, phraseDetector, plainWordsOf, vocabularyOf } from './vocabulary';

type TopicFinder = (words: string[]) => TopicId | undefined;

/** What follows one of these words is only the setting: "after school" is not about study. */
const SETTING = /(?<=\w (after|before|from|because|since|while|during|until|so|if))\b(?! home).*/i;

const byPhrase = phraseFinder(TOPIC_PHRASES);
const byWord = wordFinder(TOPIC_WORDS);
const byMeeting = phraseFinder(MEETING_PHRASES);
const byHint = wordFinder(TOPIC_HINTS);
const isDoneToAPerson = phraseDetector(DONE_TO_A_PERSON);
const hasUnsettlingWord = phraseDetector(UNSETTLING_WORDS);
const hasGraveWord = phraseDetector(GRAVE_AS_AN_ENDING);
const places = new Set(PLACES.map((place) => plainWordsOf(place).join(' ')));

/** The topic that the words leave no doubt about. */
export function clearTopicOf(text: string): TopicId | undefined {
    const words = plainWordsOf(text);
    return places.has(words.join(' ')) ? 'travel' : (byPhrase(words) ?? byWord(words));
}

export function topicOf(text: string): TopicId | undefined {
    const subject = text.replace(SETTING, '');
    return clearTopicOf(subject) ?? likelyTopicOf(plainWordsOf(subject));
}

export function isUnsettling(text: string): boolean {
    return hasUnsettlingWord(plainWordsOf(text));
}

/** Whether the text would be about harm if it were about an ending. */
export function isGraveAsAnEnding(text: string): boolean {
    const words = plainWordsOf(text);
    return topicOf(text) !== 'endings' && (hasUnsettlingWord(words) || hasGraveWord(words));
}

function likelyTopicOf(words: string[]): TopicId | undefined {
    return byMeeting(words) ?? (isDoneToAPerson(words) ? undefined : byHint(words));
}

function phraseFinder(table: Partial<Record<TopicId, string>>): TopicFinder {
    const topics = Object.entries(table).map(([topicId, phrases]) => ({
        topicId: topicId as TopicId,
        isMentioned: phraseDetector(phrases),
    }));
    return (words) => topics.find(({ isMentioned }) => isMentioned(words))?.topicId;
}

/**
 * People name what they will do before its occasion ("a haircut for the wedding"), except in a
 * compound, where it comes last ("a wedding haircut").
 */
function wordFinder(table: Partial<Record<TopicId, string>>): TopicFinder {
    const vocabulary = vocabularyOf(table);
    return (words) => {
        const mentions = mentionsIn(words, vocabulary);
        return mentions.find(({ end }, index) => mentions[index + 1]?.start !== end)?.meaning;
    };
}
