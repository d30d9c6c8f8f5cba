import { localDate, type CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/contexts/ClockContext';
import { datesOf, type Span } from '@/services/entries/span';

/** How a span reads on one of the days that it touches. */
export function useSpanWords(span: Span, date: CalendarDate): { start: string; until?: string } {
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
