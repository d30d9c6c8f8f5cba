import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CalendarHint } from '@/components/calendar/CalendarHint';
import { Card, ErrorText } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import type { DraftProblems } from '@/services/entries/checkDraft';
import type { Draft } from '@/services/entries/draft';
import { space } from '@/theme';
import { RemindRow } from './RemindRow';
import { RepeatRows } from './RepeatRows';
import { TimingRows } from './TimingRows';

type Props = Pick<ViewProps, 'onLayout'> & {
    draft: Draft;
    problem: DraftProblems['timing'];
    onChange: (draft: Draft) => void;
};

export function ScheduleFields({ draft, problem, onChange, onLayout }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();

    return (
        <View onLayout={onLayout} style={styles.fields}>
            <Card variant="rows">
                <TimingRows draft={draft} onChange={onChange} />
                <RepeatRows draft={draft} onChange={onChange} />
                <RemindRow draft={draft} onChange={onChange} />
            </Card>
            <ErrorText>
                {problem &&
                    t(`editor.problem.${problem}`, {
                        start: format.time(draft.startTime),
                        end: format.time(draft.endTime),
                    })}
            </ErrorText>
            {draft.type === 'appointment' && <CalendarHint entryId={draft.id} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fields: { gap: space.sm },
});
