import { localDate, localTime, type CalendarDate } from '@phaseleaf/astro';
import type { Region } from '../ports/region';
import { englishLocale } from './englishLocale';

export type Formats = ReturnType<typeof createFormats>;

/** Intl only spells dates here. It works in UTC, because its own zone rules can be out of date. */
export function createFormats({ locale, uses24Hours, zone }: Region, today: CalendarDate) {
    // The calendar is in the tag, because Hermes on iOS loses Intl's `calendar` option.
    const english = `${englishLocale(locale)}-u-ca-gregory`;

    function speller(options: Intl.DateTimeFormatOptions) {
        let formatter: Intl.DateTimeFormat | undefined;
        return (isoText: string) => {
            formatter ??= new Intl.DateTimeFormat(english, { ...options, timeZone: 'UTC' });
            return formatter.format(new Date(isoText));
        };
    }

    /** Names the year only where it is not the present one. */
    function daySpeller(options: Intl.DateTimeFormatOptions) {
        const [thisYear, otherYear] = [speller(options), speller({ ...options, year: 'numeric' })];
        return (date: CalendarDate) =>
            date.slice(0, 4) === today.slice(0, 4) ? thisYear(date) : otherYear(date);
    }
    const clock = speller({
        hour: uses24Hours ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: uses24Hours ? 'h23' : 'h12',
    });
    const time = (hoursAndMinutes: string) => clock(`2000-01-01T${hoursAndMinutes}:00Z`);
    const timeOf = (moment: Date) => time(localTime(moment, zone));

    const day = daySpeller({ weekday: 'long', day: 'numeric', month: 'long' });

    return {
        day,
        shortDay: daySpeller({ weekday: 'short', day: 'numeric', month: 'short' }),
        shortDate: speller({ day: 'numeric', month: 'short' }),
        fullDate: speller({ day: 'numeric', month: 'long', year: 'numeric' }),
        month: speller({ month: 'long', year: 'numeric' }),
        weekday: speller({ weekday: 'long' }),
        weekdayLetter: speller({ weekday: 'narrow' }),
        time,
        timeOf,
        dayAndTime: (moment: Date) => `${day(localDate(moment, zone))}, ${timeOf(moment)}`,
    };
}
