import { z } from 'zod';

const version1 = z.object({
    id: z.string(),
    eventId: z.string().nullable(),
    lastSeen: z.unknown(),
    state: z.enum(['linked', 'removed', 'recurring']),
});

/** Version 1 called a link `linked` before it had an event, and left the rest null. */
export function linkToVersion2(data: unknown) {
    const { id, eventId, lastSeen, state } = version1.parse(data);
    if (lastSeen === null) return { id, state: 'new' };
    const known = { id, tag: '', lastSeen, firstSeen: null, unmarkedNotes: null, copyIds: [] };
    if (eventId === null) return { ...known, state: 'sending' };
    return { ...known, state, eventId, calendarId: null };
}
