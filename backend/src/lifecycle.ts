import { HOUR_MS } from '@phaseleaf/astro';
import type { FastifyInstance } from 'fastify';
import { rootCause } from './logging';
import type { Repositories } from './repositories/repositories';

export type Storage = { repositories: Repositories; close(): Promise<void> };

/** Docker kills a process ten seconds after it has asked it to stop. */
const STOP_LIMIT_MS = 9000;

function stopOnSignal(server: FastifyInstance): void {
    let isStopping = false;

    // Closing ends only the connections that are idle. A busy one would be kept alive for a minute.
    server.addHook('onSend', async (_request, reply) => {
        if (isStopping) reply.header('connection', 'close');
    });

    async function stop(): Promise<void> {
        // Ctrl-C arrives twice: from the terminal, and passed on by npm.
        if (isStopping) return;
        isStopping = true;
        setTimeout(() => {
            server.log.warn('Stopped with requests still open');
            process.exit();
        }, STOP_LIMIT_MS).unref();
        await server.close();
    }

    process.on('SIGINT', stop);
    process.on('SIGTERM', stop);
}

/** Listens, and removes expired rows hourly. A stop signal lets the open requests finish. */
export async function serve(
    server: FastifyInstance,
    storage: Storage,
    address: { host: string; port: number },
): Promise<void> {
    const removeExpired = () =>
        storage.repositories
            .removeExpired(new Date())
            .catch((error) => server.log.error({ err: error }, 'Expired rows were not removed'));
    const timer = setInterval(removeExpired, HOUR_MS);

    server.addHook('onClose', async () => {
        clearInterval(timer);
        await storage.close();
    });
    stopOnSignal(server);

    await server.listen(address);
    await removeExpired();
}

export function exitWithError(reason: string, error: unknown): never {
    // A refused connection to a host with two addresses has a code and no message.
    const { message, code } = rootCause(error);
    console.error(`${reason}\n${message || code}`);
    process.exit(1);
}
