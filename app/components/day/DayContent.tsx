import type { CalendarDate } from '@phaseleaf/astro';
import { useMoonDay } from '@/hooks/useMoonDay';
import { HouseLine } from './HouseLine';
import { PieceCard } from './PieceCard';
import { SheetHead } from './SheetHead';
import { SignNoteCard } from './SignNoteCard';
import { Thought } from './Thought';

type Props = { date: CalendarDate };

/** What is printed on a sheet above its agenda. */
export function DayContent({ date }: Props) {
    const { day, featured } = useMoonDay(date);

    return (
        <>
            <SheetHead day={day} featured={featured} />
            <Thought date={date} />
            {day.lunation ? (
                <PieceCard day={day} featured={featured} />
            ) : (
                <SignNoteCard day={day} featured={featured} />
            )}
            <HouseLine moonSign={day.moonSign} />
        </>
    );
}
