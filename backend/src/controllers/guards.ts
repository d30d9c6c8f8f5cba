import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { rootCause } from '../logging';
import { Refusal } from '../services/refusal';
import type { Services } from '../services/services';
import type { Caller } from '../services/sessionService';

const FOREIGN_KEY_VIOLATION = '23503';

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
    function authenticate({ headers }: FastifyRequest): Promise<Caller> {
        return sessions.authenticate(headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '');
    }

    scope.decorateRequest('caller');
    scope.addHook('onRequest', async (request) => {
        request.caller = await authenticate(request);
    });
    scope.setErrorHandler(async (error, request) => {
        // A write fails this way if the account or session went during the request. The second
        // look-up then throws the 401. With the caller still there, the fault is ours.
        if (rootCause(error).code === FOREIGN_KEY_VIOLATION) await authenticate(request);
        throw error;
    });
}

/** `normalizeIP` makes one client of an IPv6 /64, since one machine can use all of it. */
export function clientOf(request: FastifyRequest): string {
    return normalizeIP(request.ip);
}
