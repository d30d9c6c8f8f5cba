import { datesOf, isSameSpan } from '../entries/span';
import { widened } from './dateRanges';
import { awaitsEvent, isCalendarGone, isPlaced, type KnownLink } from './links';
import { isFoundById, recognise, type Recognised } from './recognise';
import type { SyncContext } from './syncContext';

/** How far we look for an event whose id and date have both changed since we last saw it. */
const MOVED_WITHIN_DAYS = 90;

/** How far from today we look for the event of an imported entry. */
const IMPORTED_WITHIN_DAYS = 366;

export type Match = Recognised & {
    link: KnownLink;
    /** False if the event's calendar could not be read, so that its absence proves nothing. */
    isSure: boolean;
};

/** Looks for each link's event in ever wider circles: by its id, around its days, then far off. */
export async function findMatches(context: SyncContext, due: KnownLink[]): Promise<Match[]> {
    const { entries, links, reader, calendars, target, today, zone } = context;
    const calendarOf = (link: KnownLink) => (isPlaced(link) && link.calendarId) || target?.id;
    const daysAround = ({ lastSeen }: KnownLink, days: number) =>
        widened(datesOf(lastSeen.span, zone), days);
    const matchOf = (link: KnownLink): Match => ({
        ...recognise(link, reader.candidatesFor(link)),
        link,
        isSure: !reader.hasFailed(calendarOf(link)),
    });

    function needsSearch({ link, event, twin }: Match): boolean {
        if (event) return twin !== undefined || !isFoundById(event, link);
        const isNew = links.get().byId(link.id)?.state === 'new';
        return isPlaced(link) || (awaitsEvent(link.state) && !isNew);
    }

    function isFarOff(link: KnownLink): boolean {
        const { event } = matchOf(link);
        return !event || !(isFoundById(event, link) || isSameSpan(event.span, link.lastSeen.span));
    }

    // Repeats gain occurrences as the days pass, which must not cost a search of two years each.
    const isImported = ({ id }: KnownLink) =>
        !links.get().byId(id) && !entries.get().byId(id)?.series;

    const found: Match[] = [];
    const sought: KnownLink[] = [];
    for (const link of due) {
        let match = matchOf(link);
        const isListed = match.event && isFoundById(match.event, link) && !match.event.recurring;
        if (isPlaced(link) && !isListed && !isCalendarGone(link, calendars)) {
            await reader.lookUp(link.eventId, calendarOf(link));
            match = matchOf(link);
        }
        if (needsSearch(match)) sought.push(link);
        else found.push(match);
    }

    await reader.list(sought.map((link) => daysAround(link, 1)));

    const farOff = sought.filter(isFarOff);
    const moved = farOff.filter((link) => isPlaced(link) || link.state === 'sending');
    await reader.list(
        moved.map((link) => daysAround(link, MOVED_WITHIN_DAYS)),
        { calendarIds: moved.flatMap((link) => calendarOf(link) ?? []) },
    );
    if (farOff.some(isImported)) {
        await reader.list([widened({ first: today, last: today }, IMPORTED_WITHIN_DAYS)]);
    }

    return [...found, ...sought.map(matchOf)];
}
