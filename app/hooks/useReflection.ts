import type { Lunation } from '@phaseleaf/astro';
import { useEffect, useEffectEvent, useState } from 'react';
import { onBackground } from '@/contexts/appState';
import { useDiary } from '@/contexts/DiaryContext';
import { useServices } from '@/contexts/ServicesContext';
import { saveReflection, type ReflectionEdit } from '@/services/moon/reflections';
import { useDiscardGuard } from './useDiscardGuard';
import { useObservable } from './useObservable';

const SAVE_EVERY_MS = 800;

export type SaveStatus = 'blank' | 'saving' | 'saved' | 'failed';

/** A moon's reflection, saved while typing, on leaving, and when the app goes to the background. */
export function useReflection(lunation: Lunation) {
    const { reflections } = useDiary();
    const { logError } = useServices();
    const saved = useObservable(reflections).byId(lunation.id);
    const [unsaved, setUnsaved] = useState<ReflectionEdit | null>(null);
    const [hasFailed, setFailed] = useState(false);
    const isUnsaved = unsaved !== null;

    async function save(): Promise<boolean> {
        if (unsaved === null) return true;
        try {
            await saveReflection(reflections, lunation, unsaved);
        } catch (error) {
            // Saving is tried over and over, which would crowd all else out of the log.
            if (!hasFailed) logError(error, 'A reflection could not be stored');
            setFailed(true);
            return false;
        }
        setFailed(false);
        // More may have been typed while it was being stored.
        setUnsaved((latest) => (latest === unsaved ? null : latest));
        return true;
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

    return {
        text: unsaved?.text ?? saved?.text ?? '',
        line: unsaved?.line ?? saved?.line ?? '',
        edit: (typed: ReflectionEdit) => setUnsaved((earlier) => ({ ...earlier, ...typed })),
        status: status(),
    };
}
