import { profileSchema, type Profile, type ProfileUpdate } from '@phaseleaf/contract';
import { createApi } from '../api/api';
import { isRefusal, request } from '../api/request';
import type { Services } from '../services';
import { createObservable } from '../state/observable';
import { keysUnder, userKey } from '../storage/keys';
import { parseJson } from '../storage/parseJson';

const PROFILE_KEY = 'profile';

export type Account = ReturnType<typeof createAccount>;

/** Who is signed in. The profile is undefined until storage has been read, and null for nobody. */
export function createAccount({ server, tokenVault, storage, notifier, files }: Services) {
    const profile = createObservable<Profile | null | undefined>(undefined);
    let token: string | null = null;
    let isDeletionUnanswered = false;

    const api = createApi(async (call) => {
        const sentWith = token;
        try {
            const reply = await request(server, call, sentWith);
            isDeletionUnanswered = false;
            return reply;
        } catch (error) {
            if (sentWith === token && isRefusal(error, 'unauthorized')) {
                await (isDeletionUnanswered ? endAccount() : endSession());
            }
            if (isRefusal(error, 'plan_required')) await refresh().catch(() => {});
            throw error;
        }
    });

    /** Needs no network. A token outlives an iOS reinstall, and a profile comes along in a backup. */
    async function restore() {
        const [savedToken, text] = await Promise.all([
            tokenVault.read(),
            storage.getItem(PROFILE_KEY),
        ]).catch(() => [null, null]);
        const saved = profileSchema.safeParse(parseJson(text)).data;
        token = saved ? savedToken : null;
        profile.set(saved && token ? saved : null);
    }

    async function signIn(newToken: string) {
        const signedIn = await createApi((call) => request(server, call, newToken)).profile();
        // In this order, one account's token is never stored beside another's profile.
        await storage.removeItem(PROFILE_KEY);
        await tokenVault.write(newToken);
        await storage.setItem(PROFILE_KEY, JSON.stringify(signedIn));
        token = newToken;
        profile.set(signedIn);
    }

    async function adopt(latest: Profile) {
        if (latest.userId !== profile.get()?.userId) return;
        profile.set(latest);
        // The server has it, and the next refresh stores it again.
        await storage.setItem(PROFILE_KEY, JSON.stringify(latest)).catch(() => {});
    }

    async function refresh() {
        const before = profile.get();
        const latest = await api.profile();
        const wasOvertaken = profile.get() !== before;
        if (!wasOvertaken) await adopt(latest);
    }

    /** The account's writing stays on the phone, for when it signs in again. */
    async function endSession() {
        token = null;
        isDeletionUnanswered = false;
        profile.set(null);
        await Promise.allSettled([
            tokenVault.clear(),
            storage.removeItem(PROFILE_KEY),
            notifier.clear(),
        ]);
    }

    async function endAccount() {
        const userId = profile.get()?.userId;
        await endSession();
        if (userId) await storage.multiRemove(await keysUnder(storage, userKey(userId, '')));
        await files.discardShared();
    }

    async function signOut() {
        // Offline, the server's session is left to expire.
        api.signOut().catch(() => {});
        await endSession();
    }

    /** The session is proved good first, so that if the reply is lost, a 401 confirms the deletion. */
    async function remove() {
        await api.profile();
        isDeletionUnanswered = true;
        await api.deleteAccount();
        await endAccount();
    }

    return {
        get: profile.get,
        subscribe: profile.subscribe,
        api,
        restore,
        signIn,
        refresh,
        save: (update: ProfileUpdate) => api.saveProfile(update).then(adopt),
        redeem: (receipt: string) => api.redeem(receipt).then(adopt),
        signOut,
        remove,
    };
}
