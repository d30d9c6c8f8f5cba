import { z } from 'zod';
import { TITLE_LIMIT } from '../entries/checkDraft';
import { draftFormat, type Draft } from '../entries/draft';
import { entryFormat, type Entry } from '../entries/entry';
import { reflectionFormat, type Reflection } from '../moon/reflections';
import type { PickedFile } from '../ports/files';
import { seriesFormat, type Series } from '../series/series';
import { upgrade, versionOf, type Format } from '../storage/format';
import { parseJson } from '../storage/parseJson';

const FILE_TYPE = 'phaseleaf-backup';
const FILE_VERSION = 2;

export const SIZE_LIMIT_MB = 50;
const SIZE_LIMIT = SIZE_LIMIT_MB * 1_000_000;

export type Writing = {
    entries: Entry[];
    series: Series[];
    reflections: Reflection[];
    drafts: Draft[];
};

type ListName = keyof Writing;

type Reason =
    | 'tooLargeToExport'
    | 'tooLarge'
    | 'notOurs'
    | 'notUtf8'
    | 'damaged'
    | 'damagedRecord'
    | 'badDate'
    | 'newerVersion';

/** Which record is damaged. The first of its list is number 1. */
type Place = { list: ListName; number: number; title?: string };

export class BackupRefused extends Error {
    readonly reason: Reason;
    readonly place?: Place;

    constructor(reason: Reason, place?: Place) {
        super(reason);
        this.reason = reason;
        this.place = place;
    }
}

const headerSchema = z.looseObject({
    format: z.literal(FILE_TYPE),
    version: z.int().positive(),
});

const listsSchema = z.object({
    /** The version of each list's records. A file of version 1 has only entries and reflections. */
    recordVersions: z.record(z.string(), z.int().positive()).default({}),
    entries: z.array(z.unknown()),
    series: z.array(z.unknown()).default([]),
    reflections: z.array(z.unknown()),
    drafts: z.array(z.unknown()).default([]),
});

const titledSchema = z.object({ title: z.string().min(1).max(TITLE_LIMIT) });

const DATE_FIELDS: unknown[] = ['date', 'span', 'moment', 'createdAt', 'updatedAt'];

export function writeBackup(writing: Writing): string {
    const recordVersions: Record<ListName, number> = {
        entries: versionOf(entryFormat),
        series: versionOf(seriesFormat),
        reflections: versionOf(reflectionFormat),
        drafts: versionOf(draftFormat),
    };
    const file = { format: FILE_TYPE, version: FILE_VERSION, recordVersions, ...writing };
    const text = JSON.stringify(file, null, 2);
    if (new TextEncoder().encode(text).length > SIZE_LIMIT)
        throw new BackupRefused('tooLargeToExport');
    return text;
}

/** Checks the whole file, so that a refused one changes nothing. */
export async function readBackup(file: PickedFile): Promise<Writing> {
    if (file.size > SIZE_LIMIT) throw new BackupRefused('tooLarge');
    const lists = listsIn(decodeUtf8(await file.bytes()));

    function read<T>(list: ListName, format: Format<T>): T[] {
        const version = lists.recordVersions[list] ?? 1;
        if (version > versionOf(format)) throw new BackupRefused('newerVersion');
        return lists[list].map((record, index) => {
            try {
                return upgrade(format, version, record);
            } catch (error) {
                const title = titledSchema.safeParse(record).data?.title;
                throw new BackupRefused(causeOf(error), { list, number: index + 1, title });
            }
        });
    }

    return {
        entries: read('entries', entryFormat),
        series: read('series', seriesFormat),
        reflections: read('reflections', reflectionFormat),
        drafts: read('drafts', draftFormat),
    };
}

function causeOf(error: unknown): Reason {
    const path = error instanceof z.ZodError ? error.issues[0].path : [];
    return path.some((field) => DATE_FIELDS.includes(field)) ? 'badDate' : 'damagedRecord';
}

function listsIn(text: string) {
    if (!text.includes(FILE_TYPE)) throw new BackupRefused('notOurs');
    const header = headerSchema.safeParse(parseJson(text)).data;
    if (header && header.version > FILE_VERSION) throw new BackupRefused('newerVersion');
    const lists = listsSchema.safeParse(header).data;
    if (!lists) throw new BackupRefused('damaged');
    return lists;
}

function decodeUtf8(bytes: Uint8Array): string {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw new BackupRefused('notUtf8');
    }
}
