import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../services/refusal';
import type { Services } from '../services/services';
import type { Caller } from '../services/sessionService';

declare module 'fastify' {
    interface FastifyRequest {
        /** Set on the routes behind `requireSession`. */
        caller: Caller;
    }
}

/** Counted in this instance's memory, so that a flood is turned away before it costs a query. */
export async function limitFloods(server: FastifyInstance): Promise<void> {
    await server.register(rateLimit, {
        global: false,
        max: 1200,
        timeWindow: '1 minute',
        errorResponseBuilder: () =>
            new Refusal('too_many_requests', 'That was a lot at once. Try again in a minute.'),
    });
    // The plugin's own hook would run after the session look-up.
    server.addHook('onRequest', server.rateLimit());
}

export function requireSession(scope: FastifyInstance, sessions: Services['sessions']): void {
    scope.decorateRequest('caller');
    scope.addHook('onRequest', async (request) => {
        const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
        request.caller = await sessions.authenticate(token ?? '');
    });
}

/** `normalizeIP` makes one client of an IPv6 /64, since one machine can use all of it. */
export function clientOf(request: FastifyRequest): string {
    return normalizeIP(request.ip);
}
