// Generates the shipped app's native projects and checks their permissions and backup settings.
// Usage: npx tsx scripts/checkPrebuild.ts
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { after, before, describe, it } from 'node:test';

const ROOT = join(__dirname, '..');
const APP = join(ROOT, 'app');
const GENERATED = ['ios', 'android', '.expo'];

// Expo runs expo-dev-client's plugin on every project of the workspace, linked or not.
const DEV_LAUNCHER_REASON =
    /<key>NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/;

// Prebuild rewrites package.json and replaces the native folders, so it runs on a copy.
const workspace = mkdtempSync(join(tmpdir(), 'phaseleaf-prebuild-'));
const copy = join(workspace, 'app');

const read = (path: string) => readFileSync(join(copy, path), 'utf8');
const infoPlist = () => read('ios/Phaseleaf/Info.plist');
const xcodeProject = () => read('ios/Phaseleaf.xcodeproj/project.pbxproj');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const resource = (path: string) => read(`android/app/src/main/res/${path}`);

/** What the pattern's group captures at each match, sorted. */
function captures(text: string, pattern: RegExp): string[] {
    return [...text.matchAll(pattern)].map(([, group]) => group).sort();
}

function extractionRules(section: string): string {
    const pattern = new RegExp(`<${section}(.*)</${section}>`, 'gs');
    return captures(resource('xml/data_extraction_rules.xml'), pattern).join();
}

before(() => {
    cpSync(APP, copy, {
        recursive: true,
        filter: (path) => !GENERATED.includes(relative(APP, path)),
    });
    symlinkSync(join(ROOT, 'node_modules'), join(workspace, 'node_modules'), 'junction');
    execSync('npx expo prebuild --no-install', {
        cwd: copy,
        env: { ...process.env, APP_VARIANT: 'release' },
    });
});

after(() => rmSync(workspace, { recursive: true }));

describe('iOS', () => {
    it('has the release id', () => {
        assert.match(xcodeProject(), /PRODUCT_BUNDLE_IDENTIFIER = "?app\.phaseleaf"?;/);
    });

    it('asks for the calendar and nothing else', () => {
        const released = infoPlist().replace(DEV_LAUNCHER_REASON, '');
        assert.deepEqual(captures(released, /<key>(\w+UsageDescription)<\/key>/g), [
            'NSCalendarsFullAccessUsageDescription',
            'NSCalendarsUsageDescription',
        ]);
    });

    it('drops the local network permission from a release build', () => {
        assert.match(xcodeProject(), /Strip Local Network Keys for Release/);
    });

    it('gives each reason in our own words', () => {
        assert.doesNotMatch(infoPlist(), /Allow \$\(PRODUCT_NAME\)/);
    });

    it('backs up AsyncStorage', () => {
        assert.match(infoPlist(), /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
    });
});

describe('Android', () => {
    it('has the release id', () => {
        assert.match(read('android/app/build.gradle'), /applicationId 'app\.phaseleaf'/);
    });

    // Gradle merges in the libraries' own permissions, such as POST_NOTIFICATIONS, at build time.
    it('declares only the permissions that the app uses', () => {
        const kept = manifest().replace(/<uses-permission [^>]*tools:node="remove"[^>]*>/g, '');
        assert.deepEqual(captures(kept, /<uses-permission android:name="([^"]+)"/g), [
            'android.permission.INTERNET',
            'android.permission.READ_CALENDAR',
            'android.permission.SCHEDULE_EXACT_ALARM',
            'android.permission.USE_EXACT_ALARM',
            'android.permission.VIBRATE',
            'android.permission.WRITE_CALENDAR',
        ]);
    });

    it('keeps the older alarm permission to Android 12', () => {
        assert.match(manifest(), /SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"/);
    });

    it('raises the storage limit', () => {
        assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
    });

    it('backs up by our rules', () => {
        assert.match(manifest(), /android:allowBackup="true"/);
        assert.match(manifest(), /android:fullBackupContent="@xml\/backup_rules"/);
        assert.match(manifest(), /android:dataExtractionRules="@xml\/data_extraction_rules"/);
    });
});

describe('backup on Android 12 and later', () => {
    it('goes to the cloud only when encrypted', () => {
        assert.match(extractionRules('cloud-backup'), /disableIfNoEncryptionCapabilities="true"/);
    });

    for (const section of ['cloud-backup', 'device-transfer']) {
        it(`carries AsyncStorage in a ${section}`, () => {
            assert.match(extractionRules(section), /<include domain="database" path="RKStorage"/);
        });

        it(`leaves SecureStore out of a ${section}`, () => {
            assert.match(
                extractionRules(section),
                /<exclude domain="sharedpref" path="SecureStore\.xml"/,
            );
        });
    }
});

describe('backup on Android 9 to 11', () => {
    const rules = () => resource('xml-v28/backup_rules.xml');

    it('carries AsyncStorage when encrypted or from phone to phone', () => {
        const pattern = /<include domain="database" path="RKStorage" requireFlags="(\w+)"/g;
        assert.deepEqual(captures(rules(), pattern), [
            'clientSideEncryption',
            'deviceToDeviceTransfer',
        ]);
    });

    it('carries nothing without a condition', () => {
        assert.doesNotMatch(rules(), /<include (?![^>]*requireFlags)/);
    });

    it('leaves SecureStore out', () => {
        assert.match(rules(), /<exclude domain="sharedpref" path="SecureStore\.xml"/);
    });
});

describe('backup on Android 7 and 8, which cannot encrypt it', () => {
    it('leaves every kind of file out', () => {
        const pattern = /<exclude domain="(\w+)" path="\."/g;
        const excluded = captures(resource('xml/backup_rules.xml'), pattern);
        assert.deepEqual(excluded, ['database', 'external', 'file', 'root', 'sharedpref']);
    });
});
