import {
    accountParamsSchema,
    accountStatusSchema,
    codeRequestSchema,
    sessionSchema,
    verifyRequestSchema,
} from '@phaseleaf/contract';
import { asciiAddress } from '../services/emailAddress';
import type { Controller } from './controller';
import { clientOf } from './guards';

export const signInController: Controller = async (server, { codes, profiles, sessions }) => {
    server.post('/auth/code', {
        schema: { body: codeRequestSchema },
        async handler(request, reply) {
            await codes.send(asciiAddress(request.body.email), clientOf(request));
            return reply.code(204).send();
        },
    });

    server.post('/auth/verify', {
        schema: { body: verifyRequestSchema, response: { 200: sessionSchema } },
        async handler(request) {
            const email = asciiAddress(request.body.email);
            await codes.redeem(email, request.body.code, clientOf(request));
            return sessions.start(email);
        },
    });

    // A deleted account has no session to ask with. Its id is random, and only its owner is told it.
    server.get('/accounts/:userId', {
        schema: { params: accountParamsSchema, response: { 200: accountStatusSchema } },
        handler: async ({ params }) => ({ exists: await profiles.exists(params.userId) }),
    });
};
