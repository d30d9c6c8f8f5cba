/** What Moon shows for one new or full moon. */
export type Piece = {
    title: string;
    /** Two paragraphs, parted by a blank line. */
    text: string;
    /** The day's sheet shows the first question without the text, so it must stand alone. */
    questions: readonly [string, string];
};
