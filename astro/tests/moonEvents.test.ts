import fc from 'fast-check';

import { moonEventsBetween, quartersAfter } from '../src';
import { QUICK } from './arbitraries';

const from = new Date('2027-03-20');
const to = new Date('2027-04-25');
const events = moonEventsBetween(from, to);

describe('moonEventsBetween', () => {
    it('gives plain JSON', () => {
        expect(JSON.parse(JSON.stringify(events))).toEqual(events);
    });

    it('gives events in order', () => {
        expect(events).toEqual([...events].sort((a, b) => a.at - b.at));
    });

    it('loses and repeats nothing when a span is split beside an event', () => {
        fc.assert(
            fc.property(
                fc.constantFrom(...events),
                fc.constantFrom(-1, 0, 1),
                (event, offsetMs) => {
                    const split = new Date(event.at + offsetMs);

                    expect([
                        ...moonEventsBetween(from, split),
                        ...moonEventsBetween(split, to),
                    ]).toEqual(events);
                },
            ),
            { ...QUICK, numRuns: 30 },
        );
    });
});

describe('quartersAfter', () => {
    it('lists the quarters that follow, without the one at that very moment', () => {
        const [fullMoon] = quartersAfter(from, events);
        const names = quartersAfter(fullMoon!.moment, events).map((quarter) => quarter.name);

        expect(names).toEqual(['lastQuarter', 'new', 'firstQuarter', 'full']);
    });
});
