import type { CalendarDate } from '@phaseleaf/astro';
import type { EntryStore } from '../entries/entryStore';
import type { LogError } from '../ports/logError';
import type { CalendarInfo, PhoneCalendar } from '../ports/phoneCalendar';
import type { EventReader } from './eventReader';
import type { LinkStore } from './links';

/** What the steps of one sync share. */
export type SyncContext = {
    entries: EntryStore;
    links: LinkStore;
    calendar: PhoneCalendar;
    reader: EventReader;
    calendars: CalendarInfo[];
    /** Where new events go, if the phone has a calendar that can be written to. */
    target: CalendarInfo | undefined;
    today: CalendarDate;
    zone: string;
    logError: LogError;
};

/** `recurring`: the change was not sent, because the user made the event repeat in the calendar. */
export type SyncOutcome = 'done' | 'denied' | 'noCalendar' | 'recurring' | 'failed';
