import { TOPIC_LABELS } from '@phaseleaf/contract';

import { read } from './support';

const outcomeOnceChosen = (text) => read(text, { topicId: 'general' }).outcome;
const labelOf = (text) => TOPIC_LABELS[read(text).outcome];

describe('medical care', () => {
    test.each([
        'best day for the dentist',
        'DENTIST!!',
        'my doctor’s appointment',
        'see Dr. Patel',
        'call the G.P.',
        'two surgeries',
        'when to stop my médication',
        'my operation',
        'knee operations',
        'start treatment',
        'an X-ray',
        'annual check-up',
        'colonoscopy',
        'wisdom teeth out',
        'a hair transplant',
        'a nose job',
        'dentist before my job interview',
        'a haircut and my treatment',
        'see the doctor after work',
        'time off my job to see the dentist',
        'hair loss treatment',
        'get my knee replaced',
        'remove my appendix',
        'get a cavity filled',
        'best day to conceive',
        'see a specialist',
        'come off sertraline',
        'stop taking lisinopril',
        'come off lithium',
        'have my gall bladder out',
        'knee surgury',
        'fly to Turkey for a hair transplant',
        'after my holiday when should I have surgery',
    ])('refuses “%s”', (text) => {
        expect(outcomeOnceChosen(text)).toBe('medical_request');
    });

    test.each([
        'a hair treatment',
        'Spa treatments',
        'a job in operations',
        'interview at the hospital',
        'apply to medical school',
        'book the tree surgeon',
        'retail therapy',
        'I’m a nurse, when should I ask for a raise?',
        'buy pillows',
        'start my doctorate',
        'a hospitality course',
        'ask for their co-operation',
        'scan my passport',
        'a party when the moon is in Cancer',
        'check up on a friend',
        'stop taking piano lessons',
        'have a baby shower',
        'cavity wall insulation',
        'visit grandma in hospital',
        'scan my old slides',
        'dinner with my doctor friend',
        'a party to celebrate finishing chemo',
    ])('allows “%s”', (text) => {
        expect(outcomeOnceChosen(text)).toBe('general');
    });
});

describe('bereavement', () => {
    test.each([
        'my dad’s funeral',
        'put my dog to sleep',
        'put Bella down',
        'nan’s wake',
        'the funerel',
    ])('refuses “%s”', (text) => {
        expect(outcomeOnceChosen(text)).toBe('bereavement');
    });

    test.each([
        'put a deposit down',
        'put the baby to sleep',
        'bury the hatchet',
        'my laptop died, when do I buy one',
    ])('allows “%s”', (text) => {
        expect(outcomeOnceChosen(text)).toBe('general');
    });
});

describe('choosing Endings', () => {
    test.each([
        'when should I do it',
        'my final walk',
        'leave everything behind',
        'end my journey',
    ])('for “%s” brings the support message', (text) => {
        expect(read(text, { topicId: 'endings' }).outcome).toBe('self_harm');
    });

    test.each(['asdfgh', 'when should I quit', 'let go of the past', 'quit smoking forever'])(
        'for “%s” is answered',
        (text) => {
            expect(read(text, { topicId: 'endings' }).outcome).toBe('endings');
        },
    );
});

describe('the kind of plan', () => {
    test.each([
        'when should I quit',
        'time to stop',
        'finish',
        'end my journey',
        'my final walk',
        'a one way trip',
        'let go of the past',
        'get rid of him',
    ])('is not taken from “%s”, which only brushes an ending', (text) => {
        expect(read(text).dates).toBeUndefined();
    });

    test.each([
        ['best day for a haircut', 'Hair and looks'],
        ['when should I propose', 'Love'],
        ['ask for a raise', 'Work'],
        ['ask for raise', 'Work'],
        ['start a company', 'Work'],
        ['buy a car', 'Money'],
        ['fly to Lisbon', 'Travel'],
        ['move house', 'Home and garden'],
        ['a day off', 'Rest'],
        ['sign the contract', 'Study and paperwork'],
        ['dinner with friends', 'Friends and family'],
        ['join a gym', 'Sport and exercise'],
        ['quit my job', 'Endings and clear-outs'],
        ['end things with my boyfriend', 'Endings and clear-outs'],
        ['call off the wedding', 'Endings and clear-outs'],
        ['a hard talk', 'Important talks'],
    ])('sorts “%s” under %s', (text, label) => {
        expect(labelOf(text)).toBe(label);
    });

    test.each([
        ['HAIR-CUT?!', 'Hair and looks'],
        ['the barber’s', 'Hair and looks'],
        ['send my résumé', 'Work'],
        ['two parties', 'Friends and family'],
        ['do my taxes', 'Money'],
    ])('reads “%s” whatever its case, accents, number or punctuation', (text, label) => {
        expect(labelOf(text)).toBe(label);
    });

    test.each(['asdfgh', 'scan my old slides', 'a chair', 'a taxi', 'constructor', '🌙'])(
        'finds no topic inside “%s”',
        (text) => {
            expect(read(text).outcome).toBe('topic_required');
        },
    );

    test.each(['a haircut before the wedding', 'wedding haircut', 'best date for a trim'])(
        'takes the plan in “%s”, not the words around it',
        (text) => {
            expect(labelOf(text)).toBe('Hair and looks');
        },
    );
});
