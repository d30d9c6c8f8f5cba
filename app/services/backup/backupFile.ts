import { z } from 'zod';
import { entrySchema } from '../entries/entry';
import { reflectionSchema } from '../reflections';
import { parseJson } from '../storage';
import type { PickedFile } from './files';

const FORMAT = 'phaseleaf-backup';
const VERSION = 1;

export const SIZE_LIMIT_MB = 50;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });

const writingSchema = z.object({
    entries: z.array(entrySchema),
    reflections: z.array(reflectionSchema),
});

export type Writing = z.infer<typeof writingSchema>;

type Refusal = 'tooLarge' | 'notOurs' | 'notUtf8' | 'damaged' | 'newerVersion';

export function writeBackup(writing: Writing): string {
    return JSON.stringify({ format: FORMAT, version: VERSION, ...writing }, null, 2);
}

/** Checks the whole file, so that a refused one changes nothing. */
export async function readBackup(file: PickedFile): Promise<Writing | { refusal: Refusal }> {
    if (file.size > SIZE_LIMIT_MB * 1_000_000) return { refusal: 'tooLarge' };

    const text = decodeUtf8(await file.bytes());
    if (text === null) return { refusal: 'notUtf8' };
    if (!text.includes(FORMAT)) return { refusal: 'notOurs' };

    const json = parseJson(text);
    const header = headerSchema.safeParse(json).data;
    if (!header) return { refusal: 'damaged' };
    if (header.version > VERSION) return { refusal: 'newerVersion' };
    return writingSchema.safeParse(json).data ?? { refusal: 'damaged' };
}

function decodeUtf8(bytes: Uint8Array): string | null {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        return null;
    }
}
