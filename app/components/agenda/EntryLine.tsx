import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { openEntry } from '@/components/entries/openEntry';
import { Icon } from '@/components/ui';
import { useAppointmentReminder } from '@/hooks/useAppointmentReminder';
import { useLinkState } from '@/hooks/useCalendar';
import type { Entry } from '@/services/entries/entry';
import { firstDetailOf, titleOf } from '@/services/entries/title';
import { leadTimeOfEntry } from '@/services/reminders/leadTime';
import { AgendaLine } from './AgendaLine';

const MARK_SIZE = 12;

type Props = { entry: Entry; margin?: string; when?: string };

export function EntryLine({ entry, margin, when }: Props) {
    const { t } = useTranslation();
    const markSize = MARK_SIZE * useWindowDimensions().fontScale;
    const [usual] = useAppointmentReminder();
    const isCalledOff = useLinkState(entry.id) === 'removed';
    const isDone = entry.type === 'todo' && entry.done;
    const reminds = !isDone && !isCalledOff && leadTimeOfEntry(entry, usual) !== 'never';
    const spokenMarks = [entry.series && t('agenda.repeats'), reminds && t('agenda.reminds')];

    return (
        <AgendaLine
            margin={margin}
            title={titleOf(entry)}
            detail={[when, firstDetailOf(entry)].filter(Boolean).join(' · ')}
            marks={
                <>
                    {entry.series && <Icon name="repeat" size={markSize} />}
                    {reminds && <Icon name="bell" size={markSize} />}
                </>
            }
            accessibilityHint={spokenMarks.filter(Boolean).join(' ')}
            isDone={isDone}
            onPress={() => openEntry(entry.id)}
        />
    );
}
