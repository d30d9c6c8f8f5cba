import { CODE_MINUTES } from '@phaseleaf/contract';
import type { Dependencies } from './dependencies';
import { readableAddress } from './emailAddress';
import { Refusal } from './refusal';

export type MailService = ReturnType<typeof createMailService>;

export function createMailService({ mailer, appDownloadUrl, logError }: Dependencies) {
    async function send(to: string, subject: string, paragraphs: string[]): Promise<void> {
        try {
            await mailer.send({ to, subject, text: paragraphs.join('\n\n') });
        } catch (error) {
            logError(error, 'A mail was not sent');
            throw new Refusal(
                'mail_failed',
                'We could not send the e-mail. Check the address and try again.',
            );
        }
    }

    return {
        sendCode: (to: string, code: string) =>
            send(to, 'Your Phaseleaf code', [
                `Your Phaseleaf code is ${code}.`,
                `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`,
            ]),

        sendInvite: (to: string, inviter: string) =>
            send(to, 'A friend invited you to Phaseleaf', [
                `${readableAddress(inviter)} invited you to Phaseleaf, a tear-off moon calendar, to see how your birth charts match.`,
                'To answer, sign in to the Phaseleaf app with this address. You would both see the match, and neither would see the other’s birth details.',
                ...(appDownloadUrl ? [`You can get the app here:\n${appDownloadUrl}`] : []),
                'If you would rather not, there is nothing to do. We will send no reminder.',
            ]),
    };
}
