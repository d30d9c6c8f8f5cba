import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { onForeground } from '@/contexts/appState';

export type Remote<T> = {
    state:
        { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; data: T };
    /** What is shown stays until the new answer comes. */
    reload: () => void;
};

/** Loads from the server each time its screen comes into view. */
export function useRemote<T>(load: () => Promise<T>): Remote<T> {
    const isFocused = useIsFocused();
    const [state, setState] = useState<Remote<T>['state']>({ status: 'loading' });
    const [attempt, setAttempt] = useState(0);
    const loadLatest = useEffectEvent(load);

    useEffect(() => {
        if (!isFocused) return;
        let isWanted = true;
        loadLatest().then(
            (data) => isWanted && setState({ status: 'ready', data }),
            (error) => isWanted && setState({ status: 'failed', error }),
        );
        return () => void (isWanted = false);
    }, [isFocused, attempt]);

    useEffect(() => onForeground(() => setAttempt((count) => count + 1)), []);

    function reload() {
        setState((shown) => (shown.status === 'failed' ? { status: 'loading' } : shown));
        setAttempt((count) => count + 1);
    }

    return { state, reload };
}
