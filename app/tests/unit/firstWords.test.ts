import { firstWords } from '@/services/moon/firstWords';

it.each([
    ['Swim more. Work less.', 'Swim more.'],
    ['\n  no full stop\nand a second line', 'no full stop'],
    ['Why not? I had the time.', 'Why not?'],
    ['1. Mornings, mostly. 2. Sam.', '1. Mornings, mostly.'],
    ['Call Dr. Lee at 9.30 sharp. Then rest.', 'Call Dr. Lee at 9.30 sharp.'],
    ['She said “go.” So I went.', 'She said “go.”'],
    ['So do I. It helps.', 'So do I.'],
    ['毎週泳ぐ。ゆっくり。', '毎週泳ぐ。'],
    ['', ''],
])('takes the first sentence of %j', (text, sentence) => {
    expect(firstWords(text)).toBe(sentence);
});

it('cuts a very long sentence after a whole word', () => {
    expect(firstWords('slowly '.repeat(100))).toMatch(/^(slowly ){15,20}slowly…$/);
});

it('cuts no emoji in half', () => {
    expect(firstWords(`a${'🌕'.repeat(200)}`)).toMatch(/^a🌕+…$/u);
});
