import { isMedical, topicOf } from '../../src/services/astrology/topics';

describe('isMedical', () => {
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
    ])('refuses “%s”', (text) => {
        expect(isMedical(text)).toBe(true);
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
        '',
    ])('allows “%s”', (text) => {
        expect(isMedical(text)).toBe(false);
    });
});

describe('topicOf', () => {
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
        ['adopt a puppy', 'General plans'],
    ])('sorts “%s” under %s', (text, label) => {
        expect(topicOf(text).label).toBe(label);
    });

    test.each([
        ['HAIR-CUT?!', 'Hair and looks'],
        ['the barber’s', 'Hair and looks'],
        ['send my résumé', 'Work'],
        ['two parties', 'Friends and family'],
        ['do my taxes', 'Money'],
    ])('reads “%s” whatever its case, accents, number or punctuation', (text, label) => {
        expect(topicOf(text).label).toBe(label);
    });

    test.each(['fix the chair', 'a restaurant in Spain', 'order a taxi', 'constructor', '🌙'])(
        'finds no topic inside “%s”',
        (text) => {
            expect(topicOf(text).label).toBe('General plans');
        },
    );

    test.each(['a haircut before the wedding', 'wedding haircut', 'best date for a trim'])(
        'takes the plan in “%s”, not the words around it',
        (text) => {
            expect(topicOf(text).label).toBe('Hair and looks');
        },
    );
});
