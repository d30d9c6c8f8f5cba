import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

const SETTINGS = {
    MAIL_FROM: 'Phaseleaf <hello@phaseleaf.test>',
    AUTH_SECRET: 'a secret that is long enough for the server',
    HOST: '127.0.0.1',
    PORT: '0',
};

const QUIET = ['--silent', '--no-update-notifier'];

const inBackend = (settings: Record<string, string>) => ({
    cwd: join(__dirname, '../..'),
    env: { PATH: process.env.PATH, NODE_ENV: 'production' as const, ...SETTINGS, ...settings },
});

/** Runs one of the backend's npm scripts to its end. Rejects if it fails. */
export function runScript(name: string, args: string[], settings: Record<string, string>) {
    return promisify(execFile)('npm', ['run', name, ...QUIET, '--', ...args], inBackend(settings));
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs `npm start`. Rejects with its error output if it exits. */
export async function startServerProcess(settings: Record<string, string>) {
    const npm = spawn('npm', ['start', ...QUIET], inBackend(settings));
    const exit = once(npm, 'exit');
    let log = '';

    const [, pid, url] = await new Promise<string[]>((resolve, reject) => {
        text(npm.stderr).then((errors) => reject(new Error(errors)));
        npm.stdout.on('data', (lines) => {
            log += lines;
            const listening = String(lines).match(/"pid":(\d+).*listening at (http:[^"]+)/);
            if (listening) resolve(listening);
        });
    });

    /** Signals npm, as a process manager would, and gives its exit code. */
    async function stop(): Promise<number | null> {
        npm.kill('SIGTERM');
        const [code] = await exit;
        return code;
    }

    return { url, pid: Number(pid), log: () => log, stop };
}
