import type { CalendarDate } from '@phaseleaf/astro';
import { createContext, useState, type ReactNode } from 'react';
import { useClock } from './ClockContext';
import { useRequired } from './required';

type ShownDay = { shownDate: CalendarDate; show: (date: CalendarDate) => void };

const ShownDayContext = createContext<ShownDay | null>(null);

export const useShownDay = () => useRequired(ShownDayContext);

/** The top sheet of the pad. It follows today until the user turns to another day. */
export function ShownDayProvider({ children }: { children: ReactNode }) {
    const { today } = useClock();
    const [otherDate, setOtherDate] = useState<CalendarDate | null>(null);

    // Also when midnight makes the chosen day today.
    if (otherDate === today) setOtherDate(null);

    return (
        <ShownDayContext value={{ shownDate: otherDate ?? today, show: setOtherDate }}>
            {children}
        </ShownDayContext>
    );
}
