import { bestDayDraft } from '@/services/entries/bestDayDraft';

const answer = { best: '2027-04-02', reasons: ['The moon is growing.'] };

it.each([
    ['best day for a haircut', 'Haircut'],
    ['What’s the best day to move house?', 'Move house'],
    ['Trip to Rome: best day to go?', 'Trip to Rome: best day to go'],
    ['paint the hall', 'Paint the hall'],
    ['?', '?'],
    ['🌙'.repeat(300), '🌙'.repeat(120)],
])('titles the appointment from the question (%#)', (question, title) => {
    expect(bestDayDraft('id', question, answer, 'UTC').title).toBe(title);
});
