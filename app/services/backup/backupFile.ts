import { z } from 'zod';
import { entrySchema } from '../entries/entry';
import { reflectionSchema } from '../moon/reflections';
import type { PickedFile } from '../ports/files';
import { parseJson } from '../storage/parseJson';

const FORMAT = 'phaseleaf-backup';
const VERSION = 1;

export const SIZE_LIMIT_MB = 50;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });

const writingSchema = z.object({
    entries: z.array(entrySchema),
    reflections: z.array(reflectionSchema),
});

export type Writing = z.infer<typeof writingSchema>;

type Refused = {
    refusal: 'tooLarge' | 'notOurs' | 'notUtf8' | 'damaged' | 'badValue' | 'newerVersion';
    /** Where the bad value is, such as `entries[3].date`. */
    place?: string;
};

export function writeBackup(writing: Writing): string {
    return JSON.stringify({ format: FORMAT, version: VERSION, ...writing }, null, 2);
}

/** Checks the whole file, so that a refused one changes nothing. */
export async function readBackup(file: PickedFile): Promise<Writing | Refused> {
    if (file.size > SIZE_LIMIT_MB * 1_000_000) return { refusal: 'tooLarge' };

    const text = decodeUtf8(await file.bytes());
    if (text === null) return { refusal: 'notUtf8' };
    if (!text.includes(FORMAT)) return { refusal: 'notOurs' };

    const json = parseJson(text);
    if (json === undefined) return { refusal: 'damaged' };
    const header = headerSchema.safeParse(json);
    if (!header.success) return refuseValue(header.error);
    if (header.data.version > VERSION) return { refusal: 'newerVersion' };

    const writing = writingSchema.safeParse(json);
    return writing.success ? writing.data : refuseValue(writing.error);
}

function refuseValue({ issues: [{ path }] }: z.ZodError): Refused {
    return path.length === 0
        ? { refusal: 'notOurs' }
        : { refusal: 'badValue', place: z.core.toDotPath(path) };
}

function decodeUtf8(bytes: Uint8Array): string | null {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        return null;
    }
}
