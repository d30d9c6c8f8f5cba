import { TITLE_LIMIT } from './checkDraft';
import type { Words } from './entry';

function linesOf(text: string): string[] {
    return text
        .split('\n')
        .map((line) => line.trim())
        .filter((line) => line !== '');
}

/** With no title, the first line of the details serves as one. */
export function titleOf({ title, body }: Words): string {
    if (title.trim() !== '') return title.trim();
    const characters = [...(linesOf(body).at(0) ?? '')];
    if (characters.length <= TITLE_LIMIT) return characters.join('');
    return `${characters.slice(0, TITLE_LIMIT - 1).join('')}…`;
}

/** The first line of the details that does not already serve as the title. */
export function firstDetailOf({ title, body }: Words): string | undefined {
    return linesOf(body).at(title.trim() === '' ? 1 : 0);
}
