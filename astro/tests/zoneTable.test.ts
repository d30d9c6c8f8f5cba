import library from 'moment-timezone/data/packed/latest.json';
import { tz } from 'moment-timezone/moment-timezone';

import shipped from '../src/zones.generated.json';

// After an update of moment-timezone these fail until `npx tsx scripts/generateZones.ts` is run.

function changesUpTo2200(packed: string) {
    const { name, untils, offsets } = tz.unpack(packed);
    const count = untils.findIndex((until) => until > Date.UTC(2200, 0));
    return { name, untils: untils.slice(0, count), offsets: offsets.slice(0, count + 1) };
}

it('ships every change of the clocks that the library has up to 2200', () => {
    expect(shipped.zones.map(changesUpTo2200)).toEqual(library.zones.map(changesUpTo2200));
});

it('ships every other name that the library has for a zone', () => {
    expect(shipped.links).toEqual(library.links);
});
