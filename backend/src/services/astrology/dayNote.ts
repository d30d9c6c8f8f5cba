import type { CalendarDate } from '@phaseleaf/astro';

/** Something that a weekly reading can say of a day: one sentence of fact and one of advice. */
export type DayNote = { date: CalendarDate; fact: string; advice: string };
