import type { CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { AgendaLine } from '@/components/agenda/AgendaLine';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSpanWords } from '@/hooks/useSpanWords';
import type { NamedEvent } from '@/services/calendar/calendarView';

type Props = { event: NamedEvent; date: CalendarDate };

export function PhoneEventRow({ event, date }: Props) {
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
