import { pushTokenRequestSchema } from '@phaseleaf/contract';
import type { Controller } from './controller';

export const sessionController: Controller = async (server, { sessions }) => {
    server.post('/auth/sign-out', async ({ caller }, reply) => {
        await sessions.end(caller);
        return reply.code(204).send();
    });

    server.put('/push-token', {
        schema: { body: pushTokenRequestSchema },
        async handler({ caller, body }, reply) {
            await sessions.setPushToken(caller, body.token);
            return reply.code(204).send();
        },
    });
};
