import { ascendantAt } from './ascendant';
import { momentOfBirth, type Birth } from './birth';
import { longitudesAt, type Planet } from './planets';
import { signAt, SIGNS, type Sign } from './signs';

/** Without a birth time the planets are those of local noon, and nothing is rising. */
export type Chart = {
    longitudes: Record<Planet, number>;
    ascendant: number | null;
    risingSign: Sign | null;
};

export function castChart(birth: Birth): Chart {
    const moment = momentOfBirth(birth);
    const longitudes = longitudesAt(moment);
    if (birth.birthTime === null) return { longitudes, ascendant: null, risingSign: null };

    const ascendant = ascendantAt(moment, birth.birthPlace);
    return { longitudes, ascendant, risingSign: signAt(ascendant) };
}

/** From 1 to 12. The rising sign is the first house, and each sign after it is the next. */
export function wholeSignHouse(sign: Sign, risingSign: Sign): number {
    const signsAhead = SIGNS.indexOf(sign) - SIGNS.indexOf(risingSign);
    return ((signsAhead + SIGNS.length) % SIGNS.length) + 1;
}
