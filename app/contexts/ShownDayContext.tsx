import type { CalendarDate } from '@phaseleaf/astro';
import { createContext, useState, type ReactNode } from 'react';
import { useClock } from './ClockContext';
import { useRequired } from './required';

// Two contexts, so that a swipe does not redraw the screens that only link to a day.
const ShownDateContext = createContext<CalendarDate | null>(null);
const ShowDayContext = createContext<((date: CalendarDate) => void) | null>(null);

export const useShownDate = () => useRequired(ShownDateContext);

export const useShowDay = () => useRequired(ShowDayContext);

/** The top sheet of the pad. It follows today until the user turns to another day. */
export function ShownDayProvider({ children }: { children: ReactNode }) {
    const { today } = useClock();
    const [otherDate, setOtherDate] = useState<CalendarDate | null>(null);

    // Also when midnight makes the chosen day today.
    if (otherDate === today) setOtherDate(null);

    return (
        <ShowDayContext value={setOtherDate}>
            <ShownDateContext value={otherDate ?? today}>{children}</ShownDateContext>
        </ShowDayContext>
    );
}
