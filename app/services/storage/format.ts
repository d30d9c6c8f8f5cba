import type { z } from 'zod';

/** Turns data of one version into the next. It throws on data that it does not understand. */
type Upgrade = (data: unknown) => unknown;

/** How one kind of thing is stored: today's shape, and the steps that lead there from version 1. */
export type Format<T> = { schema: z.ZodType<T>; upgrades: Upgrade[] };

/** At three bytes a character, this stays under the 2 MB that Android can read in one row. */
const ROW_LIMIT = 650_000;

export function versionOf({ upgrades }: Format<unknown>): number {
    return upgrades.length + 1;
}

/** Brings data of any released version to today's shape. Throws if it is damaged or too new. */
export function upgrade<T>(format: Format<T>, version: number, data: unknown): T {
    const isKnown = version >= 1 && version <= versionOf(format);
    if (!isKnown) throw new RangeError('The data has an unknown version.');
    const steps = format.upgrades.slice(version - 1);
    return format.schema.parse(steps.reduce((older, step) => step(older), data));
}

/** Throws rather than give a text that could not be read back. */
export function encode<T>(format: Format<T>, value: T): string {
    const text = JSON.stringify({ version: versionOf(format), record: format.schema.parse(value) });
    if (text.length > ROW_LIMIT) throw new RangeError('The record is too large to store.');
    return text;
}

export function decode<T>(format: Format<T>, text: string): T {
    const stored = JSON.parse(text);
    // The first release stored single values bare, without their version.
    if (stored?.version === undefined) return upgrade(format, 1, stored);
    return upgrade(format, stored.version, stored.record);
}
