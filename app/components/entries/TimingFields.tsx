import { useTranslation } from 'react-i18next';
import { PickerButton } from '@/components/forms/PickerButton';
import { Card, ErrorText, Row, SwitchRow } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import type { DraftProblems } from '@/services/entries/checkDraft';
import { moveEndTime, moveStart, setAllDay, type Draft } from '@/services/entries/draft';

type Props = { draft: Draft; problem: DraftProblems['timing']; onChange: (draft: Draft) => void };

export function TimingFields({ draft, problem, onChange }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { allDay, startDate, startTime, endDate, endTime } = draft;

    const picker = (
        mode: 'date' | 'time',
        title: string,
        value: string,
        apply: (picked: string) => Draft,
    ) => (
        <PickerButton
            mode={mode}
            title={title}
            value={value}
            text={mode === 'date' ? format.shortDay(value) : format.time(value)}
            onPick={(picked) => onChange(apply(picked))}
        />
    );
    const startOn = (date: string) => moveStart(draft, date, startTime);
    const startAt = (time: string) => moveStart(draft, startDate, time);
    const endOn = (date: string) => ({ ...draft, endDate: date });
    const endAt = (time: string) => moveEndTime(draft, time);

    if (draft.type !== 'appointment') {
        return (
            <Card variant="rows">
                <Row icon="calendar" title={t('editor.date')}>
                    {picker('date', t('editor.date'), startDate, startOn)}
                </Row>
            </Card>
        );
    }

    return (
        <>
            <Card variant="rows">
                <SwitchRow
                    icon="sun"
                    title={t('editor.allDay')}
                    value={allDay}
                    onChange={(value) => onChange(setAllDay(draft, value))}
                />
                <Row icon="clock" title={t('editor.starts')}>
                    {picker('date', t('editor.startDate'), startDate, startOn)}
                    {!allDay && picker('time', t('editor.startTime'), startTime, startAt)}
                </Row>
                <Row icon="flag" title={t('editor.ends')}>
                    {picker('date', t('editor.endDate'), endDate, endOn)}
                    {!allDay && picker('time', t('editor.endTime'), endTime, endAt)}
                </Row>
            </Card>
            <ErrorText>
                {problem &&
                    t(`editor.problem.${problem}`, {
                        start: format.time(startTime),
                        end: format.time(endTime),
                    })}
            </ErrorText>
        </>
    );
}
