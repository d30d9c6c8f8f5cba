import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createMoonCache, type MoonCache } from '@/services/moon/moonCache';
import { createMoonStore } from '@/services/moon/moonStore';
import { useClock } from './ClockContext';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

/** Lets the first sheet and its entries appear before the cache is filled. */
const FILL_DELAY_MS = 2000;

const MoonContext = createContext<MoonCache | null>(null);

export const useMoon = () => useRequired(MoonContext);

export function MoonProvider({ children }: { children: ReactNode }) {
    const services = useServices();
    const { today } = useClock();
    const [moon] = useState(createMoonCache);
    const [store] = useState(() => createMoonStore(services, moon));
    const [isLoaded, setLoaded] = useState(false);

    useEffect(() => {
        store.load().then(() => setLoaded(true));
    }, [store]);

    useEffect(() => {
        const timer = setTimeout(() => store.fill(today), FILL_DELAY_MS);
        return () => clearTimeout(timer);
    }, [store, today]);

    return isLoaded && <MoonContext value={moon}>{children}</MoonContext>;
}
