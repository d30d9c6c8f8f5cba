// Cuts moment-timezone's table, which is IANA's (public domain), to the years that the app reaches.
// The library lists every change of the clocks up to 2499, and that doubles its size.
// Usage: npx tsx scripts/generateZones.ts
import { tz } from 'moment-timezone';
import library from 'moment-timezone/data/packed/latest.json';
import { writeFileSync } from 'node:fs';

import 'moment-timezone/moment-timezone-utils';

const OUTPUT = 'astro/src/zones.generated.json';
const FIRST_YEAR = 1800;
const LAST_YEAR = 2200;

const { version, links } = library;
const zones = library.zones.map((packed) =>
    tz.pack(tz.filterYears(tz.unpack(packed), FIRST_YEAR, LAST_YEAR)),
);

writeFileSync(OUTPUT, `${JSON.stringify({ version, zones, links }, null, 4)}\n`);
