import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const DEPENDENCY = `
dependencies {
    implementation("androidx.work:work-runtime-ktx:2.8.1")
}
`;

/**
 * expo-widgets brings work-runtime-ktx 2.7.1 and react-native-android-widget brings work-runtime
 * 2.8.1. They hold the same classes, which fails the Android build until their versions match.
 */
const withAlignedWorkManager: ConfigPlugin = (config) =>
    withAppBuildGradle(config, (mod) => {
        if (!mod.modResults.contents.includes(DEPENDENCY)) mod.modResults.contents += DEPENDENCY;
        return mod;
    });

export default withAlignedWorkManager;
