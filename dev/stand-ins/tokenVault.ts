import type { KeyValueStorage } from '@/services/ports/keyValueStorage';
import type { TokenVault } from '@/services/ports/tokenVault';

const KEY = 'stand-in-secure-store';

export function createStandInTokenVault(storage: KeyValueStorage): TokenVault {
    return {
        read: () => storage.getItem(KEY),
        write: (token) => storage.setItem(KEY, token),
        clear: () => storage.removeItem(KEY),
    };
}
