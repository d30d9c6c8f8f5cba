import { createApi } from '../api/api';
import { logUnexpected, request, type Call } from '../api/request';
import type { Services } from '../services';
import { createObservable } from '../state/observable';
import { createErasableStorage } from '../storage/erasableStorage';
import { userKey } from '../storage/keys';
import { createAccount, type Account } from './account';
import { createCodeRequest } from './codeRequest';
import { createDeletions } from './deletions';
import { createSessionStore, type StoredSession } from './sessionStore';
import { sessionEndedDuring, type SignOutReason } from './signOutReason';
import { createUnsentReceipts } from './unsentReceipts';

type AuthState =
    | { status: 'loading' }
    /** Storage would not say who is signed in, which is no reason to sign them out. */
    | { status: 'failed' }
    | { status: 'signedOut'; reason?: SignOutReason }
    | { status: 'signedIn'; account: Account };

export type Auth = ReturnType<typeof createAuth>;

/** Who is signed in on this phone. */
export function createAuth(services: Services) {
    const { server, notifier, files, logError } = services;
    const state = createObservable<AuthState>({ status: 'loading' });
    const apiWith = (token: string | null) => createApi((call) => request(server, call, token));
    const guestApi = apiWith(null);
    const storage = createErasableStorage(services.storage);
    const sessionStore = createSessionStore(services);
    const codeRequest = createCodeRequest(services, guestApi.sendCode);
    const unsentReceipts = createUnsentReceipts(services);
    const deletions = createDeletions(services, { accountExists: guestApi.accountExists, erase });

    function currentAccount() {
        const current = state.get();
        return current.status === 'signedIn' ? current.account : null;
    }

    function open(session: StoredSession) {
        const account = createAccount(services, session, (call) => onUnauthorized(account, call));
        account.profile.subscribe(() => {
            if (account !== currentAccount()) return;
            sessionStore
                .updateProfile(account.profile.get())
                .catch((error) => logError(error, 'The profile could not be stored'));
        });
        state.set({ status: 'signedIn', account });
    }

    /** Needs no network. */
    async function restore() {
        try {
            const session = await sessionStore.read();
            if (!session) state.set({ status: 'signedOut' });
            else if (!currentAccount()) open(session);
        } catch (error) {
            logError(error, 'The session could not be read');
            state.set({ status: 'failed' });
        }
    }

    async function signIn(token: string) {
        // Settled later, a deletion would erase what the address writes under its new account.
        await deletions.settle();
        open(await sessionStore.write(token, await apiWith(token).profile()));
        await codeRequest.forget();
    }

    /** The account's writing stays on the phone, for when its address signs in again. */
    async function endSession(reason?: SignOutReason) {
        state.set({ status: 'signedOut', reason });
        await Promise.all([sessionStore.clear(), notifier.clear()]).catch((error) =>
            logError(error, 'A session could not be cleared'),
        );
    }

    function signOut() {
        // Offline, the server's session is left to expire.
        currentAccount()?.api.signOut().catch(logUnexpected(logError, 'A sign-out failed'));
        return endSession();
    }

    function onUnauthorized(account: Account, call: Call) {
        const reason = sessionEndedDuring(call);
        const current = state.get();
        if (account === currentAccount()) {
            endSession(reason).then(settleDeletions);
        } else if (current.status === 'signedOut' && current.reason?.cause === 'sessionEnded') {
            // A read that was on its way beside this change was turned away first.
            if (reason.unsaved) state.set({ ...current, reason });
        }
    }

    async function erase(storageId: string) {
        const account = currentAccount();
        if (!account || account.storageId === storageId) await endSession({ cause: 'deleted' });
        await storage.erase(userKey(storageId, ''));
        await unsentReceipts.update((all) => all.filter(({ buyer }) => buyer !== storageId));
        await sessionStore.forgetAddress(storageId);
        await files
            .discardShared()
            .catch((error) => logError(error, 'An export could not be erased'));
    }

    function settleDeletions() {
        return deletions
            .settle()
            .catch(logUnexpected(logError, 'A deletion could not be finished'));
    }

    /** For each start and return to the foreground. */
    async function catchUp() {
        const { status } = state.get();
        if (status === 'loading' || status === 'failed') await restore();
        if (state.get().status !== 'failed') await settleDeletions();
    }

    return {
        get: state.get,
        subscribe: state.subscribe,
        codeRequest,
        verifyCode: guestApi.verifyCode,
        /** An account's stores write through this, so that its deletion is final. */
        storage,
        unsentReceipts,
        catchUp,
        signIn,
        signOut,
        deleteAccount: deletions.start,
    };
}
