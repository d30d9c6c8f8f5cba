import { useRef, useState } from 'react';

/** Runs one task at a time, so that a double tap does its work once. */
export function useTask<Args extends unknown[]>(task: (...args: Args) => Promise<unknown>) {
    const isRunning = useRef(false);
    const [busy, setBusy] = useState(false);
    const [error, setError] = useState<unknown>(null);

    async function run(...args: Args) {
        if (isRunning.current) return;
        isRunning.current = true;
        setBusy(true);
        setError(null);
        await task(...args).catch(setError);
        isRunning.current = false;
        setBusy(false);
    }

    return { run, busy, error, clearError: () => setError(null) };
}
