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
import { repeatOf } from '@/services/series/scope';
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
    const series = useObservable(diary.series);
    const [initial, setInitial] = useState<Draft>();

    // Once open, the form stays, whatever then happens to the stored entry.
    if (initial) return <EntryForm initial={initial} />;

    // An entry that has been read opens even if others could not be.
    const entry = entries.byId(id);
    const needed = entry ? [drafts, series] : [drafts, series, entries];
    const status = needed.map((records) => records.status).find((each) => each !== 'ready');
    if (status) {
        return (
            <Screen header={<StackBar leave="close" />}>
                <NotLoaded status={status} />
            </Screen>
        );
    }

    const found = drafts.byId(id) ?? (entry && draftOf(entry, zone, repeatOf(entry, series)));
    if (!found) return <MissingScreen text={t('editor.gone')} />;
    setInitial(found);
    return null;
}
