import type { CalendarDate } from '@phaseleaf/astro';
import { usePathname } from 'expo-router';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { loadPadStore, type PadStore } from '@/services/pad/padStore';
import { useAccount } from './AccountContext';
import { onBackground, onForeground } from './appState';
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

/** It waits for storage, so that today's sheet does not show before the one that covers it. */
export function PadProvider({ children }: { children: ReactNode }) {
    const services = useServices();
    const { storageId } = useAccount();
    const { entries } = useDiary();
    const { today } = useClock();
    const [isFromLink] = useState(usePathname() !== '/');
    const [pad, setPad] = useState<PadStore>();

    useEffect(() => {
        loadPadStore(services, { storageId, entries, isFromLink }).then(setPad);
    }, [services, storageId, entries, isFromLink]);

    useEffect(() => pad?.move({ type: 'midnight', isWriting: pad.isWriting() }), [pad, today]);
    useEffect(() => onBackground(() => pad?.move({ type: 'leave' })), [pad]);
    useEffect(
        () => onForeground(() => pad?.move({ type: 'return', isWriting: pad.isWriting() })),
        [pad],
    );

    return pad && <PadContext value={pad}>{children}</PadContext>;
}
