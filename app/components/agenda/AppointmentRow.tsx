import type { CalendarDate } from '@phaseleaf/astro';
import { RemovedChoice } from '@/components/calendar/RemovedChoice';
import { useSpanWords } from '@/hooks/useSpanWords';
import type { Appointment } from '@/services/entries/entry';
import { EntryLine } from './EntryLine';

type Props = { appointment: Appointment; date: CalendarDate };

export function AppointmentRow({ appointment, date }: Props) {
    const { start, until } = useSpanWords(appointment.span, date);

    return (
        <>
            <EntryLine entry={appointment} margin={start} when={until} />
            <RemovedChoice entryId={appointment.id} />
        </>
    );
}
