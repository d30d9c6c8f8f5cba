import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { startMailServer, type MailServer } from '../support/mailServer';
import { ANA } from '../support/samples';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { setUpDatabase } from '../support/testDatabase';

const GAVE_UP = 'Stopped with requests still open';

const database = setUpDatabase();
let mail: MailServer;
let server: ServerProcess;

beforeAll(async () => {
    mail = await startMailServer();
});

afterAll(() => mail.close());

beforeEach(async () => {
    server = await startServerProcess({ DATABASE_URL: database.url, SMTP_URL: mail.url });
});

afterEach(() => server.stop());

const isListening = () =>
    fetch(`${server.url}/health`).then(
        () => true,
        () => false,
    );

/** A request on a kept-alive connection, whose body the server is waiting for. */
async function openRequest() {
    const open = request(`${server.url}/auth/code`, {
        method: 'POST',
        agent: new Agent({ keepAlive: true }),
        headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(open, 'continue');
    return open;
}

async function stopDuringRequest(meanwhile = () => {}) {
    const open = await openRequest();
    const stopped = server.stop();
    while (await isListening()) await sleep(20);
    meanwhile();
    open.end(JSON.stringify({ email: ANA }));
    const [reply] = await once(open, 'response');
    await stopped;
    return reply.statusCode;
}

describe('SIGTERM to npm start', () => {
    it('ends with exit code 0', async () => {
        expect(await server.stop()).toBe(0);
    });

    it('leaves no server behind', async () => {
        await server.stop();
        expect(await isListening()).toBe(false);
    });

    it('lets an open request finish', async () => {
        expect(await stopDuringRequest()).toBe(204);
    });

    it('lets it finish when a second signal follows', async () => {
        expect(await stopDuringRequest(() => process.kill(server.pid, 'SIGTERM'))).toBe(204);
    });

    it('does not wait for that request’s connection to time out', async () => {
        await stopDuringRequest();
        expect(server.log()).not.toContain(GAVE_UP);
    });

    it('gives up on a request that never ends', async () => {
        const cutOff = once(await openRequest(), 'error');
        await Promise.all([server.stop(), cutOff]);
        expect(server.log()).toContain(GAVE_UP);
    });
});
