import { friendListSchema, friendParamsSchema, inviteRequestSchema } from '@phaseleaf/contract';
import type { Controller } from './controller';
import { limitClient } from './guards';

export const friendController: Controller = async (server, { clientLimits, friends, invites }) => {
    server.get('/friends', {
        schema: { response: { 200: friendListSchema } },
        handler: async ({ caller }) => ({ friends: await friends.list(caller.account) }),
    });

    server.post('/friends/invite', {
        schema: { body: inviteRequestSchema },
        preHandler: limitClient(clientLimits, 'invite'),
        async handler({ caller, body }, reply) {
            await invites.send(caller.account, body.email);
            return reply.code(204).send();
        },
    });

    server.post('/friends/:id/accept', {
        schema: { params: friendParamsSchema },
        async handler({ caller, params }, reply) {
            await friends.accept(caller.account, params.id);
            return reply.code(204).send();
        },
    });

    server.delete('/friends/:id', {
        schema: { params: friendParamsSchema },
        async handler({ caller, params }, reply) {
            await friends.remove(caller.account, params.id);
            return reply.code(204).send();
        },
    });
};
