import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createDiary, type Diary } from '@/services/diary';
import { onForeground } from './appState';
import { useClock } from './ClockContext';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

const DiaryContext = createContext<Diary | null>(null);

export const useDiary = () => useRequired(DiaryContext);

type Props = { userId: string; children: ReactNode };

/** Give it `userId` as its key too, so that nothing of one account outlives it. */
export function DiaryProvider({ userId, children }: Props) {
    const services = useServices();
    const { zone } = useClock();
    const [diary] = useState(() => createDiary(services, userId));

    useEffect(() => {
        diary.refresh();
        return onForeground(diary.refresh);
    }, [diary, zone]);

    return <DiaryContext value={diary}>{children}</DiaryContext>;
}
