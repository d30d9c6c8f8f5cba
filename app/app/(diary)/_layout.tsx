import { Stack } from 'expo-router';
import { DiaryProvider } from '@/contexts/DiaryContext';
import { ShownDayProvider } from '@/contexts/ShownDayContext';
import { useReminders } from '@/hooks/useReminders';

export const unstable_settings = { anchor: '(tabs)' };

export default function DiaryLayout() {
    return (
        <DiaryProvider userId="local">
            <ShownDayProvider>
                <DiaryStack />
            </ShownDayProvider>
        </DiaryProvider>
    );
}

function DiaryStack() {
    useReminders();

    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen
                name="entry"
                options={{ animation: 'slide_from_bottom', gestureDirection: 'vertical' }}
            />
        </Stack>
    );
}
