import type { CalendarDate } from '@phaseleaf/astro';
import type { EntryStore } from './entryStore';

type NewTodo = { id: string; date: CalendarDate; title: string };

export function addTodo(entries: EntryStore, { id, date, title }: NewTodo): Promise<void> {
    const now = new Date().toISOString();
    return entries.save({
        id,
        type: 'todo',
        date,
        done: false,
        title: title.trim(),
        body: '',
        reminder: 'never',
        series: null,
        keptWords: [],
        createdAt: now,
        updatedAt: now,
    });
}

export function toggleDone(entries: EntryStore, id: string): Promise<void> {
    return entries.update(id, (entry) =>
        entry?.type === 'todo'
            ? { ...entry, done: !entry.done, updatedAt: new Date().toISOString() }
            : entry,
    );
}
