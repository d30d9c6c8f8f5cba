import { keepsTimingOf, momentsOfDraft, type Draft } from './draft';
import { contentOf, spanOf, type Entry } from './entry';
import type { EntryStore } from './entryStore';
import { covers, keepWords } from './keptWords';
import { mergeInto } from './merge';
import { timedSpan, type Span } from './span';

/** Stores a draft that `checkDraft` has passed. */
export function saveDraft(entries: EntryStore, draft: Draft): Promise<void> {
    return entries.update(draft.id, (current) => {
        const entry = entryOf(draft, current);
        if (!current) return entry;
        // The draft of a new entry meets a stored one if it was also saved on another phone.
        if (!draft.original) return keepWords(entry, current, 'fromImport');
        // An edit from the phone's calendar may have arrived while the editor was open.
        return mergeInto(entry, contentOf(current), contentOf(draft.original));
    });
}

function entryOf(draft: Draft, current: Entry | undefined): Entry {
    const now = new Date().toISOString();
    const done = current?.type === 'todo' && current.done;
    const common = {
        id: draft.id,
        title: draft.title.trim(),
        body: draft.body,
        reminder: draft.reminder,
        series: current?.series ?? null,
        keptWords: current?.keptWords.filter((words) => !covers(draft, words)) ?? [],
        createdAt: current?.createdAt ?? now,
        updatedAt: now,
    };
    switch (draft.type) {
        case 'todo':
            return { ...common, type: 'todo', date: draft.startDate, done };
        case 'note':
            return { ...common, type: 'note', date: draft.startDate };
        case 'appointment':
            return { ...common, type: 'appointment', span: spanOfDraft(draft) };
    }
}

function spanOfDraft(draft: Draft): Span {
    // The fields cannot tell the two halves of a repeated hour apart, but the stored span can.
    if (draft.original && keepsTimingOf(draft, draft.original)) return spanOf(draft.original);
    if (draft.allDay) return { allDay: true, first: draft.startDate, last: draft.endDate };
    const { start, end } = momentsOfDraft(draft);
    return timedSpan(start, end);
}
