import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

const TARGET = 'ExpoWidgetsTarget';
const MANIFEST = 'PrivacyInfo.xcprivacy';

/**
 * The App Store wants a privacy manifest in each executable. React Native writes one for the app
 * alone, and expo-widgets none, though its extension holds React Native and reads the App Group.
 */
const withWidgetPrivacyManifest: ConfigPlugin = (config) =>
    withXcodeProject(config, async (mod) => {
        await copyFile(
            join(__dirname, 'Widget.xcprivacy'),
            join(mod.modRequest.platformProjectRoot, TARGET, MANIFEST),
        );

        const project = mod.modResults;
        const targetUuid = project.findTargetKey(TARGET);
        if (project.buildPhase('Resources', targetUuid)) return mod;

        project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
        IOSConfig.XcodeUtils.addResourceFileToGroup({
            project,
            targetUuid,
            filepath: MANIFEST,
            groupName: TARGET,
            isBuildFile: true,
        });
        return mod;
    });

export default withWidgetPrivacyManifest;
