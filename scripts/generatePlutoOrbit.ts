// Tabulates astronomy-engine's position of Pluto around the sun (J2000 equator, in AU).
// Usage: npx tsx scripts/generatePlutoOrbit.ts
import { Body, HelioVector } from 'astronomy-engine';
import { writeFileSync } from 'node:fs';

const OUTPUT = 'astro/src/plutoOrbit.generated.json';

// In days since 2000. They cover 1900 to 2100, with rows to spare for interpolating.
const FIRST_DAY = -37_500;
const LAST_DAY = 37_500;
const STEP_DAYS = 500;

const positions: Record<'x' | 'y' | 'z', number>[] = [];
for (let day = FIRST_DAY; day <= LAST_DAY; day += STEP_DAYS) {
    const { x, y, z } = HelioVector(Body.Pluto, day);
    positions.push({ x: rounded(x), y: rounded(y), z: rounded(z) });
}

function rounded(distance: number): number {
    return Number(distance.toFixed(6));
}

const orbit = { firstDay: FIRST_DAY, stepDays: STEP_DAYS, positions };
writeFileSync(OUTPUT, `${JSON.stringify(orbit)}\n`);
