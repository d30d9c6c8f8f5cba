import type { Transcriber } from '@/services/ports/transcriber';

const HEARD = 'best day for a haircut';
const SPEAKS_FOR_MS = 1200;

/** Always hears the same words. */
export function createStandInTranscriber(): Transcriber {
    const handlers = new Set<(text: string) => void>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function stop() {
        if (timer === undefined) return;
        clearTimeout(timer);
        timer = undefined;
        handlers.forEach((handler) => handler(HEARD));
    }

    return {
        isAvailable: async () => true,
        async start() {
            timer = setTimeout(stop, SPEAKS_FOR_MS);
            return true;
        },
        stop,
        onTranscript(handler) {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
    };
}
