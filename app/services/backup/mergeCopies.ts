// What an import does with two copies of one record. Each gives `held` itself if it gains nothing.
import type { Draft } from '../entries/draft';
import type { Entry } from '../entries/entry';
import { keepWords, withKeptWords } from '../entries/keptWords';
import type { Reflection } from '../moon/reflections';
import { joinTexts } from './joinTexts';

/** The copy that was changed last wins, and keeps the other's words. */
export function mergeEntries(held: Entry, offered: Entry): Entry {
    return offered.updatedAt > held.updatedAt
        ? keepWords(withKeptWords(offered, held.keptWords), held, 'replacedByImport')
        : keepWords(withKeptWords(held, offered.keptWords), offered, 'fromImport');
}

/** There is room for one line to carry, so a second one joins the text. */
export function mergeReflections(held: Reflection, offered: Reflection): Reflection {
    const line = held.line || offered.line;
    const secondLine = offered.line === line ? '' : offered.line;
    const text = [offered.text, secondLine].reduce(joinTexts, held.text);
    if (text === held.text && line === held.line) return held;
    return { ...held, text, line, updatedAt: new Date().toISOString() };
}

/** There is room for one title, so a second one joins the details. */
export function mergeDrafts(held: Draft, offered: Draft): Draft {
    const secondTitle = held.title.startsWith(offered.title) ? '' : offered.title;
    const body = [secondTitle, offered.body].reduce(joinTexts, held.body);
    return body === held.body ? held : { ...held, body };
}
