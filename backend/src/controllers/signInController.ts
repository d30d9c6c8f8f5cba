import { codeRequestSchema, sessionSchema, verifyRequestSchema } from '@phaseleaf/contract';
import type { Controller } from './controller';
import { limitClient } from './guards';

export const signInController: Controller = async (server, { clientLimits, codes, sessions }) => {
    server.post('/auth/code', {
        schema: { body: codeRequestSchema },
        preHandler: limitClient(clientLimits, 'code'),
        async handler({ body }, reply) {
            await codes.send(body.email);
            return reply.code(204).send();
        },
    });

    server.post('/auth/verify', {
        schema: { body: verifyRequestSchema, response: { 200: sessionSchema } },
        preHandler: limitClient(clientLimits, 'verify'),
        async handler({ body }) {
            await codes.redeem(body.email, body.code);
            return sessions.start(body.email);
        },
    });
};
