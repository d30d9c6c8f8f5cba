import { lunationById } from '@phaseleaf/astro';
import { useLocalSearchParams } from 'expo-router';
import { MissingScreen } from '@/components/feedback/MissingScreen';
import { MoonScreen } from '@/components/moon/MoonScreen';

export default function MoonRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const lunation = lunationById(id);

    if (!lunation) return <MissingScreen />;
    return <MoonScreen key={id} lunation={lunation} />;
}
