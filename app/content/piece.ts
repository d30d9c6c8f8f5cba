/** What Moon shows for one new or full moon: a short text and two open questions. */
export type Piece = { title: string; text: string; questions: readonly [string, string] };
