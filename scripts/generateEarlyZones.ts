// Packs the clock changes before 1970 of each zone that moment-timezone gives another city's past.
// They come from the IANA database (public domain) as Debian builds it, with `backzone` included.
// Usage, on Debian: npx tsx scripts/generateEarlyZones.ts
import { tz } from 'moment-timezone';
import { execFileSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';

import 'moment-timezone/moment-timezone-utils';

const OUTPUT = 'astro/src/earlyZones.generated.json';
const FIRST_YEAR = 1899;

/** `offset` is in seconds ahead of UTC. */
type Period = { start: number; offset: number };

/** Reads zdump's times (`02`, `23:40:28`) and offsets (`+01`, `-001932`). */
function secondsIn(text: string): number {
    const [hours = 0, minutes = 0, seconds = 0] = (text.match(/\d\d/g) ?? []).map(Number);
    return (text.startsWith('-') ? -1 : 1) * (hours * 3600 + minutes * 60 + seconds);
}

function periodsOf(zone: string): Period[] {
    const listing = execFileSync('zdump', ['-i', '-c', `${FIRST_YEAR},1970`, zone]).toString();
    const rows = listing.split('\n').filter((line) => line.includes('\t'));
    return rows.map((row) => {
        const [date = '', time = '', offsetText = ''] = row.split('\t');
        const offset = secondsIn(offsetText);
        if (date === '-') return { start: Date.UTC(FIRST_YEAR, 0), offset };
        return { start: Date.parse(date) + (secondsIn(time) - offset) * 1000, offset };
    });
}

function differsFromLibrary(zone: string, periods: Period[]): boolean {
    const library = tz.zone(zone);
    if (!library) throw new Error(`Unknown time zone: ${zone}`);

    const changes = [...periods.map(({ start }) => start), ...library.untils];
    return changes
        .filter((at) => at >= Date.UTC(FIRST_YEAR, 0) && at < Date.UTC(1970, 0))
        .some((at) => {
            const period = periods.findLast(({ start }) => start <= at);
            return period?.offset !== -Math.round(library.utcOffset(at) * 60);
        });
}

function pack(zone: string, periods: Period[]): string {
    return tz.pack({
        name: zone,
        abbrs: periods.map(() => ''),
        offsets: periods.map(({ offset }) => -offset / 60),
        untils: [...periods.slice(1).map(({ start }) => start), Infinity],
    });
}

const table: Record<string, string> = {};
for (const zone of tz.names()) {
    // zdump takes a name that it does not know for UTC.
    if (!existsSync(`/usr/share/zoneinfo/${zone}`)) continue;
    const periods = periodsOf(zone);
    if (differsFromLibrary(zone, periods)) table[zone] = pack(zone, periods);
}

if (!table['Europe/Oslo']) throw new Error('This tzdata was built without backzone');
writeFileSync(OUTPUT, `${JSON.stringify(table, null, 4)}\n`);
