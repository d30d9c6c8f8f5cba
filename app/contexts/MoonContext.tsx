import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createMoonCache, type MoonCache } from '@/services/moon/moonCache';
import { useClock } from './ClockContext';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

/** Lets the first sheet and its entries appear before the cache is filled. */
const FILL_DELAY_MS = 2000;

const MoonContext = createContext<MoonCache | null>(null);

export const useMoon = () => useRequired(MoonContext);

export function MoonProvider({ children }: { children: ReactNode }) {
    const { storage } = useServices();
    const { today } = useClock();
    const [moon] = useState(() => createMoonCache(storage));
    const [isLoaded, setLoaded] = useState(false);

    useEffect(() => {
        moon.load().then(() => setLoaded(true));
    }, [moon]);

    useEffect(() => {
        const timer = setTimeout(() => moon.fill(today), FILL_DELAY_MS);
        return () => clearTimeout(timer);
    }, [moon, today]);

    return isLoaded && <MoonContext value={moon}>{children}</MoonContext>;
}
