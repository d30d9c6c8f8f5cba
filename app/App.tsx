import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services/services';
import { fontFiles } from '@/theme/fontFiles';

// The root layout hides the splash screen once it has something to show.
preventAutoHideAsync();

const routes = require.context('./app');

type Props = { services: Services };

export function App({ services }: Props) {
    const [fontsLoaded, fontError] = useFonts(fontFiles);

    useEffect(() => {
        if (fontError) services.logError(fontError, 'The fonts could not be loaded');
    }, [fontError, services]);

    if (!fontsLoaded && !fontError) return null;
    return (
        <ServicesContext value={services}>
            <ExpoRoot context={routes} />
        </ServicesContext>
    );
}
