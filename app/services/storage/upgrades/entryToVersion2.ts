export function entryToVersion2(entry: unknown) {
    return { ...(entry as object), keptWords: [] };
}
