import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
    withInfoPlist,
    withPlugins,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

const withIosBackup: ConfigPlugin = (config) =>
    withInfoPlist(config, (mod) => {
        mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
        return mod;
    });

const withAndroidBackup: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$['android:fullBackupContent'] = '@xml/backup_rules';
        application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
        return mod;
    });

const withAndroidRuleFiles: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const { projectRoot } = mod.modRequest;
            const resources = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
            await cp(join(__dirname, 'backup-rules'), resources, { recursive: true });
            return mod;
        },
    ]);

/**
 * Lets the phone's own backup carry AsyncStorage (on Android, the RKStorage database).
 *
 * The Android rules leave out what would arrive broken: SecureStore's values, whose keys stay in
 * the old phone, and the list of scheduled notifications, whose alarms do. expo-secure-store's
 * plugin needs `configureAndroidBackup: false`, because its own rules drop the database.
 */
const withBackup: ConfigPlugin = (config) =>
    withPlugins(config, [withIosBackup, withAndroidBackup, withAndroidRuleFiles]);

export default withBackup;
