import { Button } from '@/components/ui';
import { usePicker, type PickerOptions } from './usePicker';

/** `text` is what the button shows. */
type Props = PickerOptions & { text: string };

export function PickerButton({ text, ...options }: Props) {
    const { open, picker } = usePicker(options);

    return (
        <>
            <Button
                variant="soft"
                label={text}
                spokenLabel={`${options.title}, ${text}`}
                onPress={open}
            />
            {picker}
        </>
    );
}
