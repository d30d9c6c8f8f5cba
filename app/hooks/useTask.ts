import { useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { logUnexpected } from '@/services/api/request';

/** Runs one task at a time, so that a double tap does its work once. */
export function useTask<Args extends unknown[]>(task: (...args: Args) => Promise<unknown>) {
    const { logError } = useServices();
    const isRunning = useRef(false);
    const [busy, setBusy] = useState(false);
    const [error, setError] = useState<unknown>(null);

    function fail(failure: unknown) {
        logUnexpected(logError, 'An action failed')(failure);
        setError(failure);
    }

    async function run(...args: Args) {
        if (isRunning.current) return;
        isRunning.current = true;
        setBusy(true);
        setError(null);
        await task(...args).catch(fail);
        isRunning.current = false;
        setBusy(false);
    }

    return { run, busy, error, clearError: () => setError(null) };
}
