import { localDate, MINUTE_MS, type CalendarDate } from '@phaseleaf/astro';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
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

/** Looks at the phone's date and settings as each minute starts, and on return to the foreground. */
export function ClockProvider({ children }: { children: ReactNode }) {
    const { readRegion } = useServices();
    const [{ zone, locale, uses24Hours, firstWeekday }, setRegion] = useState(readRegion);
    const [now, setNow] = useState(() => new Date());
    const today = localDate(now, zone);

    const clock = useMemo(() => {
        const region = { zone, locale, uses24Hours, firstWeekday };
        return { ...region, today, format: createFormats(region, today) };
    }, [zone, locale, uses24Hours, firstWeekday, today]);

    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined;

        function check() {
            setRegion(readRegion());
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
