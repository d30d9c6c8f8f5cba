import {
    birthChangeSchema,
    profileSchema,
    profileUpdateSchema,
    purchaseRequestSchema,
} from '@phaseleaf/contract';
import type { Controller } from './controller';

const response = { 200: profileSchema };

export const accountController: Controller = async (server, { plans, profiles }) => {
    server.get('/profile', {
        schema: { response },
        handler: ({ caller }) => profiles.get(caller.account),
    });

    server.put('/profile', {
        schema: { body: profileUpdateSchema, response },
        handler: ({ caller, body }) => profiles.save(caller.account, body),
    });

    server.patch('/profile', {
        schema: { body: birthChangeSchema, response },
        handler: ({ caller, body }) => profiles.changeBirth(caller.account, body),
    });

    server.post('/purchases', {
        schema: { body: purchaseRequestSchema, response },
        async handler({ caller, body }) {
            await plans.redeem(caller.account, body.receipt);
            return profiles.get(caller.account);
        },
    });

    server.delete('/account', async ({ caller }, reply) => {
        await profiles.deleteAccount(caller.account);
        return reply.code(204).send();
    });
};
