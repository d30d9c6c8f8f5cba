import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

const ROOT = join(__dirname, '../..');
const GENERATED = ['ios', 'android', '.expo'];

export const PROJECTS = [
    { folder: 'app', name: 'Phaseleaf', id: 'app.phaseleaf' },
    { folder: 'dev/phone', name: 'PhaseleafDev', id: 'app.phaseleaf.dev' },
];

/** What docs/release.md has the owner set. dev/phone's config picks its own variant. */
export const SETTINGS = { APP_VARIANT: 'release', APPLE_TEAM_ID: 'ABCDE12345', BUILD_NUMBER: '42' };

// Prebuild rewrites package.json and replaces the native folders, so it runs on a copy.
export const workspace = mkdtempSync(join(tmpdir(), 'phaseleaf-prebuild-'));

export function generateProjects(): void {
    symlinkSync(join(ROOT, 'node_modules'), join(workspace, 'node_modules'), 'junction');
    for (const { folder } of PROJECTS) {
        const [source, copy] = [join(ROOT, folder), join(workspace, folder)];
        cpSync(source, copy, {
            recursive: true,
            filter: (path) => !GENERATED.includes(relative(source, path)),
        });
        execSync('npx expo prebuild --no-install', {
            cwd: copy,
            env: { ...process.env, ...SETTINGS },
        });
    }
}

export function removeProjects(): void {
    rmSync(workspace, { recursive: true });
}

export function read(path: string, folder = 'app'): string {
    return readFileSync(join(workspace, folder, path), 'utf8');
}

/** What the pattern's group captures at each match, sorted. */
export function captures(text: string, pattern: RegExp): string[] {
    return [...text.matchAll(pattern)].map(([, group]) => group).sort();
}
