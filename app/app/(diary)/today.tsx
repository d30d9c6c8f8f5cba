import { useFocusEffect } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useClock } from '@/contexts/ClockContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenDay } from '@/hooks/useOpenDay';

/**
 * The widget's link. It closes itself and only then opens today's sheet, because an editor
 * underneath may refuse to close, which would leave this empty screen on top.
 */
export default function TodayLink() {
    const { today } = useClock();
    const openDay = useOpenDay();
    const openToday = useEffectEvent(() => openDay(today));

    useFocusEffect(useGoBack());
    useEffect(() => () => openToday(), []);

    return null;
}
