import {
    accountStatusSchema,
    askAnswerSchema,
    friendListSchema,
    profileSchema,
    readingSchema,
    sessionSchema,
    type AskRequest,
    type Friend,
    type BirthChange,
    type ProfileUpdate,
    type ReadingKind,
} from '@phaseleaf/contract';
import type { Call } from './request';

export function createApi(send: (call: Call) => Promise<unknown>) {
    const call = (method: Call['method'], path: string, body?: object) =>
        send({ method, path, body });

    return {
        sendCode: (email: string) => call('POST', '/auth/code', { email }),
        verifyCode: (email: string, code: string) =>
            call('POST', '/auth/verify', { email, code }).then(sessionSchema.parse),
        signOut: () => call('POST', '/auth/sign-out'),
        profile: () => call('GET', '/profile').then(profileSchema.parse),
        saveProfile: (update: ProfileUpdate) =>
            call('PUT', '/profile', update).then(profileSchema.parse),
        changeBirth: (change: BirthChange) =>
            call('PATCH', '/profile', change).then(profileSchema.parse),
        deleteAccount: () => call('DELETE', '/account'),
        accountExists: async (userId: string) =>
            accountStatusSchema.parse(await call('GET', `/accounts/${userId}`)).exists,
        redeem: (receipt: string) =>
            call('POST', '/purchases', { receipt }).then(profileSchema.parse),
        savePushToken: (token: string) => call('PUT', '/push-token', { token }),
        ask: (question: AskRequest) => call('POST', '/ask', question).then(askAnswerSchema.parse),
        reading: (kind: ReadingKind, zone: string) =>
            call('GET', `/readings/${kind}?zone=${encodeURIComponent(zone)}`).then(
                readingSchema.parse,
            ),
        friends: async () => friendListSchema.parse(await call('GET', '/friends')).friends,
        invite: (email: string) => call('POST', '/friends/invite', { email }),
        acceptFriend: (id: string) => call('POST', `/friends/${id}/accept`),
        removeFriend: ({ id, status }: Friend) => call('DELETE', `/friends/${id}?status=${status}`),
    };
}
