import type { Call } from '../api/request';

/** What the user loses when a change under each path is turned away. The first match counts. */
const UNSAVED_BY_PATH = [
    { path: '/profile', unsaved: 'birthData' },
    { path: '/account', unsaved: 'deletion' },
    { path: '/purchases', unsaved: 'purchase' },
    { path: '/ask', unsaved: 'question' },
    { path: '/friends/invite', unsaved: 'invite' },
    { path: '/friends', unsaved: 'friends' },
] as const;

/** Why the user is at sign-in without having asked to be. */
export type SignOutReason = {
    cause: 'sessionEnded' | 'deleted';
    unsaved?: (typeof UNSAVED_BY_PATH)[number]['unsaved'];
};

export function sessionEndedDuring(call: Call): SignOutReason {
    const change = UNSAVED_BY_PATH.find(({ path }) => call.path.startsWith(path));
    return { cause: 'sessionEnded', unsaved: call.method === 'GET' ? undefined : change?.unsaved };
}
