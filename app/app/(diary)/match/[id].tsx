import { useLocalSearchParams } from 'expo-router';
import { MatchScreen } from '@/components/friends/MatchScreen';

export default function MatchRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <MatchScreen key={id} id={id} />;
}
