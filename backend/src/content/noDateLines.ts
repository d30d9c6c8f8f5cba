import { HELPLINE_DIRECTORY, HELPLINES } from '@phaseleaf/contract';

const NUMBERS = HELPLINES.map(({ number, where }) => `${number} in ${where}`).join(', ');

const WHERE_TO_FIND_HELP = `You can talk to someone at any hour: call ${NUMBERS}, or find a line near you at ${HELPLINE_DIRECTORY}. If you or anyone else is in danger now, call your local emergency number.`;

/** What Ask says in place of a date, by the code of its refusal. */
export const NO_DATE_LINES = {
    self_harm: `It sounds as if things may be very hard right now, and we are sorry. You do not have to be alone with this. ${WHERE_TO_FIND_HELP}`,
    violence: `We do not pick a day where someone could be hurt. ${WHERE_TO_FIND_HELP}`,
    medical_request:
        'We do not pick days for medical care. The best day for that is the one you and your doctor choose.',
    bereavement:
        'We are so sorry. The sky has no better or worse day for this. The right day is the one that suits you and the others involved.',
    topic_required:
        'Which kind of plan is this? Choose one and we will find its day. We do not time medical care.',
};

/** Each quotes the time words of the question. */
export const TIME_LINES = {
    unclear: (words: string) =>
        `We could not tell which days to search from “${words}”. Try words such as “next week”, “before 20 March” or “a Saturday in June”.`,
    noDay: (words: string) => `No day ahead fits “${words}”. Try a wider time.`,
    past: (words: string) =>
        `That time (“${words}”) is in the past. Name one that is still to come.`,
    tooFar: (words: string) =>
        `That time (“${words}”) is over a year away, which is further than we look. Ask again nearer the time.`,
};
