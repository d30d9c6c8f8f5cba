import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The installed browser for Playwright to drive, so that it need not download its own. */
export function chromiumPath(): string {
    const setting = process.env.CHROMIUM_PATH;
    if (setting) {
        if (!existsSync(setting)) {
            throw new Error(
                `CHROMIUM_PATH is ${setting}, which does not exist. ` +
                    'Set it to the executable of Chromium or Chrome.',
            );
        }
        return setting;
    }

    const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
    const candidates = COMMANDS.flatMap((command) =>
        folders.map((folder) => join(folder, command)),
    );
    const found = candidates.find((candidate) => existsSync(candidate));
    if (!found) {
        throw new Error(
            `None of ${COMMANDS.join(', ')} is on PATH. ` +
                'Install Chromium, or set CHROMIUM_PATH to the executable of Chromium or Chrome.',
        );
    }
    return found;
}
