import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

// From Android 13, calendar apps get USE_EXACT_ALARM with no prompt. Android 12 has only the other.
const PERMISSIONS = [
    { 'android:name': 'android.permission.USE_EXACT_ALARM' },
    { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/**
 * Without these, expo-notifications silently sets an inexact alarm, and a reminder may come after
 * its appointment has begun.
 */
const withExactAlarms: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        const declared = (mod.modResults.manifest['uses-permission'] ??= []);
        for (const permission of PERMISSIONS) {
            if (!declared.some(({ $ }) => $['android:name'] === permission['android:name'])) {
                declared.push({ $: permission });
            }
        }
        return mod;
    });

export default withExactAlarms;
