import { bestDayDraft } from '@/services/ask/bestDayDraft';

const day = {
    question: 'When should I get a haircut?',
    title: 'Get a haircut',
    date: '2027-04-02',
    reasons: ['The moon is growing.'],
};

it('keeps the question and the reasons in the details', () => {
    expect(bestDayDraft('id', day, 'UTC').body).toBe(
        'When should I get a haircut?\n\nThe moon is growing.',
    );
});

it('cuts a long title to the limit without splitting a character', () => {
    const { title } = bestDayDraft('id', { ...day, title: '🌙'.repeat(300) }, 'UTC');

    expect(title).toBe('🌙'.repeat(120));
});
