import { firstOfMonth, type CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NotLoaded } from '@/components/feedback/NotLoaded';
import { Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { usePlanSources } from '@/hooks/usePlanSources';
import { plansOn, type DayPlan } from '@/services/agenda/agenda';
import { space } from '@/theme';
import { AppointmentRow, PhoneEventRow } from './AppointmentRow';
import { DraftRows } from './DraftRows';
import { NoteRow } from './NoteRow';

type Props = { date: CalendarDate };

export function PlanList({ date }: Props) {
    const { t } = useTranslation();
    const { zone } = useClock();
    const sources = usePlanSources(firstOfMonth(date));
    const { status } = sources.entries;
    const plans = plansOn(date, zone, sources);

    function rowFor(plan: DayPlan, index: number) {
        if (plan.source === 'phone')
            return <PhoneEventRow key={index} event={plan.event} date={date} />;
        const { entry, removedFromCalendar } = plan;
        if (entry.type === 'note') return <NoteRow key={entry.id} note={entry} />;
        return (
            <AppointmentRow
                key={entry.id}
                appointment={entry}
                date={date}
                isRemoved={removedFromCalendar}
            />
        );
    }

    return (
        <View>
            <Text role="heading" variant="label" color="muted" style={styles.heading}>
                {t('plans.heading')}
            </Text>
            <DraftRows date={date} />
            {status === 'ready' ? plans.map(rowFor) : <NotLoaded status={status} />}
            {status === 'ready' && plans.length === 0 && (
                <View style={styles.empty}>
                    <Text variant="strong">{t('plans.empty')}</Text>
                    <Text variant="small" color="muted">
                        {t('plans.emptyHint')}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { marginVertical: space.xs },
    empty: { paddingTop: space.xs },
});
