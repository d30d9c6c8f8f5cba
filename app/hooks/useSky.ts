import { retrogradesOn, skyAt, type Aspect, type Retrograde } from '@phaseleaf/astro';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useClock, useNow } from '@/contexts/ClockContext';

/** The first computation takes about a frame, so the tab is drawn before it starts. */
const DRAW_FIRST_MS = 50;

export type Planets = { retrogrades: Retrograde[]; aspects: Aspect[] };

/** Today's retrogrades and this minute's aspects, or null while they are being worked out. */
export function useSky(): Planets | null {
    const { today, zone } = useClock();
    const now = useNow();
    const isFocused = useIsFocused();
    const [planets, setPlanets] = useState<Planets | null>(null);

    useEffect(() => {
        if (!isFocused) return;
        const timer = setTimeout(
            () =>
                setPlanets({
                    retrogrades: retrogradesOn(today, zone),
                    aspects: skyAt(now).aspects,
                }),
            DRAW_FIRST_MS,
        );
        return () => clearTimeout(timer);
    }, [now, today, zone, isFocused]);

    return planets;
}
