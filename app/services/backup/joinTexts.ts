const paragraphsOf = (text: string) => text.split(/\n\s*\n/).filter((part) => part.trim() !== '');

/** Ends in a space, so that "No" is not taken for the start of "Nothing". */
const spaced = (paragraph: string) => `${paragraph.trim().replace(/\s+/g, ' ')} `;

/** A paragraph is not missing if `text` has it, or has gone on from it. */
function paragraphsMissing(text: string, other: string): string[] {
    const held = paragraphsOf(text).map(spaced);
    const isHeld = (paragraph: string) => held.some((each) => each.startsWith(spaced(paragraph)));
    return paragraphsOf(other).filter((paragraph) => !isHeld(paragraph));
}

/** One text with every paragraph of both, so that joining either to it again changes nothing. */
export function joinTexts(held: string, offered: string): string {
    const added = paragraphsMissing(held, offered);
    if (added.length === 0) return held;
    if (paragraphsMissing(offered, held).length === 0) return offered;
    return [held.trimEnd(), ...added].join('\n\n');
}
