import type { CalendarDate } from '@phaseleaf/astro';
import { Text } from '@/components/ui';
import { useMoonDay } from '@/hooks/useMoonDay';
import { thoughtFor } from '@/services/moon/dayTexts';
import { HouseLine } from './HouseLine';
import { PieceCard, SignNoteCard } from './MoonNote';
import { SheetHead } from './SheetHead';

type Props = { date: CalendarDate };

/** What is printed on a sheet above its agenda. */
export function DayContent({ date }: Props) {
    const { day, openMoon } = useMoonDay(date);

    return (
        <>
            <SheetHead day={day} onOpenMoon={openMoon} />
            <Text variant="thought">{thoughtFor(date)}</Text>
            {day.lunation ? (
                <PieceCard day={day} lunation={day.lunation} onPress={openMoon} />
            ) : (
                <SignNoteCard day={day} onPress={openMoon} />
            )}
            <HouseLine moonSign={day.moonSign} />
        </>
    );
}
