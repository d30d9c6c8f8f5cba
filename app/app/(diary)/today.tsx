import { useFocusEffect } from 'expo-router';
import { useClock } from '@/contexts/ClockContext';
import { useOpenDay } from '@/hooks/useOpenDay';

/** The widget's link. It opens today's sheet, wherever the app was left. */
export default function TodayLink() {
    const { today } = useClock();
    const openDay = useOpenDay();

    useFocusEffect(() => openDay(today));

    return null;
}
