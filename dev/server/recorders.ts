import type { Mail, Mailer, Push, PushMessage } from '@phaseleaf/backend/src/services/dependencies';
import { asciiAddress } from '@phaseleaf/backend/src/services/emailAddress';

export type Print = (line: string) => void;

export function codeIn(text: string): string | undefined {
    return text.match(/code is (\d{6})/)?.[1];
}

export function recordMails(print?: Print) {
    const mails: Mail[] = [];
    const lastCodes = new Map<string, string>();

    const mailer: Mailer = {
        async send(mail) {
            const code = codeIn(mail.text);
            mails.push(mail);
            if (code) lastCodes.set(mail.to, code);
            print?.(code ? `Code for ${mail.to}: ${code}` : `Mail to ${mail.to}: ${mail.subject}`);
        },
    };

    function lastCode(email: string): string {
        const code = lastCodes.get(asciiAddress(email));
        if (!code) throw new Error(`No code has been mailed to ${email}.`);
        return code;
    }

    return { mailer, mails, lastCode };
}

export function recordPushes(print?: Print) {
    const pushes: PushMessage[] = [];

    const push: Push = {
        async send(message) {
            pushes.push(message);
            print?.(`Push to ${message.token}: ${message.title}. ${message.body}`);
        },
    };

    return { push, pushes };
}
