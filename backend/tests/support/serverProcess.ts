import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

const SETTINGS = {
    MAIL_FROM: 'Phaseleaf <hello@phaseleaf.test>',
    AUTH_SECRET: 'a secret that is long enough for the server',
    HOST: '127.0.0.1',
    PORT: '0',
};

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the shipped entry point as `npm start` does. Rejects with its error output if it exits. */
export async function startServerProcess(settings: Record<string, string>) {
    const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
        cwd: join(__dirname, '../..'),
        env: { NODE_ENV: 'production', ...SETTINGS, ...settings },
    });
    const exit = once(child, 'exit');

    const url = await new Promise<string>((resolve, reject) => {
        text(child.stderr).then((errors) => reject(new Error(errors)));
        child.stdout.on('data', (log) => {
            const address = String(log).match(/listening at (http:[^"]+)/)?.[1];
            if (address) resolve(address);
        });
    });

    /** Gives the exit code. */
    async function stop(): Promise<number | null> {
        child.kill('SIGTERM');
        const [code] = await exit;
        return code;
    }

    return { url, pid: child.pid, stop };
}
