import { isSameText, type Entry, type KeptWords, type Words } from './entry';
import type { EntryStore } from './entryStore';

/** Whether a reader of `shown` misses nothing that `words` say. */
export function covers(shown: Words, words: Words): boolean {
    const isShown = (field: keyof Words) =>
        words[field].trim() === '' || isSameText(words[field], shown[field]);
    return isShown('title') && isShown('body');
}

/** Adds those that the entry does not hold yet. With none to add, it gives the same entry. */
export function withKeptWords<T extends Entry>(entry: T, offered: KeptWords[]): T {
    const keptWords = [...entry.keptWords];
    for (const words of offered) {
        if (![entry, ...keptWords].some((held) => covers(held, words))) keptWords.push(words);
    }
    return keptWords.length === entry.keptWords.length ? entry : { ...entry, keptWords };
}

/** Keeps a title and details that lost to the entry's own, so that the user can have them back. */
export function keepWords<T extends Entry>(
    entry: T,
    { title, body }: Words,
    reason: KeptWords['reason'],
): T {
    return withKeptWords(entry, [{ title, body, reason, at: new Date().toISOString() }]);
}

export function discardKeptWords(store: EntryStore, id: string, discarded: Words): Promise<void> {
    const isOther = ({ title, body }: Words) =>
        title !== discarded.title || body !== discarded.body;
    return store.update(
        id,
        (entry) => entry && { ...entry, keptWords: entry.keptWords.filter(isOther) },
    );
}
