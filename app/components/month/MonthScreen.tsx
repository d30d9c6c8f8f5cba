import { addMonths, firstOfMonth, type CalendarDate } from '@phaseleaf/astro';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LunationLine } from '@/components/moon/LunationLine';
import { Masthead } from '@/components/navigation/Masthead';
import { Button, Card, Screen } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useAnnounceChange } from '@/hooks/useAnnounceChange';
import { useMonthDays } from '@/hooks/useMonthDays';
import { isCovered } from '@/services/entries/span';
import { MonthGrid } from './MonthGrid';
import { MonthTitle } from './MonthTitle';
import { SwipeArea } from './SwipeArea';

export function MonthScreen() {
    const { t } = useTranslation();
    const { today, format } = useClock();
    const [otherMonth, setOtherMonth] = useState<CalendarDate | null>(null);
    const thisMonth = firstOfMonth(today);
    const month = otherMonth ?? thisMonth;
    const days = useMonthDays(month);

    useAnnounceChange(format.month(month));

    function show(target: CalendarDate) {
        if (isCovered(target)) setOtherMonth(target === thisMonth ? null : target);
    }

    function stepButton(step: 1 | -1) {
        const target = addMonths(month, step);
        return (
            <Button
                variant="round"
                icon={step === 1 ? 'chevron-right' : 'chevron-left'}
                label={step === 1 ? t('month.next') : t('month.previous')}
                disabled={!isCovered(target)}
                onPress={() => show(target)}
            />
        );
    }

    const header = (
        <Masthead>
            {month !== thisMonth && (
                <Button
                    variant="soft"
                    color="gold"
                    label={t('month.thisMonth')}
                    onPress={() => show(thisMonth)}
                />
            )}
        </Masthead>
    );

    return (
        <Screen header={header}>
            <View style={styles.titleRow}>
                {stepButton(-1)}
                <MonthTitle month={month} onPick={show} />
                {stepButton(1)}
            </View>
            <SwipeArea onSwipe={(step) => show(addMonths(month, step))}>
                <MonthGrid days={days} />
            </SwipeArea>
            {days.map(
                ({ lunation }) =>
                    lunation && (
                        <Card
                            key={lunation.id}
                            onPress={() => router.navigate(`/moon/${lunation.id}`)}
                        >
                            <LunationLine lunation={lunation} />
                        </Card>
                    ),
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    titleRow: { flexDirection: 'row', alignItems: 'center' },
});
