/** The part of a sheet that can be seen: how far it is scrolled, and how much of it fits. */
export type Viewport = { offset: number; height: number };

/** Where a row lies, measured from the top of its sheet. */
export type RowFrame = { top: number; bottom: number };

/** With less of a row in view than this, its title cannot be read. */
const TITLE_HEIGHT = 28;

/** The offset that scrolls least and shows the row, or its top if it does not fit. */
export function offsetShowing({ top, bottom }: RowFrame, { offset, height }: Viewport): number {
    return Math.min(top, Math.max(offset, bottom - height));
}

export function countRowsBelow(rows: RowFrame[], { offset, height }: Viewport): number {
    return rows.filter(({ top }) => top + TITLE_HEIGHT > offset + height).length;
}
