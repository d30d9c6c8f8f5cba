import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { captures, PROJECTS, read, SETTINGS } from './projects';

// Expo runs expo-dev-client's plugin on every project of the workspace, linked or not.
const DEV_LAUNCHER_REASON =
    /<key>NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/;

const infoPlist = () => read('ios/Phaseleaf/Info.plist');
const xcodeProject = () => read('ios/Phaseleaf.xcodeproj/project.pbxproj');

describe('iOS', () => {
    it('has the release id', () => {
        assert.match(xcodeProject(), /PRODUCT_BUNDLE_IDENTIFIER = "?app\.phaseleaf"?;/);
    });

    it('gives the app and the widget the build number', () => {
        const both = infoPlist() + read('ios/ExpoWidgetsTarget/Info.plist');
        assert.deepEqual(captures(both, /<key>CFBundleVersion<\/key>\s*<string>(\w+)/g), [
            SETTINGS.BUILD_NUMBER,
            SETTINGS.BUILD_NUMBER,
        ]);
    });

    it('signs both targets with the team, for debug and release', () => {
        assert.deepEqual(
            captures(xcodeProject(), /DEVELOPMENT_TEAM = "?(\w+)/g),
            Array(4).fill(SETTINGS.APPLE_TEAM_ID),
        );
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

for (const { folder, name } of PROJECTS) {
    const file = (path: string) => read(`ios/${name}/${path}`, folder);

    describe(`the launch of ${folder} on iOS`, () => {
        it('goes through Expo’s scene delegate', () => {
            const pattern = /<key>UISceneDelegateClassName<\/key>\s*<string>(\w+)/g;
            assert.deepEqual(captures(file('Info.plist'), pattern), ['EXExpoAppSceneDelegate']);
        });

        it('hands React Native to the scene', () => {
            assert.match(
                file('AppDelegate.swift'),
                /AppDelegate: .*ExpoReactNativeFactoryProvider/,
            );
        });

        it('does not start React Native a second time', () => {
            assert.doesNotMatch(file('AppDelegate.swift'), /startReactNative/);
        });
    });
}
