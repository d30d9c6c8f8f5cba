import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { captures, read } from './projects';

const manifestOf = (target: string) => read(`ios/${target}/PrivacyInfo.xcprivacy`);
const reasonsOf = (target: string) => captures(manifestOf(target), /<string>(\w{4}\.\d)</g);

/** The files of a target's Resources phase, which are what Xcode copies into its bundle. */
function resourcesOf(target: string): string {
    const project = read('ios/Phaseleaf.xcodeproj/project.pbxproj');
    const targets = captures(project, /isa = PBXNativeTarget;(.*?)\};/gs);
    const definition = targets.find((each) => each.includes(`name = ${target};`)) ?? '';
    const [phaseId] = captures(definition, /(\w+) \/\* Resources \*\//g);
    return captures(project, new RegExp(`${phaseId} [^\n]* = \\{(.*?)\\};`, 'gs')).join();
}

for (const target of ['Phaseleaf', 'ExpoWidgetsTarget']) {
    describe(`the privacy manifest of ${target}`, () => {
        it('goes into its bundle', () => {
            assert.match(resourcesOf(target), /PrivacyInfo\.xcprivacy/);
        });

        it('declares no tracking', () => {
            assert.match(manifestOf(target), /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
        });

        it('gives the reason for the App Group', () => {
            assert.ok(reasonsOf(target).includes('1C8F.1'));
        });
    });
}

describe('the privacy manifests', () => {
    it('give the widget React Native’s reasons, which `pod install` adds only to the app', () => {
        const script = read(
            'react-native/scripts/cocoapods/privacy_manifest_utils.rb',
            'node_modules',
        );
        const reactNatives = captures(script, /\["(\w{4}\.\d)"\]/g);
        assert.deepEqual(reasonsOf('ExpoWidgetsTarget'), ['1C8F.1', ...reactNatives].sort());
    });

    it('name what the server holds', () => {
        const pattern =
            /<key>NSPrivacyCollectedDataType<\/key>\s*<string>NSPrivacyCollectedDataType(\w+)/g;
        assert.deepEqual(captures(manifestOf('Phaseleaf'), pattern), [
            'Contacts',
            'DeviceID',
            'EmailAddress',
            'OtherDataTypes',
            'OtherUserContent',
            'PurchaseHistory',
            'UserID',
        ]);
    });
});
