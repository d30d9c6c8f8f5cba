import { createTransport } from 'nodemailer';
import type { Mailer } from './services/dependencies';

/** Nodemailer would wait minutes, long after the app has given up. */
const TIMEOUT_MS = 8000;

export function smtpMailer(url: string, from: string): Mailer {
    const transport = createTransport({
        url,
        dnsTimeout: TIMEOUT_MS,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
    });

    return {
        async send({ to, subject, text }) {
            // Given as a string, the address would be parsed as a list of names and addresses.
            await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
        },
    };
}
