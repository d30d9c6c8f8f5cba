import type { CalendarDate } from '@phaseleaf/astro';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { loadPadStore, type PadStore } from '@/services/pad/padStore';
import { useAccount } from './AccountContext';
import { useClock } from './ClockContext';
import { useDiary } from './DiaryContext';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

const PadContext = createContext<PadStore | null>(null);

export const usePad = () => useRequired(PadContext);

export function useShownDate(): CalendarDate {
    const pad = usePad();
    return useSyncExternalStore(pad.subscribe, () => pad.get().shownDate);
}

/** Returns a function that puts a day's sheet on top, without opening the Today tab. */
export function useShowDay() {
    const pad = usePad();
    return (date: CalendarDate) => pad.move({ type: 'jump', date });
}

export function ShownDayProvider({ children }: { children: ReactNode }) {
    const services = useServices();
    const userId = useAccount().storageId;
    const { entries } = useDiary();
    const { today } = useClock();
    const [pad, setPad] = useState<PadStore>();

    useEffect(() => {
        loadPadStore(services, { userId, entries }).then(setPad);
    }, [services, userId, entries]);

    useEffect(() => pad?.move({ type: 'midnight' }), [pad, today]);

    return pad && <PadContext value={pad}>{children}</PadContext>;
}
