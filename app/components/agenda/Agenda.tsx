import type { CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalendarGoneOnSheet } from '@/components/calendar/CalendarGone';
import { PhoneEventRow } from '@/components/calendar/PhoneEventRow';
import { SheetRow } from '@/components/day/SheetRow';
import { NotLoaded } from '@/components/feedback/NotLoaded';
import { Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useAgenda } from '@/hooks/useAgenda';
import { isAppointment } from '@/services/agenda/agenda';
import { space } from '@/theme';
import { AgendaHeading } from './AgendaHeading';
import { AppointmentRow } from './AppointmentRow';
import { DraftRows } from './DraftRows';
import { Leftovers } from './Leftovers';
import { NoteRow } from './NoteRow';
import { TodoRow } from './TodoRow';

type Props = { date: CalendarDate };

export function Agenda({ date }: Props) {
    const { t } = useTranslation();
    const { today } = useClock();
    const { status, scheduled, todos, notes } = useAgenda(date);
    const isEmpty = status === 'ready' && scheduled.length + todos.length === 0;
    const appointmentIds = scheduled.flatMap((item) => (isAppointment(item) ? item.id : []));

    const emptyLine = (
        <Text variant="strong" style={styles.empty}>
            {t('agenda.empty')}
        </Text>
    );

    return (
        <View>
            {date === today ? <Leftovers /> : <AgendaHeading title={t('agenda.heading')} />}
            <DraftRows date={date} whenNone={isEmpty && emptyLine} />
            {status !== 'ready' && <NotLoaded status={status} />}
            {scheduled.map((item, index) =>
                isAppointment(item) ? (
                    <SheetRow key={item.id} id={item.id}>
                        <AppointmentRow appointment={item} date={date} />
                    </SheetRow>
                ) : (
                    <SheetRow key={index} id={`event-${index}`}>
                        <PhoneEventRow event={item} date={date} />
                    </SheetRow>
                ),
            )}
            <CalendarGoneOnSheet entryIds={appointmentIds} />
            {todos.map((todo) => (
                <SheetRow key={todo.id} id={todo.id}>
                    <TodoRow todo={todo} />
                </SheetRow>
            ))}
            {notes.length > 0 && (
                <View style={styles.notes}>
                    <AgendaHeading title={t('agenda.notes')} />
                </View>
            )}
            {notes.map((note) => (
                <SheetRow key={note.id} id={note.id}>
                    <NoteRow note={note} />
                </SheetRow>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    empty: { paddingVertical: space.xs },
    notes: { paddingTop: space.sm },
});
