import { markedFields, markerIn } from '@/services/calendar/marker';
import { detailsIn } from '@/services/calendar/notes';
import { wholeDay } from '@/services/entries/span';

const MARKER = { id: '0b0e3a52-6f0c-4c43-9f55-3f7f0d6f2a11', tag: 'n1c4x9s0k2ab' };
const LAST_LINE = `[#${MARKER.tag}] Phaseleaf entry ${MARKER.id}`;

const notesFor = (body: string) =>
    markedFields({ title: 'Shop', body, span: wholeDay('2027-03-18') }, MARKER).notes;

const read = (notes: string, known = 'Bread') => detailsIn(notes, MARKER.id, known);

describe('the marker', () => {
    it('is read although a line end falls anywhere in it', () => {
        for (let at = 0; at < LAST_LINE.length; at++) {
            const broken = `${LAST_LINE.slice(0, at)}\r\n${LAST_LINE.slice(at)}`;
            expect(markerIn(broken)).toEqual(MARKER);
        }
    });

    it('is read through markup', () => {
        const html = LAST_LINE.replaceAll(' ', '&nbsp;').replaceAll('-', '-<wbr>');
        expect(markerIn(`<p>${html}</p>`)).toEqual(MARKER);
    });

    it('is read as the first release wrote it', () => {
        expect(markerIn(`Bread\n\nPhaseleaf entry ${MARKER.id}`)).toEqual({ ...MARKER, tag: '' });
    });

    it('is not confused with one that was pasted into the details', () => {
        const pasted = 'Phaseleaf entry 99999999-6f0c-4c43-9f55-3f7f0d6f2a11';
        expect(markerIn(notesFor(pasted))).toEqual(MARKER);
    });
});

describe('notes that were cut at any length give the details whole', () => {
    const body = 'Milk & eggs 🥚\n\nRice <urgent>';
    const asHtml = (text: string) =>
        text.replace('&', '&amp;').replace('<urgent>', '&lt;urgent&gt;').replaceAll('\n', '<br>');

    it.each([
        ['as plain text', [...notesFor(body)], ''],
        ['with an ellipsis', [...notesFor(body)], '...'],
        ['as HTML', [...asHtml(notesFor(body))], ''],
    ])('%s', (_, characters, ending) => {
        for (let length = 0; length < characters.length; length++) {
            expect(read(characters.slice(0, length).join('') + ending, body)).toBe(body);
        }
    });
});

describe('notes in HTML are read as text', () => {
    it.each([
        ['Milk &amp; eggs<br>Rice', 'Milk & eggs\nRice'],
        ['Milk<BR />\r\nRice\nBeans', 'Milk\nRice\nBeans'],
        ['<div>Milk</div>\n<div>Rice</div>', 'Milk\nRice'],
        ['<html-blob><b>Zo&#235;</b>&nbsp;pays</html-blob>', 'Zoë pays'],
        ['<a href="https://example.com/a">Map</a>', 'Map [https://example.com/a]'],
        ['<a href="https://example.com">https://example.com</a>', 'https://example.com'],
        ['<html><head><style><!-- p {} --></style></head><body><p>Rice</p></body></html>', 'Rice'],
        ['&lt;urgent&gt; rice', '<urgent> rice'],
        ['<urgent> rice<br>if a < b', '<urgent> rice\nif a < b'],
    ])('%j', (html, text) => {
        expect(read(html)).toBe(text);
    });
});

describe('typed text stays as typed', () => {
    it.each(['<urgent>', 'Ben <a@example.com>', 'a <b and c> d', 'R&D; then  lunch', '<3'])(
        '%j, typed in the calendar',
        (text) => expect(read(notesFor(text))).toBe(text),
    );

    it('markup that was typed in the app, when a word is added in the calendar', () => {
        const typed = 'Use <br> and &amp; here';
        expect(read(notesFor(`${typed} today`), typed)).toBe(`${typed} today`);
    });
});

it('takes details that were shortened above the marker as an edit', () => {
    expect(read(notesFor('Milk'), 'Milk and rice')).toBe('Milk');
});
