import {
    friendListSchema,
    friendParamsSchema,
    inviteRequestSchema,
    removeFriendQuerySchema,
} from '@phaseleaf/contract';
import { asciiAddress } from '../services/emailAddress';
import type { Controller } from './controller';
import { clientOf } from './guards';

export const friendController: Controller = async (server, { friends, invites }) => {
    server.get('/friends', {
        schema: { response: { 200: friendListSchema } },
        handler: async ({ caller }) => ({ friends: await friends.list(caller.account) }),
    });

    server.post('/friends/invite', {
        schema: { body: inviteRequestSchema },
        async handler(request, reply) {
            const invitee = asciiAddress(request.body.email);
            await invites.send(request.caller.account, invitee, clientOf(request));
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
        schema: { params: friendParamsSchema, querystring: removeFriendQuerySchema },
        async handler({ caller, params, query }, reply) {
            await friends.remove(caller.account, params.id, query.status);
            return reply.code(204).send();
        },
    });
};
