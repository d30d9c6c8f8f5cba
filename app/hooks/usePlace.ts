import { moonRiseAndSet, type CalendarDate, type RiseAndSet } from '@phaseleaf/astro';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { sharesClock } from '@/services/moon/place';
import { useObservable } from './useObservable';

/** The user counts as away from the chosen place while the phone's clock differs from its clock. */
export function usePlace() {
    const { zone, today } = useClock();
    const place = useObservable(useDiary().place) ?? null;

    return { place, isAway: place !== null && !sharesClock(place, zone, today) };
}

/** Null without a place, and while the user is away from it. */
export function useRiseAndSet(date: CalendarDate): RiseAndSet | null {
    const { zone } = useClock();
    const { place, isAway } = usePlace();

    return place && !isAway ? moonRiseAndSet(date, zone, place) : null;
}
