import type { CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useRiseAndSet } from '@/hooks/usePlace';

const unbroken = (words: string) => words.replace(/ /g, '\u00a0');

type Props = { date: CalendarDate };

export function RiseAndSetLine({ date }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const times = useRiseAndSet(date);

    if (!times) return null;
    const inOrder = [...times.rises, ...times.sets].sort((a, b) => a.getTime() - b.getTime());
    const phrases = inOrder.map((moment) =>
        t(times.rises.includes(moment) ? 'day.rises' : 'day.sets', { time: format.timeOf(moment) }),
    );

    return (
        <Text variant="small" color="muted" centered>
            {times.allDay ? t(`day.allDay.${times.allDay}`) : phrases.map(unbroken).join(' · ')}
        </Text>
    );
}
