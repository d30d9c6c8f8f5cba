import { createApi } from '@/services/api/api';
import { request } from '@/services/api/request';

let openRequests = 0;

export const isServerBusy = () => openRequests > 0;

/** The connection between a test phone and a dev server that is not listening. */
export function createNetwork({ server, lastCode }) {
    async function reach(url, { method, headers, body }) {
        openRequests += 1;
        const reply = await server.inject({ url, method, headers, body });
        openRequests -= 1;
        return { ok: reply.statusCode < 300, text: async () => reply.body };
    }

    const fetch = jest.fn(reach);
    const apiWith = (token) => createApi((call) => request({ url: '', fetch: reach }, call, token));

    async function tokenFor(email: string) {
        await apiWith(null).sendCode(email);
        return (await apiWith(null).verifyCode(email, lastCode(email))).token;
    }

    return {
        fetch,
        tokenFor,
        apiWith,
        /** Someone signed in on another phone. */
        elsewhereAs: async (email: string) => apiWith(await tokenFor(email)),
        goOffline: () => fetch.mockRejectedValue(new TypeError('Network request failed')),
        goOnline: () => fetch.mockImplementation(reach),
        /** The server does the work, and the phone never hears of it. */
        loseRepliesTo: (method: string) =>
            fetch.mockImplementation(async (url, init) => {
                const reply = await reach(url, init);
                if (init.method === method) throw new TypeError('Connection lost');
                return reply;
            }),
        loseRequests: (method: string) =>
            fetch.mockImplementation(async (url, init) => {
                if (init.method === method) throw new TypeError('Connection lost');
                return reach(url, init);
            }),
        /** Holds the next such request up on its way, until the function that this returns is called. */
        delayNext(method: string) {
            let deliver;
            const delay = new Promise((resolve) => (deliver = resolve));
            fetch.mockImplementation(async (url, init) => {
                if (init.method === method) {
                    fetch.mockImplementation(reach);
                    await delay;
                }
                return reach(url, init);
            });
            return deliver;
        },
        stall: () =>
            fetch.mockImplementation(
                (_url, { signal }) =>
                    new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
            ),
    };
}
