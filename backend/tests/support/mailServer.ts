import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const REJECTED_ADDRESS = 'nobody@example.com';

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;

/** A real SMTP server on loopback. `inbox` holds each address's newest message, raw. */
export async function startMailServer() {
    const inbox = new Map<string, string>();
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onRcptTo({ address }, _session, done) {
            done(address === REJECTED_ADDRESS ? new Error('No such mailbox') : null);
        },
        async onData(stream, { envelope }, done) {
            inbox.set(envelope.rcptTo[0].address, await text(stream));
            done();
        },
    });
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');

    return {
        url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
        inbox,
        close: () => new Promise<void>((resolve) => smtp.close(() => resolve())),
    };
}
