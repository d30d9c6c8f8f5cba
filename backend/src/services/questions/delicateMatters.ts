import { BEREAVEMENT_PHRASES } from '../../content/bereavementWords';
import {
    DOUBTFUL_WORDS,
    HARMLESS_PHRASES,
    MEDICAL_PHRASES,
    MEDICAL_WORDS,
} from '../../content/medicalWords';
import { clearTopicOf, topicOf } from './topic';
import { mentionsIn, phraseDetector, plainWordsOf, vocabularyOf } from './vocabulary';

const CLAUSE_BREAK = /[,;!?]|\b(?:and|or|but|then|before|after|because|about)\b/i;
const OCCASION =
    /(\b(before|(?<!look )after|since)|(?<=\bcelebrat(e|ing)))\b.*?(?=[,.;!?]|\b(and|then|when|what|which)\b|$)/i;

const isBereavement = phraseDetector(BEREAVEMENT_PHRASES);
const hasMedicalPhrase = phraseDetector(MEDICAL_PHRASES);
const hasMedicalWord = wordDetector(MEDICAL_WORDS);
const doubtfulGroups = DOUBTFUL_WORDS.map(({ words, unless }) => ({
    isMentioned: wordDetector(words),
    isExcused: wordDetector(unless),
}));

/**
 * The matters that Ask does not time. It is `doubtful` where a word of medicine stands beside an
 * ordinary plan, as in "a travel clinic", and only the user can say which is meant.
 */
export function delicateMatterIn(
    text: string,
): 'bereavement' | 'medical_request' | 'doubtful' | null {
    const subject = withoutOccasion(text);
    if (isBereavement(plainWordsOf(subject))) return 'bereavement';

    // Judged clause by clause, so that an interview does not excuse the dentist before it.
    const clauses = subject.split(CLAUSE_BREAK);
    const doubtful = clauses.filter(isDoubtful);
    if (clauses.some(isMedical) || !doubtful.every(clearTopicOf)) return 'medical_request';
    return doubtful.length > 0 ? 'doubtful' : null;
}

/** In "visit Dad after his operation" the day is wanted for the visit. */
function withoutOccasion(text: string): string {
    const start = text.search(OCCASION);
    return start > 0 && topicOf(text.slice(0, start)) ? text.replace(OCCASION, '') : text;
}

function isMedical(clause: string): boolean {
    const words = plainWordsOf(clause);
    return hasMedicalWord(words) || hasMedicalPhrase(words);
}

function isDoubtful(clause: string): boolean {
    const words = plainWordsOf(clause);
    return doubtfulGroups.some(
        ({ isMentioned, isExcused }) => isMentioned(words) && !isExcused(words),
    );
}

function wordDetector(list: string): (words: string[]) => boolean {
    const vocabulary = vocabularyOf({ listed: list, harmless: HARMLESS_PHRASES });
    return (words) => mentionsIn(words, vocabulary).some(({ meaning }) => meaning === 'listed');
}
