import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useClock } from '@/contexts/ClockContext';
import { useServices } from '@/contexts/ServicesContext';
import { FIRST_DATE, LAST_DATE } from '@/services/entries/span';

export type PickerOptions = {
    mode: 'date' | 'time';
    title: string;
    value: string;
    lastDate?: string;
    onPick: (value: string) => void;
};

/** The phone's date or time picker. Put `picker` beside whatever calls `open`. */
export function usePicker({ lastDate = LAST_DATE, onPick, ...options }: PickerOptions) {
    const { Picker } = useServices();
    const { locale, uses24Hours, firstWeekday } = useClock();
    const [isOpen, setOpen] = useState(false);

    function open() {
        Keyboard.dismiss();
        setOpen(true);
    }

    function pick(value: string) {
        setOpen(false);
        onPick(value);
    }

    const picker = isOpen && (
        <Picker
            {...options}
            firstDate={FIRST_DATE}
            lastDate={lastDate}
            locale={locale}
            uses24Hours={uses24Hours}
            firstWeekday={firstWeekday}
            onPick={pick}
            onCancel={() => setOpen(false)}
        />
    );

    return { open, picker };
}
