import { SIGNS, type Lunation } from '@phaseleaf/astro';
import { z } from 'zod';
import { storedTextSchema } from '../entries/entry';
import { momentSchema } from '../entries/span';
import type { StorageServices } from '../services';
import type { Format } from '../storage/format';
import { userKey } from '../storage/keys';
import { createRecordStore, type RecordStore } from '../storage/recordStore';
import { reflectionToVersion2 } from '../storage/upgrades/reflectionToVersion2';
import { pieceFor } from './dayTexts';

export const REFLECTION_LIMIT = 2000;
export const LINE_LIMIT = 80;

const reflectionSchema = z.object({
    /** The lunation's id. */
    id: z.string().regex(/^(new|full)--?\d{1,4}$/),
    kind: z.enum(['new', 'full']),
    sign: z.enum(SIGNS),
    moment: momentSchema,
    /** The questions as they were worded when they were answered. */
    questions: z.tuple([storedTextSchema, storedTextSchema]).readonly(),
    text: storedTextSchema,
    /** What a new moon's writer carries to the full moon. Empty if there is none. */
    line: storedTextSchema,
    updatedAt: momentSchema,
});

export type Reflection = z.infer<typeof reflectionSchema>;

export type ReflectionStore = RecordStore<Reflection>;

export const reflectionFormat: Format<Reflection> = {
    schema: reflectionSchema,
    upgrades: [reflectionToVersion2],
};

export function createReflectionStore(
    services: StorageServices,
    storageId: string,
): ReflectionStore {
    return createRecordStore(services, {
        name: userKey(storageId, 'reflection'),
        format: reflectionFormat,
    });
}

/** The fields that were typed in. The other one keeps what is stored. */
export type ReflectionEdit = Partial<Pick<Reflection, 'text' | 'line'>>;

/** Clearing both the text and the line removes the reflection. */
export function saveReflection(store: ReflectionStore, lunation: Lunation, edit: ReflectionEdit) {
    return store.update(lunation.id, (current) => {
        const { text = '', line = '' } = { ...current, ...edit };
        if (isBlank(text) && isBlank(line)) return undefined;
        return {
            ...lunation,
            moment: lunation.moment.toISOString(),
            questions: current?.questions ?? pieceFor(lunation).questions,
            text: isBlank(text) ? '' : text,
            line: isBlank(line) ? '' : line,
            updatedAt: new Date().toISOString(),
        };
    });
}

const isBlank = (text: string) => text.trim() === '';
