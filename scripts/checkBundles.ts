// Exports the shipped Hermes bundles and checks their size and what went into them.
// Usage: npx tsx scripts/checkBundles.ts
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

const APP = join(__dirname, '../app');
const LIMIT_MB = 10;
const BYTES_PER_MB = 1_000_000;

const output = mkdtempSync(join(tmpdir(), 'phaseleaf-bundles-'));

function bundlePath(platform: string): string {
    const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
    return join(output, fileMetadata[platform].bundle);
}

/** Paths from the root of the repository, such as `/app/index.tsx`. */
function sourcesOf(platform: string): string[] {
    return JSON.parse(readFileSync(`${bundlePath(platform)}.map`, 'utf8')).sources;
}

before(() => {
    execSync(`npx expo export -p ios -p android --source-maps --output-dir "${output}"`, {
        cwd: APP,
        env: { ...process.env, APP_VARIANT: 'release' },
    });
});

after(() => rmSync(output, { recursive: true, force: true }));

for (const platform of ['ios', 'android']) {
    describe(`the ${platform} bundle`, () => {
        // If the form of these paths changed, the check for dev/ would pass on anything.
        it('holds the shipped entry point', () => {
            assert.ok(sourcesOf(platform).includes('/app/index.tsx'));
        });

        it('holds nothing from dev/', () => {
            const fromDev = sourcesOf(platform).filter((source) => source.startsWith('/dev/'));
            assert.deepEqual(fromDev, []);
        });

        it(`is under ${LIMIT_MB} MB`, (test) => {
            const megabytes = statSync(bundlePath(platform)).size / BYTES_PER_MB;
            const size = `The ${platform} bundle is ${megabytes.toFixed(2)} MB.`;
            test.diagnostic(size);
            assert.ok(megabytes < LIMIT_MB, size);
        });
    });
}
