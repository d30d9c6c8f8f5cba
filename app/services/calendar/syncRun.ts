import { localDate } from '@phaseleaf/astro';
import type { EntryStore } from '../entries/entryStore';
import type { Services } from '../services';
import type { StoredValue } from '../storage/storedValue';
import { calendarDays } from './calendarDay';
import type { CalendarView } from './calendarView';
import { shownAmong, targetAmong, type CalendarChoices } from './choices';
import { linkedOn, ownersOfEventsRead } from './dueEntries';
import { createEventReader } from './eventReader';
import { findMatches } from './findMatches';
import { wantedLink, type KnownLink, type LinkStore } from './links';
import { loadOtherAccounts, type OtherAccounts } from './otherAccounts';
import { readArrivedCalendars } from './readAhead';
import { readBack } from './readBack';
import type { SyncContext, SyncOutcome } from './syncContext';
import { writeOut } from './writeOut';

export type SyncOptions = {
    services: Pick<Services, 'storage' | 'logError' | 'calendar' | 'readRegion'>;
    storageId: string;
    entries: EntryStore;
    links: LinkStore;
    preferences: { load: () => Promise<{ showPhoneEvents: boolean }> };
    calendarChoices: StoredValue<CalendarChoices>;
    calendarView: CalendarView;
};

type ChooseIds = (context: SyncContext) => string[] | Promise<string[]>;

/**
 * Returns the function that runs one sync: of the entries that `chooseIds` names, and of the stale
 * days that are being looked at. Its outcome is that of the named entries. Any step can fail, so
 * each leaves a state from which the next sync finishes the job without a loss or a duplicate.
 */
export function createSyncRun(options: SyncOptions) {
    const { services, storageId, entries, links, calendarView: view } = options;
    const { calendar, logError } = services;
    const loggedCalendarIds = new Set<string | undefined>();
    let otherAccounts: OtherAccounts | undefined;

    // A calendar that cannot be listed fails at every swipe, which would crowd out the whole log.
    function onFailure(calendarId: string | undefined, error: unknown) {
        if (!loggedCalendarIds.has(calendarId)) logError(error, 'A calendar could not be read');
        loggedCalendarIds.add(calendarId);
    }

    return async function run(chooseIds: ChooseIds): Promise<SyncOutcome> {
        const permission = await calendar.permission();
        const calendars = permission === 'granted' ? await calendar.calendars() : [];
        view.setAccess(permission, calendars);
        if (permission !== 'granted') return 'denied';

        const [choices, { showPhoneEvents }] = await Promise.all([
            options.calendarChoices.load(),
            options.preferences.load(),
            entries.load(),
            links.load(),
        ]);
        otherAccounts ??= await loadOtherAccounts(services, storageId);
        const { zone } = services.readRegion();
        const calendarIds = calendars.filter(({ visible }) => visible).map(({ id }) => id);
        const reader = createEventReader({ calendar, zone, calendarIds, onFailure });
        const target = targetAmong(calendars, choices);
        const today = localDate(new Date(), zone);
        const context = { ...services, entries, links, reader, calendars, target, today, zone };

        const chosenIds = new Set(await chooseIds(context));
        const dates = view.staleDates();
        const days = dates.map((date) => ({ first: date, last: date }));
        const events = await reader.list(days, { skipDeclined: true });

        const found = await matchesFor(context, [...chosenIds, ...linkedOn(dates, context)]);
        const matches = await readBack(context, found);
        const shown = showPhoneEvents ? shownAmong(calendars, choices) : [];
        view.setDays(
            calendarDays(dates, zone, { events, matches, calendars, shown, otherAccounts }),
        );
        const results = await writeOut(context, matches);

        const outcomes = found
            .filter(({ link }) => chosenIds.has(link.id))
            .map(({ link }) => results.get(link.id)?.outcome ?? 'failed');
        return outcomes.find((outcome) => outcome !== 'done') ?? 'done';
    };
}

/** Of the named entries, and of any other whose event has been read along the way. */
async function matchesFor(context: SyncContext, ids: string[]) {
    async function find() {
        const dueIds = new Set([...ids, ...ownersOfEventsRead(context)]);
        return findMatches(context, await linksFor(context, dueIds));
    }

    const matches = await find();
    return (await readArrivedCalendars(context, matches)) ? find() : matches;
}

/** An appointment that has no event yet is given a link to look for one by. */
async function linksFor({ entries, links }: SyncContext, ids: Set<string>): Promise<KnownLink[]> {
    const due: KnownLink[] = [];
    const goneBeforeSentIds: string[] = [];
    for (const id of ids) {
        // An entry that is damaged has not been deleted, so its event is left alone.
        if (entries.get().damagedIds.includes(id)) continue;
        const [entry, link] = [entries.get().byId(id), links.get().byId(id)];
        if (link && link.state !== 'new') due.push(link);
        else if (entry?.type === 'appointment') due.push(wantedLink(entry));
        else goneBeforeSentIds.push(id);
    }
    await links.updateEach(goneBeforeSentIds, () => undefined);
    return due;
}
