import type { ConfigContext, ExpoConfig } from 'expo/config';
import { join, relative } from 'node:path';
import { version } from './package.json';
import palette from './theme/palette.json';

const RELEASE = { name: 'Phaseleaf', slug: 'phaseleaf', id: 'app.phaseleaf' };
const DEVELOPMENT = { name: 'Phaseleaf Dev', slug: 'phaseleaf-dev', id: 'app.phaseleaf.dev' };

const CALENDAR_REASON =
    'Phaseleaf puts your appointments in your calendar and shows your other events on each ' +
    'day’s sheet. Your events are never sent to us.';

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
    const { name, slug, id } = process.env.APP_VARIANT === 'development' ? DEVELOPMENT : RELEASE;

    // Expo reads paths from the project that it builds, which is not always this folder.
    const file = (path: string) => `./${relative(projectRoot, join(__dirname, path))}`;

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
            config: { usesNonExemptEncryption: false },
        },
        android: {
            package: id,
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
            ['expo-calendar', { calendarPermission: CALENDAR_REASON, remindersPermission: false }],
            ['expo-localization', { supportsRTL: false }],
            ['expo-notifications', { icon: file('assets/notification.png'), color: palette.gold }],
            [
                'expo-splash-screen',
                {
                    image: file('assets/splash.png'),
                    imageWidth: 192,
                    backgroundColor: palette.ground,
                },
            ],
            ['expo-status-bar', { style: 'light' }],
            file('plugins/withAccentColor.ts'),
            file('plugins/withBackup.ts'),
            file('plugins/withExactAlarms.ts'),
            // Room for the largest import, 50 MB, many times over.
            [file('plugins/withStorageLimit.ts'), { megabytes: 512 }],
        ],
        experiments: { typedRoutes: true, reactCompiler: true },
    };
}
