import { z } from 'zod';

/** Only `unauthorized` is a 401, because a 401 signs the app out. */
export const STATUS_BY_ERROR = {
    invalid_request: 400,
    wrong_code: 400,
    code_expired: 400,
    invalid_receipt: 400,
    own_email: 400,
    unauthorized: 401,
    plan_required: 403,
    purchases_unavailable: 403,
    not_found: 404,
    birth_data_required: 409,
    duplicate_invite: 409,
    friend_changed: 409,
    receipt_taken: 409,
    too_large: 413,
    self_harm: 422,
    violence: 422,
    medical_request: 422,
    bereavement: 422,
    topic_required: 422,
    time_unclear: 422,
    time_past: 422,
    time_too_far: 422,
    mail_failed: 424,
    too_many_attempts: 429,
    too_many_requests: 429,
    ask_limit: 429,
    invite_limit: 429,
    server_error: 500,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR;

/** The body of every refusal. An app must still read one whose code is newer than it is. */
export const errorSchema = z.object({ code: z.string(), message: z.string() });
