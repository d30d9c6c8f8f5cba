import { Stack } from 'expo-router';
import { AccountProvider } from '@/contexts/AccountContext';
import { useAuthStore } from '@/contexts/AuthContext';
import { DiaryProvider } from '@/contexts/DiaryContext';
import { PadProvider } from '@/contexts/PadContext';
import { ProfileProvider, useProfile } from '@/contexts/ProfileContext';
import { useObservable } from '@/hooks/useObservable';
import { useReminders } from '@/hooks/useReminders';

// A screen that a link opens has Today behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function DiaryLayout() {
    const auth = useObservable(useAuthStore());

    if (auth.status !== 'signedIn') return null;
    const { account } = auth;
    return (
        <AccountProvider key={account.storageId} account={account}>
            <ProfileProvider>
                <DiaryProvider storageId={account.storageId}>
                    <PadProvider>
                        <DiaryStack />
                    </PadProvider>
                </DiaryProvider>
            </ProfileProvider>
        </AccountProvider>
    );
}

function DiaryStack() {
    const hasBirthData = useProfile().birthDate !== null;

    useReminders();

    // The router opens the first screen that is not barred.
    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={hasBirthData}>
                <Stack.Screen name="(tabs)" />
                {/* On iOS a swipe would slide the editor away before asking about its changes. */}
                <Stack.Screen
                    name="entry"
                    options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
                />
                {/* A fade suits a step to the moon before as well as to the one after. */}
                <Stack.Screen name="moon/[id]" options={{ animation: 'fade' }} />
                <Stack.Screen name="place" />
                <Stack.Screen name="journal" />
                <Stack.Screen name="today" options={{ animation: 'none' }} />
                <Stack.Screen name="settings" />
                <Stack.Screen name="calendars" />
                <Stack.Screen name="birth" />
                <Stack.Screen name="test" />
                <Stack.Screen name="result" />
                <Stack.Screen name="paywall" />
                <Stack.Screen name="readings" />
                <Stack.Screen name="match/[id]" />
            </Stack.Protected>
            <Stack.Screen name="welcome" />
            <Stack.Screen name="delete-account" />
        </Stack>
    );
}
