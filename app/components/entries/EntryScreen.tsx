import type { CalendarDate } from '@phaseleaf/astro';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingScreen } from '@/components/feedback/MissingScreen';
import { NotLoaded } from '@/components/feedback/NotLoaded';
import { StackBar } from '@/components/navigation/StackBar';
import { Screen } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useObservable } from '@/hooks/useObservable';
import { blankDraft, draftOf, type Draft } from '@/services/entries/draft';
import { EntryForm } from './EntryForm';

export function NewEntryScreen({ date, title = '' }: { date?: CalendarDate; title?: string }) {
    const { zone, today } = useClock();
    const [draft] = useState(() => ({
        ...blankDraft(randomUUID(), date ?? today, zone, new Date()),
        title,
    }));
    return <EntryForm initial={draft} />;
}

/** Opens an entry's unsaved draft if there is one, and otherwise the entry. */
export function EditEntryScreen({ id }: { id: string }) {
    const { t } = useTranslation();
    const { zone } = useClock();
    const diary = useDiary();
    const entries = useObservable(diary.entries);
    const drafts = useObservable(diary.drafts);
    const [initial, setInitial] = useState<Draft>();

    // Once open, the form stays, whatever then happens to the stored entry.
    if (initial) return <EntryForm initial={initial} />;

    const status = entries.status === 'ready' ? drafts.status : entries.status;
    if (status !== 'ready') {
        return (
            <Screen header={<StackBar leave="close" />}>
                <NotLoaded status={status} />
            </Screen>
        );
    }

    const entry = entries.byId(id);
    const found = drafts.byId(id) ?? (entry && draftOf(entry, zone));
    if (!found) return <MissingScreen text={t('editor.gone')} />;
    setInitial(found);
    return null;
}
