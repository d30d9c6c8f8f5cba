import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useServices } from '@/contexts/ServicesContext';
import { FIRST_DATE, LAST_DATE } from '@/services/entries/span';

type Props = {
    mode: 'date' | 'time';
    title: string;
    /** What the button shows. */
    text: string;
    value: string;
    lastDate?: string;
    onPick: (value: string) => void;
};

export function PickerButton({ text, lastDate = LAST_DATE, onPick, ...picker }: Props) {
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

    return (
        <>
            <Button
                variant="soft"
                label={text}
                spokenLabel={`${picker.title}, ${text}`}
                onPress={open}
            />
            {isOpen && (
                <Picker
                    {...picker}
                    firstDate={FIRST_DATE}
                    lastDate={lastDate}
                    locale={locale}
                    uses24Hours={uses24Hours}
                    firstWeekday={firstWeekday}
                    onPick={pick}
                    onCancel={() => setOpen(false)}
                />
            )}
        </>
    );
}
