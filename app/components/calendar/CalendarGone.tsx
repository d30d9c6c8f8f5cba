import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useCalendars, useHasLostCalendar, useReportSync } from '@/hooks/useCalendar';
import { useObservable } from '@/hooks/useObservable';
import { useTask } from '@/hooks/useTask';
import { linksWithoutCalendar } from '@/services/calendar/links';
import { space } from '@/theme';

type Props = { entryIds: string[] };

/** On a sheet the offer shows once, and only if one of the sheet's entries is affected. */
export function CalendarGoneOnSheet({ entryIds }: Props) {
    return useHasLostCalendar(entryIds) ? <CalendarGone /> : null;
}

/** Offers to put back the appointments whose calendar has left the phone, once there is another. */
export function CalendarGone() {
    const { t } = useTranslation();
    const { links, calendarSync } = useDiary();
    const { target } = useCalendars();
    const report = useReportSync('save');
    const puttingBack = useTask(() => calendarSync.putAllBack().then(report));
    const count = linksWithoutCalendar(useObservable(links)).length;

    if (count === 0 || !target) return null;
    return (
        <Card variant="inset" style={styles.offer}>
            <Text variant="smallStrong" color="gold">
                {t('calendar.gone.title')}
            </Text>
            <Text variant="small" color="muted">
                {t('calendar.gone.detail', { count, name: target.name })}
            </Text>
            <Button
                variant="soft"
                label={t('calendar.gone.putBack', { count })}
                busy={puttingBack.busy}
                onPress={puttingBack.run}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    offer: { alignItems: 'flex-start', gap: space.sm, marginVertical: space.xs },
});
