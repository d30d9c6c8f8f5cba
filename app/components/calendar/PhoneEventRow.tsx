import type { CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { AgendaLine } from '@/components/agenda/AgendaLine';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSpanWords } from '@/hooks/useSpanWords';
import type { NamedEvent } from '@/services/calendar/calendarDay';

type Props = { event: NamedEvent; date: CalendarDate };

export function PhoneEventRow({ event, date }: Props) {
    const { t } = useTranslation();
    const { calendar, logError } = useServices();
    const { zone } = useClock();
    const { calendarSync } = useDiary();
    const showNotice = useShowNotice();
    const { start, until } = useSpanWords(event.span, date);

    function explain(error: unknown) {
        logError(error, 'An event could not be opened');
        showNotice(t('calendar.openFailed'));
    }

    // On iOS the event opens over the app, so no return to the foreground follows an edit there.
    const open = () => calendar.openEvent(event, zone).catch(explain).then(calendarSync.syncAll);

    return (
        <AgendaLine
            margin={start}
            title={event.title || t('agenda.untitled')}
            detail={[event.calendarName, until].filter(Boolean).join(' · ')}
            accessibilityHint={t('calendar.opensInCalendar')}
            onPress={open}
        />
    );
}
