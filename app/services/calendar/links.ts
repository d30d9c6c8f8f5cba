import { z } from 'zod';
import { contentSchema } from '../entries/entry';
import type { StorageServices } from '../services';
import type { Format } from '../storage/format';
import { userKey } from '../storage/keys';
import { createRecordStore, type RecordStore } from '../storage/recordStore';

const linkSchema = z.object({
    /** The entry's id. */
    id: z.uuid(),
    /** Null until we know that the event has been created. */
    eventId: z.string().nullable(),
    /** What the event held when we last read it or tried to write it. Null before either. */
    lastSeen: contentSchema.nullable(),
    /**
     * `removed`: the user deleted the event in the phone's calendar.
     * `recurring`: they made it a series there, which we read but never write.
     */
    state: z.enum(['linked', 'removed', 'recurring']),
});

/** Ties an entry to its event. It outlives a deleted entry until the event is deleted too. */
export type Link = z.infer<typeof linkSchema>;

export type LinkStore = RecordStore<Link>;

const linkFormat: Format<Link> = { schema: linkSchema, upgrades: [] };

export function createLinkStore(services: StorageServices, userId: string): LinkStore {
    return createRecordStore(services, { name: userKey(userId, 'link'), format: linkFormat });
}
