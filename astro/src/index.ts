export { angleBetween } from './angles';
export { aspectBetween, type Aspect, type AspectName } from './aspects';
export { birthMoments, type Birth, type BirthPlace } from './birth';
export {
    addDays,
    addMonths,
    datesBetween,
    DAY_MS,
    dayOfMonth,
    daysBetween,
    firstOfMonth,
    HOUR_MS,
    isCalendarDate,
    MINUTE_MS,
    weekdayOf,
    type CalendarDate,
} from './calendarDate';
export { castChart, wholeSignHouse, type Chart } from './chart';
export { eclipseAt } from './eclipses';
export { quartersAfter } from './eventLookup';
export { fixedOffsetZone } from './fixedOffsetZone';
export {
    adjacentLunationId,
    lunationById,
    lunationIdsAround,
    lunationsIn,
    type Lunation,
} from './lunations';
export { lunationVariant } from './lunationVariants';
export { MOON_DAY_REACH, moonDay, type MoonDay, type PhaseName } from './moonDay';
export { moonEventsBetween, QUARTER_NAMES, type MoonEvent, type QuarterName } from './moonEvents';
export { moonRiseAndSet, type RiseAndSet } from './moonRiseAndSet';
export { isRetrograde, longitudeOf, PLANETS, type Planet } from './planets';
export { retrogradesOn, type Retrograde } from './retrogrades';
export { birthTimeForRisingSign, signsRisingOn } from './risingTimes';
export { signAt, SIGNS, type Sign } from './signs';
export { skyAt, type Sky } from './sky';
export { isZone } from './zoneRules';
export {
    hemisphereOf,
    localDate,
    localTime,
    momentAt,
    momentsAt,
    startOfDay,
    type Hemisphere,
} from './zones';
