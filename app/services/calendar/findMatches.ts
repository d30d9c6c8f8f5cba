import { datesOf, isSameSpan } from '../entries/span';
import { PAD_REACH_DAYS } from '../pad/padDates';
import { widened } from './dateRanges';
import { awaitsEvent, isCalendarGone, isPlaced, type KnownLink } from './links';
import { isFoundById, recognise, type Recognised } from './recognise';
import type { SyncContext } from './syncContext';

/** How far we look for an event whose id and date have both changed since we last saw it. */
const MOVED_WITHIN_DAYS = 90;

export type Match = Recognised & {
    link: KnownLink;
    /** False if the event's calendar could not be read, so that its absence proves nothing. */
    isSure: boolean;
};

/** Looks for each link's event in ever wider circles: by its id, around its days, then far off. */
export async function findMatches(context: SyncContext, due: KnownLink[]): Promise<Match[]> {
    const settled: Match[] = [];
    const sought: KnownLink[] = [];
    for (const link of due) {
        const match = await matchById(context, link);
        if (needsSearch(context, match)) sought.push(link);
        else settled.push(match);
    }

    await context.reader.list(sought.map((link) => daysAround(context, link, 1)));
    const missing = sought.filter((link) => !isFoundNearby(matchOf(context, link)));
    await searchFarOff(context, missing, settled);

    return [...settled, ...sought.map((link) => matchOf(context, link))];
}

/** Judges by the events that have been read so far. */
function matchOf(context: SyncContext, link: KnownLink): Match {
    const isSure = !context.reader.hasFailed(calendarOf(context, link));
    return { ...recognise(link, context.reader.candidatesFor(link)), link, isSure };
}

async function matchById(context: SyncContext, link: KnownLink): Promise<Match> {
    const match = matchOf(context, link);
    // A listing can give any occurrence of a recurring event, and the entry follows the first.
    const isListed = match.event && isFoundById(match.event, link) && !match.event.recurring;
    if (isListed || !isPlaced(link) || isCalendarGone(link, context.calendars)) return match;
    await context.reader.lookUp(link.eventId, calendarOf(context, link));
    return matchOf(context, link);
}

function needsSearch({ links }: SyncContext, { link, event, twin }: Match): boolean {
    // What has been found may be a copy, with the real event still where it was.
    if (event) return twin !== undefined || !isFoundById(event, link);
    const isNew = links.get().byId(link.id)?.state === 'new';
    return isPlaced(link) || (awaitsEvent(link.state) && !isNew);
}

function isFoundNearby({ link, event }: Match): boolean {
    if (!event) return false;
    return isFoundById(event, link) || isSameSpan(event.span, link.lastSeen.span);
}

async function searchFarOff(context: SyncContext, missing: KnownLink[], settled: Match[]) {
    const { entries, links, reader, today } = context;

    // Ids change for a whole calendar at once. Where others still hold, a missing event is deleted.
    const keepingIds = new Set(settled.flatMap(({ event }) => event?.calendarId ?? []));
    const moved = missing.filter((link) =>
        isPlaced(link) ? !keepingIds.has(link.calendarId ?? '') : link.state === 'sending',
    );
    await reader.list(
        moved.map((link) => daysAround(context, link, MOVED_WITHIN_DAYS)),
        { calendarIds: moved.flatMap((link) => calendarOf(context, link) ?? []) },
    );

    // Repeats gain occurrences as the days pass, which must not cost a search of two years each.
    const isImported = ({ id }: KnownLink) =>
        !links.get().byId(id) && !entries.get().byId(id)?.series;
    if (missing.some(isImported)) {
        await reader.list([widened({ first: today, last: today }, PAD_REACH_DAYS)]);
    }
}

/** Where the event was last seen, or else where it would have been written. */
function calendarOf({ target }: SyncContext, link: KnownLink): string | undefined {
    return (isPlaced(link) ? link.calendarId : null) ?? target?.id;
}

function daysAround({ zone }: SyncContext, { lastSeen }: KnownLink, days: number) {
    return widened(datesOf(lastSeen.span, zone), days);
}
