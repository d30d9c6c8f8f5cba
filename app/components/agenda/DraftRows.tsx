import type { CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useObservable } from '@/hooks/useObservable';
import { openEntry } from '../entries/openEntry';
import { AgendaLine } from './AgendaLine';

type Props = { date: CalendarDate };

/** What was in the editor when the app ended. It shows on today's sheet as well as on its own. */
export function DraftRows({ date }: Props) {
    const { t } = useTranslation();
    const { today } = useClock();
    const drafts = useObservable(useDiary().drafts).all();

    return drafts
        .filter(({ startDate }) => date === today || date === startDate)
        .map(({ id, title }) => (
            <AgendaLine
                key={id}
                margin={t('agenda.draft')}
                title={title.trim() || t('agenda.untitled')}
                detail={t('agenda.draftHint')}
                onPress={() => openEntry(id)}
            />
        ));
}
