import type { BirthChange, Profile, ProfileUpdate } from '@phaseleaf/contract';
import { createApi } from '../api/api';
import { isRefusal, logUnexpected, request, type Call } from '../api/request';
import type { Services } from '../services';
import { createObservable } from '../state/observable';
import { createQueue } from '../state/queue';
import type { StoredSession } from './sessionStore';

export type Account = ReturnType<typeof createAccount>;

/** One signed-in account. It keeps its token, so a late request is never sent as the next user. */
export function createAccount(
    { server, logError }: Pick<Services, 'server' | 'logError'>,
    session: StoredSession,
    onUnauthorized: (call: Call) => void,
) {
    const profile = createObservable(session.profile);
    const enqueue = createQueue();
    // Replies can overtake each other, so each is numbered by how recent its profile is.
    let lastNumber = 0;
    let shownNumber = 0;

    const api = createApi(async (call) => {
        try {
            return await request(server, call, session.token);
        } catch (error) {
            if (isRefusal(error, 'unauthorized')) onUnauthorized(call);
            if (isRefusal(error, 'plan_required')) {
                await refresh().catch(logUnexpected(logError, 'The plan could not be refreshed'));
            }
            throw error;
        }
    });

    function show(latest: Profile, number: number) {
        if (number < shownNumber) return;
        shownNumber = number;
        profile.set(latest);
    }

    /** Numbered when it is sent, since the server may have read the profile at once. */
    async function refresh(): Promise<Profile> {
        const number = ++lastNumber;
        show(await api.profile(), number);
        return profile.get();
    }

    /** Changes go one at a time. A reply outranks every refresh that was sent before it came. */
    function change(send: () => Promise<Profile>) {
        return enqueue(() => send().then((changed) => show(changed, ++lastNumber)));
    }

    return {
        storageId: session.storageId,
        profile: { get: profile.get, subscribe: profile.subscribe },
        api,
        refresh,
        saveFirstBirth: (update: ProfileUpdate) => change(() => api.saveProfile(update)),
        changeBirth: (birth: BirthChange) => change(() => api.changeBirth(birth)),
        redeem: (receipt: string) => change(() => api.redeem(receipt)),
    };
}
