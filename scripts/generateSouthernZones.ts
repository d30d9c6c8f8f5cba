// Lists the time zones south of the equator, from the IANA database (public domain).
// Usage: npx tsx scripts/generateSouthernZones.ts [folder holding zone.tab and tzdata.zi]
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT = 'astro/src/southernZones.generated.json';
const folder = process.argv[2] ?? '/usr/share/zoneinfo';

/** Old names of northern places that IANA may link to a southern city with the same clocks. */
const NORTHERN_ALIASES = ['Africa/Asmera', 'Pacific/Ponape', 'Pacific/Truk', 'Pacific/Yap'];

function rowsOf(file: string): string[][] {
    return readFileSync(join(folder, file), 'utf8')
        .split('\n')
        .filter((line) => line !== '' && !line.startsWith('#'))
        .map((line) => line.split(/\s+/));
}

const isSouthern = new Map(NORTHERN_ALIASES.map((alias) => [alias, false]));

for (const [, coordinates = '', zone = ''] of rowsOf('zone.tab')) {
    isSouthern.set(zone, coordinates.startsWith('-'));
}

for (const [lineType, target = '', alias = ''] of rowsOf('tzdata.zi')) {
    if (lineType === 'L' && !isSouthern.has(alias)) {
        isSouthern.set(alias, isSouthern.get(target) ?? false);
    }
}

const southernZones = [...isSouthern.keys()].filter((zone) => isSouthern.get(zone)).sort();
writeFileSync(OUTPUT, `${JSON.stringify(southernZones, null, 4)}\n`);
