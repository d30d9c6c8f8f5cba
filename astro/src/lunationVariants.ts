import { lunationNumber, type Lunation } from './lunations';
import VARIANTS from './lunationVariants.generated.json';

/**
 * Alternates strictly between 0 and 1 over the successive moons of one kind and sign.
 *
 * A sign can have two such moons in a year, or none, so a moon's variant depends on every moon
 * before it. The table has a digit for each lunation number from 2000 to 2100. Beyond it, even
 * years have 0 and odd years 1.
 */
export function lunationVariant({ kind, moment }: Lunation): 0 | 1 {
    const digit = VARIANTS[kind][lunationNumber(kind, moment)];
    if (digit === undefined) return moment.getUTCFullYear() % 2 === 0 ? 0 : 1;
    return digit === '0' ? 0 : 1;
}
