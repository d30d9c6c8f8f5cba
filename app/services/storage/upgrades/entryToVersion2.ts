type Version1 = { type?: string; span?: { allDay?: boolean } };

/** A note of version 1 had a tick box, and one switch set the reminders of all timed appointments. */
export function entryToVersion2(data: unknown) {
    const entry = data as Version1;
    return {
        ...entry,
        type: entry.type === 'note' ? 'todo' : entry.type,
        reminder: entry.span?.allDay === false ? 'asInSettings' : 'never',
        series: null,
        keptWords: [],
    };
}
