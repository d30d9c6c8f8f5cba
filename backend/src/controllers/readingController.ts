import { readingParamsSchema, readingQuerySchema, readingSchema } from '@phaseleaf/contract';
import type { Controller } from './controller';

export const readingController: Controller = async (server, { readings }) => {
    server.get('/readings/:kind', {
        schema: {
            params: readingParamsSchema,
            querystring: readingQuerySchema,
            response: { 200: readingSchema },
        },
        handler: ({ caller, params, query }) =>
            readings.get(caller.account, params.kind, query.zone),
    });
};
