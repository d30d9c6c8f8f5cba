import { z } from 'zod';
import { entryToVersion2 } from './entryToVersion2';

const version1 = z.looseObject({ original: z.unknown() });

/** A draft holds a copy of the entry that it changes. */
export function draftToVersion2(data: unknown) {
    const draft = version1.parse(data);
    return { ...draft, original: draft.original && entryToVersion2(draft.original) };
}
