import { useLocalSearchParams } from 'expo-router';
import { EditEntryScreen, NewEntryScreen } from '@/components/entries/EntryScreen';
import { dateSchema } from '@/services/entries/span';

export default function EntryRoute() {
    const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();

    if (id) return <EditEntryScreen key={id} id={id} />;
    return <NewEntryScreen date={dateSchema.safeParse(date).data} />;
}
