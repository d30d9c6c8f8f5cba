import DateTimePicker, {
    DateTimePickerAndroid,
    type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Dialog } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { englishLocale } from '@/services/clock/englishLocale';
import type { PickerProps } from '@/services/ports/controls';

/** The pickers work in UTC, so that a date or time comes back just as it was on their dials. */
function dialsFor({ mode, value, firstDate, lastDate }: PickerProps) {
    const noonOn = (date: string) => new Date(`${date}T12:00:00Z`);
    const setting =
        mode === 'time'
            ? { value: new Date(`2000-01-01T${value}:00Z`) }
            : {
                  value: noonOn(value),
                  minimumDate: noonOn(firstDate),
                  maximumDate: noonOn(lastDate),
              };
    return { mode, timeZoneName: 'UTC', ...setting };
}

function readDials(mode: PickerProps['mode'], picked: Date): string {
    const [date, time] = picked.toISOString().split('T');
    return mode === 'date' ? date : time.slice(0, 'HH:MM'.length);
}

/** The locale is all that tells the iOS wheels their order and their clock. */
function wheelLocale({ mode, locale, uses24Hours }: PickerProps): string {
    if (mode === 'date') return englishLocale(locale);
    return uses24Hours ? 'en-GB' : 'en-US';
}

export function IosPicker(props: PickerProps) {
    const { t } = useTranslation();
    const dials = dialsFor(props);
    const [picked, setPicked] = useState(dials.value);

    return (
        <Dialog title={props.title} dismissLabel={t('common.cancel')} onDismiss={props.onCancel}>
            <DateTimePicker
                {...dials}
                value={picked}
                locale={wheelLocale(props)}
                display="spinner"
                themeVariant="dark"
                onValueChange={(_event, date) => setPicked(date)}
                style={styles.wheels}
            />
            <Button
                label={t('common.done')}
                onPress={() => props.onPick(readDials(props.mode, picked))}
            />
        </Dialog>
    );
}

/** Its language comes from plugins/withEnglishPickers.ts. */
export function AndroidPicker(props: PickerProps) {
    const { logError } = useServices();
    const open = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            ...dialsFor(props),
            is24Hour: props.uses24Hours,
            firstDayOfWeek: props.firstWeekday as AndroidNativeProps['firstDayOfWeek'],
            onValueChange: (_event, picked) => props.onPick(readDials(props.mode, picked)),
            onDismiss: props.onCancel,
            onError(error) {
                logError(error, 'Could not open the date or time picker');
                props.onCancel();
            },
        }),
    );

    useEffect(() => open(), []);

    return null;
}

const styles = StyleSheet.create({
    wheels: { alignSelf: 'center' },
});
