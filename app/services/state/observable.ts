/** A value that lives outside React. Components read it with `useObservable`. */
export type Observable<T> = {
    get: () => T;
    subscribe: (listener: () => void) => () => void;
};

export function createObservable<T>(initial: T): Observable<T> & { set: (value: T) => void } {
    const listeners = new Set<() => void>();
    let current = initial;

    return {
        get: () => current,
        set(value) {
            current = value;
            listeners.forEach((listener) => listener());
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
