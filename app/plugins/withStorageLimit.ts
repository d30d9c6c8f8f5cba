import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Raises the size at which AsyncStorage refuses writes on Android, which is 6 MB by default. */
const withStorageLimit: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
    withGradleProperties(config, (mod) => {
        mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            'AsyncStorage_db_size_in_MB',
            String(megabytes),
        );
        return mod;
    });

export default withStorageLimit;
