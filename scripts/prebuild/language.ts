import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { PROJECTS, read } from './projects';

for (const { folder, name, id } of PROJECTS) {
    describe(`${folder} on a phone in another language`, () => {
        const iosFile = (path: string) => read(`ios/${name}/${path}`, folder);
        const androidFile = (path: string) => read(`android/app/src/main/${path}`, folder);
        const activity = () => androidFile(`java/${id.replaceAll('.', '/')}/MainActivity.kt`);

        it('runs left to right on iOS', () => {
            assert.match(iosFile('Info.plist'), /ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
        });

        it('runs left to right on Android, from the first launch', () => {
            assert.match(androidFile('AndroidManifest.xml'), /android:supportsRtl="false"/);
        });

        it('has Gregorian wheels on iOS', () => {
            assert.match(iosFile('AppDelegate.swift'), /UIDatePicker.*calendar = .*\.gregorian/);
        });

        it('has an English activity on Android', () => {
            assert.match(activity(), /createConfigurationContext\(english\)/);
        });

        it('formats with an English locale on Android', () => {
            assert.match(activity(), /Locale\.setDefault\(englishLocale\(\)\)/);
        });
    });
}
