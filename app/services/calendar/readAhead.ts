// What a sync reads beyond the days that are shown.
import { addDays } from '@phaseleaf/astro';
import type { Appointment } from '../entries/entry';
import { datesOf } from '../entries/span';
import { PENDING_LIMIT } from '../reminders/upcomingReminders';
import { startOf } from './dateRanges';
import { upcomingAppointments } from './dueEntries';
import type { Match } from './findMatches';
import { isPlaced } from './links';
import type { SyncContext } from './syncContext';

/** The last reminders can be months apart, where a call for each costs less than a listing. */
const LOOKED_UP_COUNT = 10;

/** These days are always listed, to notice an event that was moved here from far off. */
const COMING_DAYS = 28;

/** Reads what reminders depend on, and gives the ids of the next appointments to remind of. */
export async function readAhead(context: SyncContext, upcoming: Appointment[]): Promise<string[]> {
    const { reader, target, today, zone } = context;
    const links = context.links.get();
    const linked = upcoming
        .filter(({ id }) => links.byId(id))
        .sort((a, b) => (startOf(a.span) < startOf(b.span) ? -1 : 1));
    const reminding = linked.filter(({ reminder }) => reminder !== 'never').slice(0, PENDING_LIMIT);

    const comingDays = [{ first: today, last: addDays(today, COMING_DAYS) }];
    const lastListed = reminding.at(-LOOKED_UP_COUNT - 1);
    if (lastListed) comingDays.push({ first: today, last: datesOf(lastListed.span, zone).last });
    const placed = links.all().filter(isPlaced);
    const ourIds = new Set([target?.id, ...placed.map(({ calendarId }) => calendarId)]);
    const calendarIds = context.calendars.map(({ id }) => id).filter((id) => ourIds.has(id));
    await reader.list(comingDays, { calendarIds });

    // An account that has only now reached the phone shows on the day of the next appointment.
    await reader.list(linked.slice(0, 1).map(({ span }) => datesOf(span, zone)));

    return reminding.map(({ id }) => id);
}

/**
 * A twin, or an event that had been missing, means that its calendar has just reached the phone.
 * It then holds such events for other appointments too. Answers whether anything was read.
 */
export async function readArrivedCalendars(context: SyncContext, matches: Match[]) {
    const calendarIds = matches.flatMap(({ link, event, twin }) => {
        const wasMissing = link.state === 'removed' || link.state === 'calendarGone';
        return (wasMissing ? event : twin)?.calendarId ?? [];
    });
    if (calendarIds.length === 0) return false;

    const days = upcomingAppointments(context).map(({ span }) => datesOf(span, context.zone));
    await context.reader.list(days, { calendarIds });
    return true;
}
