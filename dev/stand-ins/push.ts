import type { Push } from '@/services/ports/push';

/** Has a token for the dev server's recorder. `deliver` plays a message arriving. */
export function createStandInPush(): Push & { deliver: () => void } {
    const token = `stand-in-${Math.random().toString(36).slice(2)}`;
    const handlers = new Set<() => void>();

    return {
        register: async () => token,
        onReceive(handler) {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
        deliver: () => handlers.forEach((handler) => handler()),
    };
}
