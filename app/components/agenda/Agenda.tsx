import type { CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalendarGoneOnSheet } from '@/components/calendar/CalendarGone';
import { PhoneEventRow } from '@/components/calendar/PhoneEventRow';
import { NotLoaded } from '@/components/feedback/NotLoaded';
import { Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useCalendarDay } from '@/hooks/useCalendar';
import { useObservable } from '@/hooks/useObservable';
import { agendaOn, type AgendaItem } from '@/services/agenda/agenda';
import { space } from '@/theme';
import { AppointmentRow } from './AppointmentRow';
import { DraftRows } from './DraftRows';
import { NoteRow } from './NoteRow';
import { TodoRow } from './TodoRow';

type Props = { date: CalendarDate };

export function Agenda({ date }: Props) {
    const { t } = useTranslation();
    const { zone } = useClock();
    const entries = useObservable(useDiary().entries);
    const calendarDay = useCalendarDay(date);
    const { status } = entries;
    const items = agendaOn(date, zone, { entries, calendarDays: { [date]: calendarDay } });
    const entryIds = items.flatMap((item) => (item.source === 'app' ? item.entry.id : []));

    function rowFor(item: AgendaItem, index: number) {
        if (item.source === 'phone')
            return <PhoneEventRow key={index} event={item.event} date={date} />;
        const { entry } = item;
        if (entry.type === 'todo') return <TodoRow key={entry.id} todo={entry} />;
        if (entry.type === 'note') return <NoteRow key={entry.id} note={entry} />;
        return <AppointmentRow key={entry.id} appointment={entry} date={date} />;
    }

    return (
        <View>
            <Text role="heading" variant="label" color="muted" style={styles.heading}>
                {t('agenda.heading')}
            </Text>
            <DraftRows date={date} />
            {status === 'ready' ? items.map(rowFor) : <NotLoaded status={status} />}
            <CalendarGoneOnSheet entryIds={entryIds} />
            {status === 'ready' && items.length === 0 && (
                <View style={styles.empty}>
                    <Text variant="strong">{t('agenda.empty')}</Text>
                    <Text variant="small" color="muted">
                        {t('agenda.emptyHint')}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { marginVertical: space.xs },
    empty: { paddingTop: space.xs },
});
