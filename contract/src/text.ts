/** Counts an emoji or a rare letter as one, where `length` would count two. */
export function characterCount(text: string): number {
    return [...text].length;
}
