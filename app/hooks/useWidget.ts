import { useEffect } from 'react';
import { useClock } from '@/contexts/ClockContext';
import { useMoon } from '@/contexts/MoonContext';
import { useServices } from '@/contexts/ServicesContext';

const AFTER_FIRST_SHEET_MS = 1000;

/** Gives the home-screen widget its days again whenever the date, zone or locale changes. */
export function useWidget() {
    const { widget, logError } = useServices();
    const region = useClock();
    const moon = useMoon();

    useEffect(() => {
        // After a failure the widget keeps its earlier days, and the next start tries again.
        const refresh = () =>
            widget
                .refresh({ now: new Date(), region, moon })
                .catch((error) => logError(error, 'Could not refresh the widget'));
        const timer = setTimeout(refresh, AFTER_FIRST_SHEET_MS);
        return () => clearTimeout(timer);
    }, [widget, logError, region, moon]);
}
