import { z } from 'zod';
import { emailField } from './email';

/** For this long, a declined inviter's new invites are not shown. */
export const DECLINE_DAYS = 30;

export const inviteRequestSchema = z.object({ email: emailField });

export const friendParamsSchema = z.object({ id: z.uuid() });

/** `pending`: you invited them. `request`: they invited you. */
const statusSchema = z.enum(['pending', 'request', 'joined']);

/** The status that the user saw, so that withdrawing or declining cannot end a friendship. */
export const removeFriendQuerySchema = z.object({ status: statusSchema.optional() });

const score = z.int().min(0).max(100);

const matchSchema = z.object({
    score,
    subScores: z.object({ emotion: score, communication: score, attraction: score }),
    text: z.string(),
});

export type Match = z.infer<typeof matchSchema>;

const friendSchema = z.object({
    id: z.uuid(),
    /** The other person's. */
    email: z.string(),
    status: statusSchema,
    /**
     * Only with `pending`. `earlier`: no mail was sent, since one went for an earlier invite.
     * `none`: the address has had no mail from you.
     */
    inviteMail: z.enum(['sent', 'earlier', 'none']).optional(),
    /** Null until joined. */
    match: matchSchema.nullable(),
});

export type Friend = z.infer<typeof friendSchema>;

export const friendListSchema = z.object({ friends: z.array(friendSchema) });
