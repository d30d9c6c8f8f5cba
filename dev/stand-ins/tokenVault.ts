import type { TokenVault } from '@/services/account/tokenVault';
import type { KeyValueStorage } from '@/services/storage';

const KEY = 'stand-in-secure-store';

export function createStandInTokenVault(storage: KeyValueStorage): TokenVault {
    return {
        read: () => storage.getItem(KEY),
        write: (token) => storage.setItem(KEY, token),
        clear: () => storage.removeItem(KEY),
    };
}
