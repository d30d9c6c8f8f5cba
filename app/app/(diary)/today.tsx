import { useFocusEffect } from 'expo-router';
import { usePad } from '@/contexts/PadContext';
import { useOpenDay } from '@/hooks/useOpenDay';

/** The widget's link. It opens today's sheet, wherever the app was left. */
export default function TodayLink() {
    const pad = usePad();
    const openDay = useOpenDay();

    useFocusEffect(() => openDay(pad.today()));

    return null;
}
