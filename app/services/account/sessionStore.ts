import type { Profile } from '@phaseleaf/contract';
import { z } from 'zod';
import type { Services } from '../services';
import { createQueue } from '../state/queue';
import { createStoredValue } from '../storage/storedValue';
import { profileFormat } from './storedProfile';

export type StoredSession = {
    token: string;
    profile: Profile;
    /**
     * The id that the address's keys are stored under: the first user id that it had on this phone.
     * So its writing is still there when the server gives the address a new one.
     */
    storageId: string;
};

/** Keeps who is signed in, so that a start needs no network. */
export function createSessionStore(services: Services) {
    const { tokenVault } = services;
    const enqueue = createQueue();
    const storedProfile = createStoredValue(services, {
        key: 'profile',
        format: profileFormat,
        initial: null,
    });
    const storageIds = createStoredValue(services, {
        key: 'storage-ids',
        format: { schema: z.record(z.string(), z.string()), upgrades: [] },
        initial: {},
    });

    async function storageIdOf({ email, userId }: Profile) {
        return (await storageIds.load())[email] ?? userId;
    }

    async function rememberAddress({ email, userId }: Profile) {
        if (email in (await storageIds.load())) return;
        await storageIds.update((ids) => ({ ...ids, [email]: userId }));
    }

    /** A profile that the first release stored is the only link from its address to its writing. */
    async function removeProfile() {
        const profile = await storedProfile.load();
        if (profile) await rememberAddress(profile);
        await storedProfile.update(() => null);
    }

    /** It takes both halves: a token outlives an iOS reinstall, and a backup brings only a profile. */
    async function read(): Promise<StoredSession | null> {
        const [profile, token] = await Promise.all([storedProfile.load(), tokenVault.read()]);
        return profile && token ? { token, profile, storageId: await storageIdOf(profile) } : null;
    }

    async function write(token: string, profile: Profile): Promise<StoredSession> {
        // In this order, one account's token is never stored beside another's profile.
        await removeProfile();
        await rememberAddress(profile);
        await tokenVault.write(token);
        await storedProfile.update(() => profile);
        return { token, profile, storageId: await storageIdOf(profile) };
    }

    async function forgetAddress(storageId: string) {
        const profile = await storedProfile.load();
        const isItsProfile = profile && (await storageIdOf(profile)) === storageId;
        if (isItsProfile) await storedProfile.update(() => null);
        await storageIds.update((ids) =>
            Object.fromEntries(Object.entries(ids).filter(([, id]) => id !== storageId)),
        );
    }

    return {
        read: () => enqueue(read),
        write: (token: string, profile: Profile) => enqueue(() => write(token, profile)),
        updateProfile: (profile: Profile) => enqueue(() => storedProfile.update(() => profile)),
        clear: () => enqueue(() => Promise.all([tokenVault.clear(), removeProfile()])),
        forgetAddress: (storageId: string) => enqueue(() => forgetAddress(storageId)),
    };
}
