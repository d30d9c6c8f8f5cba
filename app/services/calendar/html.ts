// Google Calendar and Outlook turn an event's notes into HTML when they are edited on the web.
import type { HtmlToTextOptions } from 'html-to-text';

const TAG_NAMES =
    'a|b|blockquote|body|br|div|em|font|h[1-6]|head|hr|html|html-blob|i|img|li|meta|o:p|ol|p|' +
    'pre|s|span|strong|style|table|tbody|td|th|title|tr|u|ul|wbr';

const TAG = String.raw`<\/?(?:${TAG_NAMES})(?:\s+[\w:-]+=[^<>]*)?\s*\/?>`;
const ENTITY = String.raw`&(?:amp|lt|gt|quot|apos|nbsp|#\d+|#x[0-9a-f]+);`;

const MARKUP = new RegExp(`${TAG}|${ENTITY}`, 'gi');

/** The start of something such as `<urgent>`, which a person typed and a parser would drop. */
const TYPED_BRACKET = new RegExp(`(?!${TAG}|<!)<`, 'gi');

/** Line ends are kept, so one that follows a tag that ends a line would make two. */
const DOUBLED_BREAK = /(<\/?(?:br|div|p|ul|ol|li|tr|td)\b[^>]*>)\s*\n/gi;

const AS_TYPED: HtmlToTextOptions = {
    wordwrap: false,
    preserveNewlines: true,
    selectors: [
        { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
        { selector: 'img', format: 'skip' },
        { selector: 'td', format: 'block' },
        ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'block' })),
    ],
};

/** Markup that `typed` holds as well was put there by the user, and is no sign of HTML. */
export function isHtml(notes: string, typed: string): boolean {
    return (notes.match(MARKUP) ?? []).some((markup) => !typed.includes(markup));
}

export function htmlToText(html: string): string {
    // Few notes are HTML, so the parser is kept out of start-up.
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import().
    const { convert }: typeof import('html-to-text') = require('html-to-text');
    const prepared = html.replace(TYPED_BRACKET, '&lt;').replace(DOUBLED_BREAK, '$1');
    return convert(prepared, AS_TYPED).replaceAll('\u00a0', ' ');
}
