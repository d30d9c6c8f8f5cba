import { askAnswerSchema, askRequestSchema } from '@phaseleaf/contract';
import type { Controller } from './controller';

export const askController: Controller = async (server, { asks }) => {
    server.post('/ask', {
        schema: { body: askRequestSchema, response: { 200: askAnswerSchema } },
        handler: ({ caller, body }) => asks.answer(caller.account, body),
    });
};
