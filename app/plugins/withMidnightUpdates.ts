import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
} from 'expo/config-plugins';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

type Options = { widgetName: string };

const SETTINGS_CHANGES = [
    'android.intent.action.TIME_SET',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.intent.action.LOCALE_CHANGED',
];

const withSettingsChanges: ConfigPlugin<Options> = (config, { widgetName }) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        const receiver = application.receiver?.find(
            ({ $ }) => $['android:name'] === `.widget.${widgetName}`,
        );
        const actions = receiver?.['intent-filter']?.[0]?.action;
        if (!actions) throw new Error(`The manifest has no receiver for the widget ${widgetName}`);

        for (const name of SETTINGS_CHANGES) {
            if (!actions.some(({ $ }) => $['android:name'] === name)) {
                actions.push({ $: { 'android:name': name } });
            }
        }
        return mod;
    });

const withProvider: ConfigPlugin<Options> = (config, { widgetName }) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const javaPackage = `${mod.android?.package}.widget`;
            const sources = join(mod.modRequest.platformProjectRoot, 'app/src/main/java');
            const template = await readFile(
                join(__dirname, 'WidgetProvider.java.template'),
                'utf8',
            );
            await writeFile(
                join(sources, ...javaPackage.split('.'), `${widgetName}.java`),
                template.replace('{{package}}', javaPackage).replace('{{name}}', widgetName),
            );
            return mod;
        },
    ]);

/**
 * Redraws the Android widget at midnight, and when the clock, zone or language changes. Android's
 * own updates come at a fixed interval, which would leave yesterday's sheet up until the next.
 */
const withMidnightUpdates: ConfigPlugin<Options> = (config, options) =>
    withProvider(withSettingsChanges(config, options), options);

export default withMidnightUpdates;
