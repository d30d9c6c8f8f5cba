import { z } from 'zod';
import { entryToVersion2 } from './entryToVersion2';

const version1 = z.looseObject({ type: z.string(), original: z.looseObject({}).nullable() });

export function draftToVersion2(data: unknown) {
    const draft = version1.parse(data);
    // A draft holds a copy of the entry that it changes.
    const original = draft.original && entryToVersion2(draft.original);
    return {
        ...draft,
        original,
        type: draft.type === 'note' ? 'todo' : draft.type,
        reminder: original?.reminder ?? 'asInSettings',
        repeat: null,
        originalRepeat: null,
        chosenEnd: null,
    };
}
