import { useTranslation } from 'react-i18next';
import { PickerButton } from '@/components/forms/PickerButton';
import { Row, SwitchRow } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import type { Draft } from '@/services/entries/draft';
import {
    setAllDay,
    setEndDate,
    setEndTime,
    setStartDate,
    setStartTime,
} from '@/services/entries/editTiming';

type Props = { draft: Draft; onChange: (draft: Draft) => void };

export function TimingRows({ draft, onChange }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { allDay, startDate, startTime, endDate, endTime } = draft;

    const picker = (
        mode: 'date' | 'time',
        title: string,
        value: string,
        set: (draft: Draft, picked: string) => Draft,
    ) => (
        <PickerButton
            mode={mode}
            title={title}
            value={value}
            text={mode === 'date' ? format.shortDay(value) : format.time(value)}
            onPick={(picked) => onChange(set(draft, picked))}
        />
    );

    if (draft.type !== 'appointment') {
        return (
            <Row icon="calendar" title={t('editor.date')}>
                {picker('date', t('editor.date'), startDate, setStartDate)}
            </Row>
        );
    }

    return (
        <>
            <SwitchRow
                icon="sun"
                title={t('editor.allDay')}
                value={allDay}
                onChange={(value) => onChange(setAllDay(draft, value))}
            />
            <Row icon="clock" title={t('editor.starts')}>
                {picker('date', t('editor.startDate'), startDate, setStartDate)}
                {!allDay && picker('time', t('editor.startTime'), startTime, setStartTime)}
            </Row>
            <Row icon="flag" title={t('editor.ends')}>
                {picker('date', t('editor.endDate'), endDate, setEndDate)}
                {!allDay && picker('time', t('editor.endTime'), endTime, setEndTime)}
            </Row>
        </>
    );
}
