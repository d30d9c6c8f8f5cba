import { Platform } from 'react-native';
import { tokenVault } from '@/phone/tokenVault';

const mockKeychain = { items: new Map(), isLocked: false, failure: null as Error | null };

// Only the native side is replaced, so that the library's own checks of keys and values run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
    async getValueWithKeyAsync(key) {
        if (mockKeychain.failure) throw mockKeychain.failure;
        const item = mockKeychain.items.get(key);
        if (mockKeychain.isLocked && item?.keychainAccessible.startsWith('whenUnlocked')) {
            throw new Error('User interaction is not allowed.');
        }
        return item?.value ?? null;
    },
    async setValueWithKeyAsync(value, key, { keychainAccessible = 'whenUnlocked' }) {
        if (mockKeychain.failure) throw mockKeychain.failure;
        mockKeychain.items.set(key, { value, keychainAccessible });
    },
    deleteValueWithKeyAsync: async (key) => void mockKeychain.items.delete(key),
}));

beforeEach(() => Object.assign(mockKeychain, { items: new Map(), isLocked: false, failure: null }));

it('has no token before anyone signs in', async () => {
    expect(await tokenVault.read()).toBeNull();
});

it('gives back the latest token', async () => {
    await tokenVault.write('first');
    await tokenVault.write('second');

    expect(await tokenVault.read()).toBe('second');
});

it('finds the token where the first release put it', async () => {
    const keychainAccessible = 'afterFirstUnlockThisDeviceOnly';
    mockKeychain.items.set('session-token', { value: 'token', keychainAccessible });

    expect(await tokenVault.read()).toBe('token');
});

it('has no token once it is cleared', async () => {
    await tokenVault.write('token');

    await tokenVault.clear();

    expect(await tokenVault.read()).toBeNull();
});

it('reports a token that could not be stored', async () => {
    mockKeychain.failure = new Error('Could not encrypt the value');

    await expect(tokenVault.write('token')).rejects.toThrow('Could not encrypt');
});

it('does not take a token that could not be read for none', async () => {
    mockKeychain.failure = new Error('Could not decrypt the value');

    await expect(tokenVault.read()).rejects.toThrow('Could not decrypt');
});

if (Platform.OS === 'ios') {
    it('is read when iOS starts the app on a locked phone', async () => {
        await tokenVault.write('token');

        mockKeychain.isLocked = true;

        expect(await tokenVault.read()).toBe('token');
    });

    it('does not follow a backup to another phone', async () => {
        await tokenVault.write('token');

        const backedUp = [...mockKeychain.items].filter(
            ([, { keychainAccessible }]) => !keychainAccessible.endsWith('ThisDeviceOnly'),
        );

        expect(backedUp).toEqual([]);
    });
}
