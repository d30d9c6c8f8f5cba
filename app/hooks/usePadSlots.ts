import { daysBetween, type CalendarDate } from '@phaseleaf/astro';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useClock } from '@/contexts/ClockContext';
import { useShowDay, useShownDate } from '@/contexts/ShownDayContext';
import { needsNewSlots, slotsAround } from '@/services/pad/padDates';

/**
 * The dates that the pager holds. On iOS its children cannot change safely, so after a jump, or at
 * rest near the last slot, `pagerKey` changes and a new pager is mounted around the shown day.
 */
export function usePadSlots() {
    const { today } = useClock();
    const shownDate = useShownDate();
    const show = useShowDay();
    const [pagerKey, setPagerKey] = useState(0);
    const [slots, setSlots] = useState(() => slotsAround(shownDate, today));
    const [lastDate, setLastDate] = useState(shownDate);
    const isFocused = useIsFocused();

    function recentre() {
        setSlots(slotsAround(shownDate, today));
        setPagerKey(pagerKey + 1);
    }

    if (shownDate !== lastDate) {
        setLastDate(shownDate);
        // A covered pager can turn one page too far on iOS, so there even one day is a jump.
        const isOneTurn = isFocused && Math.abs(daysBetween(lastDate, shownDate)) === 1;
        if (!isOneTurn || !slots.includes(shownDate)) recentre();
    }

    function onSwipe(date: CalendarDate) {
        setLastDate(date);
        show(date);
    }

    function onRest() {
        if (needsNewSlots(slots, shownDate, today)) recentre();
    }

    return { pagerKey, slots, shownDate, onSwipe, onRest };
}
