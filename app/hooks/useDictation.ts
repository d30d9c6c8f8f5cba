import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

type Status = 'unavailable' | 'ready' | 'listening' | 'heardNothing';

/** The microphone is on only while its screen is in view. */
export function useDictation(onText: (text: string) => void) {
    const { transcriber } = useServices();
    const isFocused = useIsFocused();
    const [status, setStatus] = useState<Status>('unavailable');

    const finish = useEffectEvent(async (text: string) => {
        if (text === '')
            return setStatus((await transcriber.isAvailable()) ? 'heardNothing' : 'unavailable');
        setStatus('ready');
        onText(text);
    });

    useEffect(() => {
        if (!isFocused) return;
        transcriber
            .isAvailable()
            .then((available) => setStatus(available ? 'ready' : 'unavailable'));
        const stopListening = transcriber.onTranscript((text) => finish(text));
        return () => {
            stopListening();
            transcriber.stop();
        };
    }, [transcriber, isFocused]);

    async function toggle() {
        if (status === 'listening') return transcriber.stop();
        setStatus('listening');
        if (!(await transcriber.start())) setStatus('unavailable');
    }

    return { status, toggle };
}
