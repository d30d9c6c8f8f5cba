import type { FastifyRequest } from 'fastify';

/** Drizzle wraps a database error in one whose message lists the query's parameters. */
export function rootCause(error: unknown): NodeJS.ErrnoException {
    if (typeof error !== 'object' || error === null) return new Error(String(error));
    return 'cause' in error && error.cause ? rootCause(error.cause) : (error as Error);
}

/** A log line holds no header, body, query string or client address. */
export const logSerializers = {
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url }),
    err(error: unknown) {
        const { name, code, message, stack = '' } = rootCause(error);
        return { type: name, code, message, stack };
    },
};
