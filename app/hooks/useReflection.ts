import type { Lunation } from '@phaseleaf/astro';
import { useEffect, useEffectEvent, useState } from 'react';
import { onBackground } from '@/contexts/appState';
import { useDiary } from '@/contexts/DiaryContext';
import { saveReflection } from '@/services/moon/reflections';
import { useDiscardGuard } from './useDiscardGuard';
import { useObservable } from './useObservable';

const SAVE_EVERY_MS = 800;

export type SaveStatus = 'blank' | 'saving' | 'saved' | 'failed';

/** A moon's reflection, saved while typing, on leaving, and when the app goes to the background. */
export function useReflection(lunation: Lunation) {
    const { reflections } = useDiary();
    const saved = useObservable(reflections).byId(lunation.id);
    const [unsaved, setUnsaved] = useState<string | null>(null);
    const [hasFailed, setFailed] = useState(false);
    const isUnsaved = unsaved !== null;

    async function save(): Promise<boolean> {
        if (unsaved === null) return true;
        const succeeded = await saveReflection(reflections, lunation, unsaved).then(
            () => true,
            () => false,
        );
        setFailed(!succeeded);
        // More may have been typed while it was being stored.
        if (succeeded) setUnsaved((latest) => (latest === unsaved ? null : latest));
        return succeeded;
    }

    const saveLatest = useEffectEvent(save);

    useEffect(() => {
        if (!isUnsaved) return;
        const timer = setInterval(() => saveLatest(), SAVE_EVERY_MS);
        const stopListening = onBackground(() => saveLatest());
        return () => {
            clearInterval(timer);
            stopListening();
            saveLatest();
        };
    }, [isUnsaved]);

    useDiscardGuard(isUnsaved, { save });

    function status(): SaveStatus {
        if (isUnsaved) return hasFailed ? 'failed' : 'saving';
        return saved ? 'saved' : 'blank';
    }

    return { text: unsaved ?? saved?.text ?? '', setText: setUnsaved, status: status() };
}
