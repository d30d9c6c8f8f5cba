import { findChanges } from '../src/search';

function changesOf(angleAtSecond: (second: number) => number, from: number, to: number) {
    const search = {
        angleAt: (moment: Date) => angleAtSecond(moment.getTime() / 1000),
        values: ['a', 'b', 'c', 'd'],
        stepMs: 200_000,
    };
    const changes = findChanges(search, new Date(from * 1000), new Date(to * 1000));
    return changes.map(({ value, moment }) => `${value} at ${moment.getTime() / 1000}`);
}

describe('findChanges', () => {
    it('dates a change to the first whole second of the new value', () => {
        expect(changesOf((second) => second + 0.7, 10, 100)).toEqual(['b at 90']);
    });

    it('finds two changes within one step', () => {
        expect(changesOf((second) => second, 80, 200)).toEqual(['b at 90', 'c at 180']);
    });

    it('includes the start of the span and leaves out its end', () => {
        expect(changesOf((second) => second, 90, 180)).toEqual(['b at 90']);
    });

    it('follows an angle past 360°', () => {
        expect(changesOf((second) => second % 360, 300, 400)).toEqual(['a at 360']);
    });

    it('finds a jump', () => {
        expect(changesOf((second) => (second < 137 ? 89 : 269), 0, 300)).toEqual(['c at 137']);
    });

    it('follows an angle that runs backwards', () => {
        expect(changesOf((second) => 100.5 - second, 0, 150)).toEqual(['a at 11', 'd at 101']);
    });
});
