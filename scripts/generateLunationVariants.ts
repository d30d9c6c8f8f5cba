// Writes the table behind lunationVariant. Usage: npx tsx scripts/generateLunationVariants.ts
import { lunationsIn, moonEventsBetween, type Lunation } from '@phaseleaf/astro';
import { writeFileSync } from 'node:fs';

const OUTPUT = 'astro/src/lunationVariants.generated.json';

/** Just before lunation 0, so that a moon's place in the table is its lunation number. */
const TABLE_START = new Date('2000-01-01');
const TABLE_END = new Date('2101-01-01');

/** The first moon of each kind and sign from this moment on has variant 0. */
const FIRST_VARIANT_FROM = new Date('2027-01-01');

function variantOf(moon: Lunation, moonsOfItsKind: Lunation[]): number {
    const inSign = moonsOfItsKind.filter((other) => other.sign === moon.sign);
    const first = inSign.findIndex((other) => other.moment >= FIRST_VARIANT_FROM);
    return Math.abs(inSign.indexOf(moon) - first) % 2;
}

function digitsFor(kind: Lunation['kind'], lunations: Lunation[]): string {
    const moons = lunations.filter((lunation) => lunation.kind === kind);
    return moons.map((moon) => variantOf(moon, moons)).join('');
}

const lunations = lunationsIn(moonEventsBetween(TABLE_START, TABLE_END));
const variants = { new: digitsFor('new', lunations), full: digitsFor('full', lunations) };
writeFileSync(OUTPUT, `${JSON.stringify(variants, null, 4)}\n`);
