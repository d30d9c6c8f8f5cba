export {
    addDays,
    addMonths,
    DAY_MS,
    daysBetween,
    firstOfMonth,
    HOUR_MS,
    isCalendarDate,
    MINUTE_MS,
    weekdayOf,
    type CalendarDate,
} from './calendarDate';
export { eclipseAt } from './eclipses';
export { quartersAfter } from './eventLookup';
export {
    lunationById,
    lunationOnOrBefore,
    lunationsIn,
    newMoonIdBefore,
    type Lunation,
} from './lunations';
export { turnInSign } from './lunationTurns';
export { MOON_DAY_REACH, moonDay, type MoonDay, type PhaseName } from './moonDay';
export { moonEventsBetween, type MoonEvent, type QuarterName } from './moonEvents';
export { signAt, SIGNS, type Sign } from './signs';
export {
    hemisphereOf,
    isZone,
    localDate,
    localTime,
    momentAt,
    momentsAt,
    startOfDay,
    type Hemisphere,
} from './zones';
