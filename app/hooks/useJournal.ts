import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { buildJournal, type JournalItem } from '@/services/journal/journal';
import { useObservable } from './useObservable';

/** It is undefined until it has been built, and catches up when its screen is back on top. */
export function useJournal() {
    const { zone } = useClock();
    const diary = useDiary();
    const entries = useObservable(diary.entries);
    const reflections = useObservable(diary.reflections);
    const isFocused = useIsFocused();
    const [journal, setJournal] = useState<JournalItem[]>();
    const statuses = [entries.status, reflections.status];
    const isLoading = statuses.includes('loading');

    useEffect(() => {
        if (!isFocused || isLoading) return;
        let isLatest = true;
        buildJournal([...entries.all(), ...reflections.all()], zone).then((built) => {
            if (isLatest) setJournal(built);
        });
        return () => {
            isLatest = false;
        };
    }, [entries, reflections, zone, isFocused, isLoading]);

    return { journal, isIncomplete: statuses.includes('failed') };
}
