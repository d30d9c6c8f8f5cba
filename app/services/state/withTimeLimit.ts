/** Gives `fallback` if the work takes too long. The work itself carries on. */
export function withTimeLimit<T>(work: Promise<T>, limitMs: number, fallback: T): Promise<T> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => resolve(fallback), limitMs);
        work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
