import { lunationById } from '@phaseleaf/astro';
import { useLocalSearchParams } from 'expo-router';
import { MissingScreen } from '@/components/feedback/MissingScreen';
import { MoonScreen } from '@/components/moon/MoonScreen';
import { dateSchema } from '@/services/entries/span';

export default function MoonRoute() {
    const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
    const lunation = lunationById(id);

    if (!lunation) return <MissingScreen />;
    return <MoonScreen key={id} lunation={lunation} seenFrom={dateSchema.safeParse(from).data} />;
}
