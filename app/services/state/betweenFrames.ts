/** Half a frame. */
const SLICE_MS = 8;

/** Lets touches be handled and a frame be drawn. */
export function yieldToInterface(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Works through a long list without dropping a frame. */
export async function forEachBetweenFrames<T>(items: T[], work: (item: T) => void) {
    let sliceEnd = Date.now() + SLICE_MS;
    for (const item of items) {
        work(item);
        if (Date.now() < sliceEnd) continue;
        await yieldToInterface();
        sliceEnd = Date.now() + SLICE_MS;
    }
}
