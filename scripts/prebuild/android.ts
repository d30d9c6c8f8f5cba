import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { captures, read, SETTINGS } from './projects';

const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const resource = (path: string) => read(`android/app/src/main/res/${path}`);

function extractionRules(section: string): string {
    const pattern = new RegExp(`<${section}(.*)</${section}>`, 'gs');
    return captures(resource('xml/data_extraction_rules.xml'), pattern).join();
}

describe('Android', () => {
    it('has the release id', () => {
        assert.match(read('android/app/build.gradle'), /applicationId 'app\.phaseleaf'/);
    });

    it('has the build number', () => {
        const numbers = captures(read('android/app/build.gradle'), /versionCode (\d+)/g);
        assert.deepEqual(numbers, [SETTINGS.BUILD_NUMBER]);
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
