import { isCalendarDate } from '@phaseleaf/astro';
import { useState } from 'react';
import { Button, Dialog, Field } from '@/components/ui';
import type { PickerProps } from '@/services/ports/controls';

/** Stands in for the phone's date and time pickers. Like them, it gives only values in range. */
export function TypedPicker({
    mode,
    title,
    value,
    firstDate,
    lastDate,
    onPick,
    onCancel,
}: PickerProps) {
    const [text, setText] = useState(value);
    const isValid =
        mode === 'date'
            ? isCalendarDate(text) && text >= firstDate && text <= lastDate
            : /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

    return (
        <Dialog title={title} dismissLabel="Cancel" onDismiss={onCancel}>
            <Field
                autoFocus
                label={mode === 'date' ? 'YYYY-MM-DD' : 'HH:MM'}
                value={text}
                onChangeText={setText}
            />
            <Button label="Done" disabled={!isValid} onPress={() => onPick(text)} />
        </Dialog>
    );
}
