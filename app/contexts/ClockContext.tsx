import { localDate, MINUTE_MS, type CalendarDate } from '@phaseleaf/astro';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createFormats, type Formats } from '@/services/clock/formats';
import type { Region } from '@/services/ports/region';
import { onForeground } from './appState';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

type Clock = Region & { today: CalendarDate; format: Formats };

const ClockContext = createContext<Clock | null>(null);
const NowContext = createContext<Date | null>(null);

/** Changes only with the date or the phone's settings. */
export const useClock = () => useRequired(ClockContext);

/** Changes every minute. */
export const useNow = () => useRequired(NowContext);

function clockIn(region: Region): Clock {
    const today = localDate(new Date(), region.zone);
    return { ...region, today, format: createFormats(region, today) };
}

/** Looks at the phone's date and settings as each minute starts, and on return to the foreground. */
export function ClockProvider({ children }: { children: ReactNode }) {
    const { readRegion } = useServices();
    const [clock, setClock] = useState(() => clockIn(readRegion()));
    const [now, setNow] = useState(() => new Date());

    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined;

        function check() {
            const next = clockIn(readRegion());
            setClock((known) => (JSON.stringify(known) === JSON.stringify(next) ? known : next));
            setNow(new Date());
            clearTimeout(timer);
            timer = setTimeout(check, MINUTE_MS - (Date.now() % MINUTE_MS));
        }

        check();
        const stopListening = onForeground(check);
        return () => {
            clearTimeout(timer);
            stopListening();
        };
    }, [readRegion]);

    return (
        <ClockContext value={clock}>
            <NowContext value={now}>{children}</NowContext>
        </ClockContext>
    );
}
