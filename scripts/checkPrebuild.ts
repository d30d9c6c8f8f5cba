// Generates the native projects and checks their permissions, backup settings and widgets.
// Usage: npx tsx scripts/checkPrebuild.ts
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { fonts } from '../app/theme';
import widget from '../app/widget/identity.json';

const ROOT = join(__dirname, '..');
const PROJECTS = [
    { folder: 'app', name: 'Phaseleaf', id: 'app.phaseleaf' },
    { folder: 'dev/phone', name: 'PhaseleafDev', id: 'app.phaseleaf.dev' },
];
const GENERATED = ['ios', 'android', '.expo'];

// Expo runs expo-dev-client's plugin on every project of the workspace, linked or not.
const DEV_LAUNCHER_REASON =
    /<key>NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/;

// Prebuild rewrites package.json and replaces the native folders, so it runs on a copy.
const workspace = mkdtempSync(join(tmpdir(), 'phaseleaf-prebuild-'));

const read = (path: string, folder = 'app') => readFileSync(join(workspace, folder, path), 'utf8');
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
    symlinkSync(join(ROOT, 'node_modules'), join(workspace, 'node_modules'), 'junction');
    for (const { folder } of PROJECTS) {
        const [source, copy] = [join(ROOT, folder), join(workspace, folder)];
        cpSync(source, copy, {
            recursive: true,
            filter: (path) => !GENERATED.includes(relative(source, path)),
        });
        // dev/phone's config picks its own variant.
        execSync('npx expo prebuild --no-install', {
            cwd: copy,
            env: { ...process.env, APP_VARIANT: 'release' },
        });
    }
});

after(() => rmSync(workspace, { recursive: true }));

describe('iOS', () => {
    it('has the release id', () => {
        assert.match(xcodeProject(), /PRODUCT_BUNDLE_IDENTIFIER = "?app\.phaseleaf"?;/);
    });

    it('asks for the calendar, the microphone and speech, and nothing else', () => {
        const released = infoPlist().replace(DEV_LAUNCHER_REASON, '');
        assert.deepEqual(captures(released, /<key>(\w+UsageDescription)<\/key>/g), [
            'NSCalendarsFullAccessUsageDescription',
            'NSCalendarsUsageDescription',
            'NSMicrophoneUsageDescription',
            'NSSpeechRecognitionUsageDescription',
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
            'android.permission.RECORD_AUDIO',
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

for (const { folder, name, id } of PROJECTS) {
    describe(`the iOS widget of ${folder}`, () => {
        const file = (path: string) => read(`ios/${path}`, folder);

        it('is an extension under the app’s id', () => {
            const project = file(`${name}.xcodeproj/project.pbxproj`);
            const ids = captures(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g);
            assert.match(project, /com\.apple\.product-type\.app-extension/);
            assert.deepEqual([...new Set(ids)], [id, `${id}.widget`]);
        });

        it('has the name that the app writes its timeline under', () => {
            const source = file(`ExpoWidgetsTarget/${widget.name}.swift`);
            assert.deepEqual(captures(source, /let name: String = "(\w+)"/g), [widget.name]);
        });

        it('shares a group with the app', () => {
            for (const target of [name, 'ExpoWidgetsTarget']) {
                const entitlements = file(`${target}/${target}.entitlements`);
                assert.deepEqual(captures(entitlements, /<string>group\.([\w.]+)</g), [id]);
            }
        });
    });

    describe(`the Android widget of ${folder}`, () => {
        const main = 'android/app/src/main';
        const file = (path: string) => read(`${main}/${path}`, folder);

        it('hears of updates, taps, and changes to the clock, zone and language', () => {
            const receiver = new RegExp(
                `<receiver [^>]*"\\.widget\\.${widget.name}"(.*?)</receiver>`,
                'gs',
            );
            const filters = captures(file('AndroidManifest.xml'), receiver).join();
            assert.deepEqual(captures(filters, /<action android:name="([^"]+)"/g), [
                'android.appwidget.action.APPWIDGET_UPDATE',
                'android.intent.action.LOCALE_CHANGED',
                'android.intent.action.TIMEZONE_CHANGED',
                'android.intent.action.TIME_SET',
                `${id}.WIDGET_CLICK`,
            ]);
        });

        it('has our provider, which sets the midnight alarm', () => {
            const source = file(`java/${id.replaceAll('.', '/')}/widget/${widget.name}.java`);
            assert.deepEqual(captures(source, /^package ([\w.]+);/gm), [`${id}.widget`]);
            assert.deepEqual(captures(source, /^public class (\w+)/gm), [widget.name]);
            assert.match(source, /setExactAndAllowWhileIdle/);
        });

        it('also updates every half hour', () => {
            const settings = file(`res/xml/widgetprovider_${widget.name.toLowerCase()}.xml`);
            assert.match(settings, /android:updatePeriodMillis="1800000"/);
        });

        it('has the fonts that it draws with', () => {
            const used = [fonts.sansBold, fonts.serif, fonts.serifItalic, fonts.serifBold];
            assert.deepEqual(
                readdirSync(join(workspace, folder, main, 'assets/fonts')).sort(),
                used.map((font) => `${font}.ttf`),
            );
        });

        it('aligns the two halves of WorkManager', () => {
            assert.match(read('android/app/build.gradle', folder), /work-runtime-ktx:2\.8\.1/);
        });
    });
}
