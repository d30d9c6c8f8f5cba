import { localDate, type CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import type { NamedEvent } from '@/services/calendar/calendarView';
import type { Appointment } from '@/services/entries/entry';
import { datesOf, type Span } from '@/services/entries/span';
import { openEntry } from '../entries/openEntry';
import { AgendaLine } from './AgendaLine';
import { RemovedChoice } from '../calendar/RemovedChoice';

type AppointmentProps = { appointment: Appointment; date: CalendarDate; isRemoved: boolean };

export function AppointmentRow({ appointment, date, isRemoved }: AppointmentProps) {
    const { id, title, span } = appointment;
    const { start, until } = useSpanWords(span, date);

    return (
        <>
            <AgendaLine margin={start} title={title} detail={until} onPress={() => openEntry(id)} />
            {isRemoved && <RemovedChoice entryId={id} />}
        </>
    );
}

type PhoneEventProps = { event: NamedEvent; date: CalendarDate };

export function PhoneEventRow({ event, date }: PhoneEventProps) {
    const { t } = useTranslation();
    const { calendar } = useServices();
    const { zone } = useClock();
    const { refresh } = useDiary();
    const showNotice = useShowNotice();
    const { start, until } = useSpanWords(event.span, date);

    // On iOS the event opens over the app, so no return to the foreground follows an edit there.
    const open = () =>
        calendar.openEvent(event, zone).then(refresh, () => showNotice(t('agenda.openFailed')));

    return (
        <AgendaLine
            margin={start}
            title={event.title || t('agenda.untitled')}
            detail={[event.calendarName, until].filter(Boolean).join(' · ')}
            accessibilityHint={t('agenda.opensInCalendar')}
            onPress={open}
        />
    );
}

/** How a span reads on one of the days that it touches. */
function useSpanWords(span: Span, date: CalendarDate): { start: string; until?: string } {
    const { t } = useTranslation();
    const { zone, format } = useClock();
    const { first, last } = datesOf(span, zone);

    if (span.allDay) {
        const until = last > date ? t('agenda.until', { end: format.shortDay(last) }) : undefined;
        return { start: t('agenda.allDay'), until };
    }
    const end = new Date(span.end);
    const endDay = last > date ? `${format.shortDay(localDate(end, zone))}, ` : '';
    return {
        start: first < date ? t('agenda.continues') : format.timeOf(new Date(span.start)),
        until: t('agenda.until', { end: endDay + format.timeOf(end) }),
    };
}
