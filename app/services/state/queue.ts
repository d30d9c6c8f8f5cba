/** Returns a function that runs the tasks given to it one at a time, in order. */
export function createQueue() {
    let last: Promise<unknown> = Promise.resolve();

    return function enqueue<T>(task: () => Promise<T>): Promise<T> {
        const result = last.then(task);
        // The caller hears of a failure through `result`; the next task runs either way.
        last = result.catch(() => {});
        return result;
    };
}
