import { addDays, type CalendarDate } from './calendarDate';
import { isRetrograde, PLANETS, type Planet } from './planets';
import { startOfDay } from './zones';

export type Retrograde = { planet: Planet; stage: 'begins' | 'continues' | 'ends' };

/** The planets that are retrograde for any part of a local date. */
export function retrogradesOn(date: CalendarDate, zone: string): Retrograde[] {
    const start = startOfDay(date, zone);
    const end = startOfDay(addDays(date, 1), zone);

    return PLANETS.flatMap((planet): Retrograde[] => {
        const atStart = isRetrograde(planet, start);
        const atEnd = isRetrograde(planet, end);
        if (atStart) return [{ planet, stage: atEnd ? 'continues' : 'ends' }];
        return atEnd ? [{ planet, stage: 'begins' }] : [];
    });
}
