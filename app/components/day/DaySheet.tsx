import type { CalendarDate } from '@phaseleaf/astro';
import { StyleSheet, View } from 'react-native';
import { Agenda } from '@/components/agenda/Agenda';
import { Text } from '@/components/ui';
import { useMoonDay } from '@/hooks/useMoonDay';
import { thoughtFor } from '@/services/moon/dayTexts';
import { space } from '@/theme';
import { ADD_BUTTON_SIZE } from './AddButton';
import { HouseLine } from './HouseLine';
import { PieceCard, SignNoteCard } from './MoonNote';
import { SheetHead } from './SheetHead';

type Props = { date: CalendarDate };

export function DaySheet({ date }: Props) {
    const { day, openMoon } = useMoonDay(date);

    return (
        <View style={styles.sheet}>
            <SheetHead day={day} onOpenMoon={openMoon} />
            <Text variant="thought">{thoughtFor(date)}</Text>
            {day.lunation ? (
                <PieceCard day={day} lunation={day.lunation} onPress={openMoon} />
            ) : (
                <SignNoteCard day={day} onPress={openMoon} />
            )}
            <HouseLine moonSign={day.moonSign} />
            <Agenda date={date} />
        </View>
    );
}

const styles = StyleSheet.create({
    sheet: {
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingTop: space.lg + space.xs,
        paddingBottom: ADD_BUTTON_SIZE + space.lg,
    },
});
