import { useLocalSearchParams } from 'expo-router';
import { EditEntryScreen, NewEntryScreen } from '@/components/entries/EntryScreen';
import { dateSchema } from '@/services/entries/span';

type Params = { id?: string; date?: string; title?: string };

export default function EntryRoute() {
    const { id, date, title } = useLocalSearchParams<Params>();

    if (id) return <EditEntryScreen key={id} id={id} />;
    return <NewEntryScreen date={dateSchema.safeParse(date).data} title={title} />;
}
