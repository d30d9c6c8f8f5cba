import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { NoticeBanner } from '@/components/feedback/NoticeBanner';
import { SessionNotReadScreen } from '@/components/feedback/SessionNotReadScreen';
import { AuthProvider, useAuthStore } from '@/contexts/AuthContext';
import { ClockProvider } from '@/contexts/ClockContext';
import { MoonProvider } from '@/contexts/MoonContext';
import { NoticeProvider } from '@/contexts/NoticeContext';
import { ReminderPermissionProvider } from '@/contexts/ReminderPermissionContext';
import { useObservable } from '@/hooks/useObservable';
import { useWidget } from '@/hooks/useWidget';
import '@/i18n';
import { colors } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/components/feedback/CrashScreen';

const NAVIGATION_THEME = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: colors.ground },
};

export default function RootLayout() {
    return (
        <ThemeProvider value={NAVIGATION_THEME}>
            <StatusBar style="light" />
            <KeyboardProvider>
                <ClockProvider>
                    <MoonProvider>
                        <NoticeProvider>
                            <AuthProvider>
                                <ReminderPermissionProvider>
                                    <RootStack />
                                </ReminderPermissionProvider>
                            </AuthProvider>
                            <NoticeBanner />
                        </NoticeProvider>
                    </MoonProvider>
                </ClockProvider>
            </KeyboardProvider>
        </ThemeProvider>
    );
}

function RootStack() {
    const { status } = useObservable(useAuthStore());
    const isSignedIn = status === 'signedIn';

    useEffect(() => {
        if (status !== 'loading') hideSplash();
    }, [status]);
    useWidget();

    if (status === 'loading') return null;
    if (status === 'failed') return <SessionNotReadScreen />;
    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(diary)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="sign-in" />
            </Stack.Protected>
        </Stack>
    );
}
