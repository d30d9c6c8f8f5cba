/** Runs work with the same key one piece after another, and other keys' work alongside it. */
export function createKeyedQueue() {
    const lastInLine = new Map<string, Promise<unknown>>();

    return async function enqueue<T>(key: string, work: () => Promise<T>): Promise<T> {
        const result = Promise.allSettled([lastInLine.get(key)]).then(work);
        lastInLine.set(key, result);
        try {
            return await result;
        } finally {
            if (lastInLine.get(key) === result) lastInLine.delete(key);
        }
    };
}
