import { HELPLINE_DIRECTORY, HELPLINES } from '@phaseleaf/contract';

const NUMBERS = HELPLINES.map(({ number, where }) => `${number} in ${where}`).join(', ');

const WHERE_TO_FIND_HELP = `You can talk to someone at any hour: call ${NUMBERS}, or find a line near you at ${HELPLINE_DIRECTORY}. If you or anyone else is in danger now, call your local emergency number.`;

/** What Ask says in place of a date, by the code of its refusal. */
export const NO_DATE_LINES = {
    self_harm: `It sounds as if things may be very hard right now, and we are sorry. You do not have to be alone with this. ${WHERE_TO_FIND_HELP}`,
    violence: `We do not pick a day where someone could be hurt. ${WHERE_TO_FIND_HELP}`,
    medical_request:
        'We do not pick days for medical care. The best day for that is the one you and your doctor choose.',
};
