import type { CalendarDate } from '@phaseleaf/astro';
import { RemovedChoice } from '@/components/calendar/RemovedChoice';
import { openEntry } from '@/components/entries/openEntry';
import { useSpanWords } from '@/hooks/useSpanWords';
import type { Appointment } from '@/services/entries/entry';
import { AgendaLine } from './AgendaLine';

type Props = { appointment: Appointment; date: CalendarDate };

export function AppointmentRow({ appointment, date }: Props) {
    const { id, title, span } = appointment;
    const { start, until } = useSpanWords(span, date);

    return (
        <>
            <AgendaLine margin={start} title={title} detail={until} onPress={() => openEntry(id)} />
            <RemovedChoice entryId={id} />
        </>
    );
}
