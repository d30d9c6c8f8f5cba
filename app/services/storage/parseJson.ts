/** The value that the text holds, or undefined if it is not JSON. */
export function parseJson(text: string | null): unknown {
    try {
        return text === null ? undefined : JSON.parse(text);
    } catch {
        return undefined;
    }
}
