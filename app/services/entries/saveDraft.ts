import { keepsTiming, type Draft } from './draft';
import { contentOf, placedAt, spanOf, type Entry, type Words } from './entry';
import type { EntryStore } from './entryStore';
import { covers, keepWords } from './keptWords';
import { mergeInto } from './merge';
import { timedSpan, wholeDay, type Span } from './span';
import { momentsOfTiming } from './timing';
import { titleOf } from './title';

type Relink = Partial<Pick<Entry, 'series'>>;

/** Stores a draft that `checkDraft` has passed. Unless told otherwise, it stays in its series. */
export function saveDraft(entries: EntryStore, draft: Draft, relink: Relink = {}): Promise<void> {
    return entries.update(draft.id, (current) => {
        const entry = { ...entryOf(draft, current), ...relink };
        if (!current) return entry;
        // The draft of a new entry meets a stored one if it was also saved on another phone.
        if (!draft.original) return keepWords(entry, current, 'fromImport');
        // An edit from the phone's calendar may have arrived while the editor was open.
        return mergeInto(entry, contentOf(current), contentOf(draft.original));
    });
}

/** An appointment is always stored with a title, because its event in the calendar needs one. */
export function wordsToSave(draft: Draft): Words {
    const title = draft.type === 'appointment' ? titleOf(draft) : draft.title.trim();
    return { title, body: draft.body };
}

export function spanOfDraft(draft: Draft): Span {
    if (draft.type !== 'appointment') return wholeDay(draft.startDate);
    // The fields cannot tell the two halves of a repeated hour apart, but the stored span can.
    if (draft.original && keepsTiming(draft)) return spanOf(draft.original);
    if (draft.allDay) return { allDay: true, first: draft.startDate, last: draft.endDate };
    const { start, end } = momentsOfTiming(draft);
    return timedSpan(start, end);
}

function entryOf(draft: Draft, current: Entry | undefined): Entry {
    const now = new Date().toISOString();
    const fields = {
        id: draft.id,
        ...wordsToSave(draft),
        reminder: draft.reminder,
        done: current?.type === 'todo' && current.done,
        series: current?.series ?? null,
        keptWords: current?.keptWords.filter((words) => !covers(draft, words)) ?? [],
        createdAt: current?.createdAt ?? now,
        updatedAt: now,
    };
    return placedAt(fields, draft.type, spanOfDraft(draft));
}
