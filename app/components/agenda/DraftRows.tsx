import type { CalendarDate } from '@phaseleaf/astro';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openEntry } from '@/components/entries/openEntry';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useListSelector } from '@/hooks/useSelector';
import { titleOf } from '@/services/entries/title';
import { AgendaLine } from './AgendaLine';

type Props = { date: CalendarDate; whenNone: ReactNode };

/** What was in the editor when the app ended. It shows on today's sheet as well as on its own. */
export function DraftRows({ date, whenNone }: Props) {
    const { t } = useTranslation();
    const { today } = useClock();
    // The editor stores its draft at each keystroke, which the sheets behind it need not follow.
    const isInFront = useIsFocused();
    const drafts = useListSelector(useDiary().drafts, ({ all }) =>
        isInFront ? all().filter(({ startDate }) => date === today || date === startDate) : [],
    );

    if (drafts.length === 0) return whenNone;
    return drafts.map((draft) => (
        <AgendaLine
            key={draft.id}
            margin={t('agenda.draft')}
            title={titleOf(draft) || t('agenda.untitled')}
            detail={t('agenda.draftHint')}
            onPress={() => openEntry(draft.id)}
        />
    ));
}
