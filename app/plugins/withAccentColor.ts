import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins';

/** Gives Android's own pickers and dialogs the app's `primaryColor` in place of teal. */
const withAccentColor: ConfigPlugin = (config) =>
    withAndroidStyles(config, (mod) => {
        mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
            add: true,
            parent: AndroidConfig.Styles.getAppThemeGroup(),
            name: 'colorAccent',
            value: '@color/colorPrimary',
        });
        return mod;
    });

export default withAccentColor;
