import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * Keeps Android from mirroring the app on an Arabic or Hebrew phone. expo-localization's
 * `supportsRTL` acts only once its module exists, which is after the first screen is laid out.
 */
const withLeftToRight: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$['android:supportsRtl'] = 'false';
        return mod;
    });

export default withLeftToRight;
