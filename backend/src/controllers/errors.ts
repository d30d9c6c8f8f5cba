import { STATUS_BY_ERROR } from '@phaseleaf/contract';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type { ZodType } from 'zod';
import { Refusal } from '../services/refusal';

const UNREADABLE = 'We could not make sense of that request.';

/** Refuses with the contract's own message where it has one. Zod's are not fit to show. */
export const validateInput: FastifySchemaCompiler<ZodType> =
    ({ schema }) =>
    (input) => {
        const { data, error } = schema.safeParse(input, { error: () => UNREADABLE });
        if (!error) return { value: data };
        return { error: new Refusal('invalid_request', error.issues[0].message) };
    };

function refusalFor(error: FastifyError | Refusal): Refusal {
    if (error instanceof Refusal) return error;
    const { statusCode = 500 } = error;
    if (statusCode === 413) return new Refusal('too_large', 'That is too much to send at once.');
    if (statusCode < 500) return new Refusal('invalid_request', UNREADABLE);
    return new Refusal('server_error', 'Something went wrong on our side. Try again in a moment.');
}

export function sendError(
    error: FastifyError | Refusal,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const { code, message } = refusalFor(error);
    if (code === 'server_error') request.log.error({ err: error }, 'A request failed');
    reply.code(STATUS_BY_ERROR[code]).send({ code, message });
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply): void {
    sendError(new Refusal('not_found', 'There is nothing at that address.'), request, reply);
}
