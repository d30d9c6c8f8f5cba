import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '@/services/ports/tokenVault';

const KEY = 'session-token';

// iOS can start the app while the phone is locked, when the default could not be read.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
    read: () => SecureStore.getItemAsync(KEY, OPTIONS),
    write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
