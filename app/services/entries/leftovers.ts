import type { CalendarDate } from '@phaseleaf/astro';
import type { Records } from '../storage/recordStore';
import type { Entry, Todo } from './entry';
import { occurrencesOf, untickedTodos, type EntryStore } from './entryStore';

/**
 * The unticked to-dos of earlier days, in no order. Of a series only its latest to-do up to today
 * counts, so there is none once that is ticked, or when today has its own.
 */
export function leftovers(entries: Records<Entry>, today: CalendarDate): Todo[] {
    const missed = untickedTodos(entries).filter(({ date }) => date < today);
    const seriesIds = new Set(missed.flatMap(({ series }) => series?.id ?? []));
    const latest = new Set([...seriesIds].map((id) => latestTodoOf(entries, id, today)));
    return missed.filter((todo) => todo.series === null || latest.has(todo));
}

function latestTodoOf(entries: Records<Entry>, seriesId: string, today: CalendarDate): Todo {
    return occurrencesOf(entries, seriesId)
        .filter((entry) => entry.type === 'todo')
        .filter(({ date }) => date <= today)
        .reduce((a, b) => (a.date > b.date ? a : b));
}

export function moveLeftovers(entries: EntryStore, today: CalendarDate): Promise<void> {
    const ids = leftovers(entries.get(), today).map(({ id }) => id);
    const updatedAt = new Date().toISOString();
    return entries.updateEach(ids, (entry) =>
        entry?.type === 'todo' && !entry.done ? { ...entry, date: today, updatedAt } : entry,
    );
}

/** Those of some earlier leftovers that have been ticked in the meantime. */
export function tickedSince(earlier: Todo[], entries: Records<Entry>): Todo[] {
    return earlier.flatMap(({ id }) => {
        const entry = entries.byId(id);
        return entry?.type === 'todo' && entry.done ? entry : [];
    });
}
