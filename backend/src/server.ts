import helmet from '@fastify/helmet';
import type { Operator } from '@phaseleaf/contract';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { sendError, sendNotFound, validateInput } from './controllers/errors';
import { limitFloods } from './controllers/guards';
import { pageController } from './controllers/pageController';
import { routes } from './controllers/routes';
import { logSerializers } from './logging';
import type { Dependencies } from './services/dependencies';
import { createServices } from './services/services';

export type ServerOptions = Omit<Dependencies, 'logError'> & {
    /** Named on the public pages. */
    operator?: Operator;
    /** The proxies whose X-Forwarded-For is believed. None, if left out. */
    trustProxy?: string;
    /** `info` logs every request, and `warn` only failures. Silent, if left out. */
    log?: { level: 'info' | 'warn'; stream: { write(line: string): void } };
    /** Registers plugins that must see every request, also one that is refused. */
    beforeRoutes?: (server: FastifyInstance) => void;
};

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
    const { operator = {}, trustProxy, log, beforeRoutes, ...dependencies } = options;
    const server = fastify({
        trustProxy,
        logger: log ? { ...log, serializers: logSerializers } : false,
        bodyLimit: 32 * 1024,
        requestTimeout: 30_000,
        frameworkErrors: sendError,
    });
    const services = createServices({
        ...dependencies,
        logError: (error, message) => server.log.error({ err: error }, message),
    });
    await services.migrateCounters();

    server.setValidatorCompiler(validateInput);
    server.setSerializerCompiler(serializerCompiler);
    server.setErrorHandler(sendError);
    server.setNotFoundHandler(sendNotFound);
    beforeRoutes?.(server);
    await server.register(helmet);
    await limitFloods(server);
    await server.register(pageController, { operator });
    await server.register(routes, services);
    return server;
}
