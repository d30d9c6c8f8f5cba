import { lunationNumber, type Lunation } from './lunations';
import TURNS from './lunationTurns.generated.json';

/**
 * 0 and 1 in strict turn over the successive moons of one kind and sign.
 *
 * A sign can have two such moons in a year, or none, so the turn depends on every moon before it.
 * The table has a digit for each lunation number from 2000 to 2100. Beyond it, years take turns.
 */
export function turnInSign({ kind, moment }: Lunation): 0 | 1 {
    const digit = TURNS[kind][lunationNumber(kind, moment)];
    if (digit === undefined) return moment.getUTCFullYear() % 2 === 0 ? 0 : 1;
    return digit === '0' ? 0 : 1;
}
