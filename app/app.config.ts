import type { ConfigContext, ExpoConfig } from 'expo/config';
import { join, relative } from 'node:path';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { version } from './package.json';
import palette from './theme/palette.json';
import widget from './widget/identity.json';

const RELEASE = { name: 'Phaseleaf', slug: 'phaseleaf', id: 'app.phaseleaf' };
const DEVELOPMENT = { name: 'Phaseleaf Dev', slug: 'phaseleaf-dev', id: 'app.phaseleaf.dev' };

const CALENDAR_REASON =
    'Phaseleaf puts your appointments in your calendar and shows your other events on each ' +
    'day’s sheet. Your events are never sent to us.';

const MICROPHONE_REASON = 'Phaseleaf uses the microphone only while you speak a question in Ask.';

const SPEECH_REASON =
    'Phaseleaf turns a question that you speak in Ask into text. Your phone may send the audio ' +
    'to Apple to do this.';

// What our server holds, in Apple's terms. docs/release.md says which is which.
const COLLECTED_DATA = [
    'EmailAddress',
    'UserID',
    'DeviceID',
    'Contacts',
    'PurchaseHistory',
    'OtherUserContent',
    'OtherDataTypes',
];

const PRIVACY_MANIFEST = {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
    // `pod install` adds the libraries' own reasons, but expo-widgets has none for its App Group.
    NSPrivacyAccessedAPITypes: [
        {
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
            NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
    ],
};

const WIDGET_TITLE = 'Today’s sheet';
const WIDGET_DESCRIPTION = 'The date, the moon and a thought for the day.';

const WIDGET_FONTS = [
    '@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf',
    '@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf',
    '@expo-google-fonts/noto-serif/400Regular_Italic/NotoSerif_400Regular_Italic.ttf',
    '@expo-google-fonts/noto-serif/600SemiBold/NotoSerif_600SemiBold.ttf',
];

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
    const { name, slug, id } = process.env.APP_VARIANT === 'development' ? DEVELOPMENT : RELEASE;
    const buildNumber = process.env.BUILD_NUMBER ?? '1';

    // Expo reads paths from the project that it builds, which is not always this folder.
    const fromProject = (path: string) => `./${relative(projectRoot, path)}` as const;
    const file = (path: string) => fromProject(join(__dirname, path));

    const iosWidgets = {
        bundleIdentifier: `${id}.widget`,
        groupIdentifier: `group.${id}`,
        widgets: [
            {
                name: widget.name,
                displayName: WIDGET_TITLE,
                description: WIDGET_DESCRIPTION,
                ios: {
                    supportedFamilies: ['systemSmall', 'systemMedium'],
                    contentMarginsDisabled: true,
                },
            },
        ],
    };
    const androidWidgets: WithAndroidWidgetsParams = {
        fonts: WIDGET_FONTS.map((font) => fromProject(require.resolve(font))),
        widgets: [
            {
                name: widget.name,
                label: WIDGET_TITLE,
                description: WIDGET_DESCRIPTION,
                previewImage: file('assets/widget-preview.png'),
                minWidth: '110dp',
                minHeight: '110dp',
                targetCellWidth: 4,
                targetCellHeight: 2,
                resizeMode: 'horizontal|vertical',
                // Where a battery saver drops the midnight alarm, this turns the page by morning.
                updatePeriodMillis: 6 * 60 * 60 * 1000,
            },
        ],
    };

    return {
        name,
        slug,
        scheme: 'phaseleaf',
        version,
        platforms: ['ios', 'android'],
        orientation: 'portrait',
        userInterfaceStyle: 'dark',
        backgroundColor: palette.ground,
        primaryColor: palette.gold,
        icon: file('assets/icon.png'),
        ios: {
            bundleIdentifier: id,
            buildNumber,
            appleTeamId: process.env.APPLE_TEAM_ID,
            config: { usesNonExemptEncryption: false },
            privacyManifests: PRIVACY_MANIFEST,
        },
        android: {
            package: id,
            versionCode: Number(buildNumber),
            allowBackup: true,
            adaptiveIcon: {
                foregroundImage: file('assets/adaptive-foreground.png'),
                monochromeImage: file('assets/adaptive-monochrome.png'),
                backgroundColor: palette.glow,
            },
            // Expo's template declares these. The share sheet and the file picker need none.
            blockedPermissions: [
                'android.permission.READ_EXTERNAL_STORAGE',
                'android.permission.WRITE_EXTERNAL_STORAGE',
                'android.permission.SYSTEM_ALERT_WINDOW',
            ],
        },
        plugins: [
            'expo-router',
            // iOS 27 stops an app at launch unless it uses scenes.
            ['expo-build-properties', { ios: { enableSceneSupport: true } }],
            ['expo-calendar', { calendarPermission: CALENDAR_REASON, remindersPermission: false }],
            ['expo-localization', { supportsRTL: false }],
            ['expo-notifications', { icon: file('assets/notification.png'), color: palette.gold }],
            ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
            [
                'expo-speech-recognition',
                {
                    microphonePermission: MICROPHONE_REASON,
                    speechRecognitionPermission: SPEECH_REASON,
                },
            ],
            [
                'expo-splash-screen',
                {
                    image: file('assets/splash.png'),
                    imageWidth: 192,
                    backgroundColor: palette.ground,
                },
            ],
            ['expo-status-bar', { style: 'light' }],
            // Plugins write last to first, so each of ours stands before the library that it amends.
            file('plugins/withWidgetPrivacyManifest.ts'),
            ['expo-widgets', iosWidgets],
            [file('plugins/withMidnightUpdates.ts'), { widgetName: widget.name }],
            ['react-native-android-widget', androidWidgets],
            file('plugins/withAlignedWorkManager.ts'),
            file('plugins/withAccentColor.ts'),
            file('plugins/withBackup.ts'),
            file('plugins/withEnglishPickers.ts'),
            file('plugins/withExactAlarms.ts'),
            file('plugins/withLeftToRight.ts'),
            // Room for the largest import, 50 MB, many times over.
            [file('plugins/withStorageLimit.ts'), { megabytes: 512 }],
        ],
        experiments: { typedRoutes: true, reactCompiler: true },
    };
}
