import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createDiary, type Diary } from '@/services/diary/diary';
import { onForeground } from './appState';
import { useClock } from './ClockContext';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

const DiaryContext = createContext<Diary | null>(null);

export const useDiary = () => useRequired(DiaryContext);

type Props = { storageId: string; children: ReactNode };

/** For another user it must be mounted anew. */
export function DiaryProvider({ storageId, children }: Props) {
    const services = useServices();
    const { zone } = useClock();
    const [diary] = useState(() => createDiary(services, storageId));

    useEffect(() => {
        diary.refresh();
        return onForeground(diary.refresh);
    }, [diary, zone]);

    return <DiaryContext value={diary}>{children}</DiaryContext>;
}
