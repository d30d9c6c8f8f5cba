import {
    DAY_MS,
    isRetrograde,
    longitudeOf,
    MINUTE_MS,
    moonEventsBetween,
    angleBetween,
    type MoonEvent,
    type Planet,
} from '@phaseleaf/astro';

/** Shorter than any retrograde, so that no planet reverses twice within a block. */
const BLOCK_DAYS = 16;
const BLOCK_MS = BLOCK_DAYS * DAY_MS;

/** Nearly three years: a Year reading looks up to one back, and an ask just over one ahead. */
const BLOCKS_KEPT = 64;

type Track = {
    /** At each UTC midnight, including the one that ends the block. */
    longitudes: number[];
    startsRetrograde: boolean;
    /** When it changes direction, or Infinity if it does not. */
    reversesAt: number;
};

/** Each part is worked out when first needed, since no ask looks at the costly outer planets. */
type Block = { start: number; moonEvents?: MoonEvent[]; tracks: Partial<Record<Planet, Track>> };

/** The sky is the same in every zone and for every user, so all requests share these. */
const blocks = new Map<number, Block>();

/** Read between two midnights, which is right to a tenth of a degree even for the moon. */
export function longitudeAt(planet: Planet, timestamp: number): number {
    const block = blockAt(timestamp);
    const { longitudes } = trackOf(planet, block);
    const days = (timestamp - block.start) / DAY_MS;
    const day = Math.floor(days);
    const travelled = angleBetween(longitudes[day], longitudes[day + 1]) * (days - day);
    return (longitudes[day] + travelled + 360) % 360;
}

export function isRetrogradeAt(planet: Planet, timestamp: number): boolean {
    const { startsRetrograde, reversesAt } = trackOf(planet, blockAt(timestamp));
    return timestamp < reversesAt ? startsRetrograde : !startsRetrograde;
}

export function moonEventsCovering(from: number, to: number): MoonEvent[] {
    const events: MoonEvent[] = [];
    for (let start = blockAt(from).start; start <= to; start += BLOCK_MS) {
        const block = blockAt(start);
        block.moonEvents ??= moonEventsBetween(new Date(start), new Date(start + BLOCK_MS));
        events.push(...block.moonEvents);
    }
    return events;
}

function blockAt(timestamp: number): Block {
    const number = Math.floor(timestamp / BLOCK_MS);
    const kept = blocks.get(number);
    if (kept) return kept;

    if (blocks.size >= BLOCKS_KEPT) {
        const [oldest] = blocks.keys();
        blocks.delete(oldest);
    }
    const block = { start: number * BLOCK_MS, tracks: {} };
    blocks.set(number, block);
    return block;
}

function trackOf(planet: Planet, { start, tracks }: Block): Track {
    return (tracks[planet] ??= computeTrack(planet, start));
}

function computeTrack(planet: Planet, start: number): Track {
    const startsRetrograde = isRetrograde(planet, new Date(start));
    const hasReversed = (at: number) => isRetrograde(planet, new Date(at)) !== startsRetrograde;
    const end = start + BLOCK_MS;
    return {
        longitudes: Array.from({ length: BLOCK_DAYS + 1 }, (_, day) =>
            longitudeOf(planet, new Date(start + day * DAY_MS)),
        ),
        startsRetrograde,
        reversesAt: hasReversed(end) ? firstMinuteWhen(hasReversed, start, end) : Infinity,
    };
}

function firstMinuteWhen(holds: (at: number) => boolean, from: number, to: number): number {
    if (to - from <= MINUTE_MS) return to;
    const middle = (from + to) / 2;
    return holds(middle)
        ? firstMinuteWhen(holds, from, middle)
        : firstMinuteWhen(holds, middle, to);
}
