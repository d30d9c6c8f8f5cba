import { skyAt, type Sky } from '@phaseleaf/astro';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useNow } from '@/contexts/ClockContext';

/** The first computation takes about a frame, so the tab is drawn before it starts. */
const DRAW_FIRST_MS = 50;

/** The sky of this minute, or null while it is being worked out. */
export function useSky(): Sky | null {
    const now = useNow();
    const isFocused = useIsFocused();
    const [sky, setSky] = useState<Sky | null>(null);

    useEffect(() => {
        if (!isFocused) return;
        const timer = setTimeout(() => setSky(skyAt(now)), DRAW_FIRST_MS);
        return () => clearTimeout(timer);
    }, [now, isFocused]);

    return sky;
}
