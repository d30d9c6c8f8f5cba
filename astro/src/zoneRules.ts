import moment, { type MomentZone } from 'moment-timezone/moment-timezone';
import { fixedOffsetOf } from './fixedOffsetZone';
import zones from './zones.generated.json';

// This build of the library comes without its table, half of which is for the years after 2200.
moment.tz.load(zones);

export type ZoneRules = Pick<MomentZone, 'untils' | 'utcOffset'>;

const START_OF_1970 = 0;

export function isZone(name: string): boolean {
    return moment.tz.zone(name) !== null || fixedOffsetOf(name) !== null;
}

export function rulesOf(zone: string): ZoneRules & { name: string } {
    const rules = moment.tz.zone(zone);
    if (rules) return rules;

    const minutesAhead = fixedOffsetOf(zone);
    if (minutesAhead === null) throw new RangeError(`Unknown time zone: ${zone}`);
    // moment-timezone counts minutes behind UTC.
    return { name: zone, untils: [Infinity], utcOffset: () => -minutesAhead };
}

/**
 * IANA merges zones whose clocks have agreed since 1970, so moment-timezone gives Oslo the past of
 * Berlin. These rules give such a zone its own.
 */
export function historicalRulesOf(zone: string): ZoneRules {
    const modern = rulesOf(zone);
    // Required here, so that the app starts without loading the table.
    const earlyZones: Record<string, string | undefined> = require('./earlyZones.generated.json');
    const packed = earlyZones[modern.name];
    if (packed === undefined) return modern;

    const early = moment.tz.unpack(packed);
    return {
        untils: [
            ...early.untils.filter((until) => until < START_OF_1970),
            ...modern.untils.filter((until) => until >= START_OF_1970),
        ],
        utcOffset(timestamp) {
            if (timestamp >= START_OF_1970) return modern.utcOffset(timestamp);
            return early.offsets[early.untils.findIndex((until) => timestamp < until)] ?? NaN;
        },
    };
}
