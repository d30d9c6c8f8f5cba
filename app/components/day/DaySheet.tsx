import type { CalendarDate } from '@phaseleaf/astro';
import { StyleSheet, View } from 'react-native';
import { Agenda } from '@/components/agenda/Agenda';
import { space } from '@/theme';
import { DayContent } from './DayContent';
import { PadEndNote } from './PadEndNote';

type Props = { date: CalendarDate };

export function DaySheet({ date }: Props) {
    return (
        <View style={styles.sheet}>
            <PadEndNote date={date} />
            <DayContent date={date} />
            <Agenda date={date} />
        </View>
    );
}

const styles = StyleSheet.create({
    sheet: {
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingTop: space.md,
        paddingBottom: space.xs,
    },
});
