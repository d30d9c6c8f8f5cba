import type { CalendarDate } from '@phaseleaf/astro';
import type { Entry } from '../entries/entry';
import { isSameSpan, spansTouching, type Span } from '../entries/span';
import type { CalendarInfo, PhoneEvent } from '../ports/phoneCalendar';
import type { Match } from './findMatches';
import { markerIn } from './marker';
import type { OtherAccounts } from './otherAccounts';

export type NamedEvent = PhoneEvent & { calendarName: string };

/** What the phone's calendar adds to a day. */
export type CalendarDay = {
    /** Its events, apart from those that an entry stands for. */
    events: NamedEvent[];
    /** The entries whose event the user made repeat in the calendar, which is listed instead. */
    replacedIds: string[];
};

export const EMPTY_DAY: CalendarDay = { events: [], replacedIds: [] };

type Findings = {
    events: PhoneEvent[];
    /** Of every entry that is on the dates or has one of the events. */
    matches: Match[];
    calendars: CalendarInfo[];
    /** The calendars whose events the user wants to see. */
    shown: CalendarInfo[];
    otherAccounts: OtherAccounts;
};

export function calendarDays(dates: CalendarDate[], zone: string, findings: Findings) {
    const recurring = findings.matches.filter((match) => isListedAsRecurring(match, findings));
    const listed = eventsToList(findings, new Set(recurring.map(({ link }) => link.id)));

    function dayOn(date: CalendarDate): CalendarDay {
        const touchesDate = spansTouching(date, zone);
        return {
            events: withoutDuplicates(listed.filter(({ span }) => touchesDate(span))),
            replacedIds: recurring
                .filter(({ link }) => touchesDate(link.lastSeen.span))
                .map(({ link }) => link.id),
        };
    }

    return Object.fromEntries(dates.map((date) => [date, dayOn(date)]));
}

/** What a sheet lists of its own entries and of the phone's events. */
export function withCalendar<T extends Entry>(entriesOfDay: readonly T[], day: CalendarDay) {
    const entries = entriesOfDay.filter(({ id }) => !day.replacedIds.includes(id));
    const isEntry = (event: PhoneEvent) =>
        entries.some((entry: Entry) => entry.type === 'appointment' && readsTheSame(entry, event));
    return { entries, events: day.events.filter((event) => !isEntry(event)) };
}

function isListedAsRecurring({ event, isSure }: Match, { calendars }: Findings): boolean {
    if (!event?.recurring || !isSure) return false;
    return calendars.some(({ id, visible }) => id === event.calendarId && visible);
}

function eventsToList(findings: Findings, replacedIds: Set<string>): NamedEvent[] {
    const { events, matches, calendars, shown, otherAccounts } = findings;
    const entryIds = new Map<string | undefined, string>();
    for (const { link, event, twin } of matches) {
        entryIds.set(event?.id, link.id).set(twin?.id, link.id);
    }

    function isListed(event: PhoneEvent): boolean {
        const entryId = entryIds.get(event.id) ?? markerIn(event.notes)?.id;
        // It takes an entry's place, so it is listed even where other events are hidden.
        if (event.recurring && entryId && replacedIds.has(entryId)) return true;
        if (entryIds.has(event.id) || otherAccounts.haveMade(event)) return false;
        return shown.some(({ id }) => id === event.calendarId);
    }

    return events.filter(isListed).map((event) => ({
        ...event,
        calendarName: calendars.find(({ id }) => id === event.calendarId)?.name ?? '',
    }));
}

/** Two calendars often hold the same holiday or birthday. */
function withoutDuplicates(events: NamedEvent[]): NamedEvent[] {
    return events.filter((event) => event === events.find((each) => readsTheSame(each, event)));
}

type Line = { title: string; span: Span };

function readsTheSame(a: Line, b: Line): boolean {
    const plain = (title: string) => title.trim().toLowerCase().replaceAll('’', "'");
    return isSameSpan(a.span, b.span) && plain(a.title) === plain(b.title);
}
