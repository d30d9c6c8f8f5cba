import { HOUR_MS } from '@phaseleaf/astro';
import type { FastifyInstance } from 'fastify';
import { rootCause } from './logging';
import type { Repositories } from './repositories/repositories';

export type Storage = { repositories: Repositories; close(): Promise<void> };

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
    process.once('SIGINT', () => server.close());
    process.once('SIGTERM', () => server.close());

    await server.listen(address);
    await removeExpired();
}

export function failToStart(reason: string, error: unknown): never {
    // A refused connection to a host with two addresses has a code and no message.
    const { message, code } = rootCause(error);
    console.error(`${reason}\n${message || code}`);
    process.exit(1);
}
