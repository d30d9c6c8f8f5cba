import type { Entry } from '../entries/entry';
import { createQueue } from '../state/queue';
import { NotRead, type Records } from '../storage/recordStore';
import type { DateRange } from './dateRanges';
import { changedBetween, outOfStep, upcomingAppointments } from './dueEntries';
import { isPlaced, linksWithoutCalendar, toPutBack, wantedLink, type Link } from './links';
import { readAhead } from './readAhead';
import type { SyncContext, SyncOutcome } from './syncContext';
import { createSyncRun, type SyncOptions } from './syncRun';

/** Keeps appointments and their events in step. One sync runs at a time, and none rejects. */
export function createCalendarSync(options: SyncOptions) {
    const { entries, links, calendarView: view } = options;
    const { calendar, logError } = options.services;
    const run = createSyncRun(options);
    const enqueue = createQueue();

    const queued = (task: () => Promise<SyncOutcome>) =>
        enqueue(task).catch((error): SyncOutcome => {
            if (!(error instanceof NotRead)) logError(error, 'The calendar could not be synced');
            return 'failed';
        });

    async function everythingDue(context: SyncContext): Promise<string[]> {
        const upcoming = upcomingAppointments(context);
        return [...outOfStep(context, upcoming), ...(await readAhead(context, upcoming))];
    }

    function runAndRefreshDays(chooseIds: Parameters<typeof run>[0]) {
        view.markStale();
        return run(chooseIds);
    }

    const syncAll = () => queued(() => runAndRefreshDays(everythingDue));

    async function readStaleDays(): Promise<SyncOutcome> {
        const isNeeded = view.get().permission === 'granted' && view.staleDates().length > 0;
        return isNeeded ? run(() => []) : 'done';
    }

    async function isAllowedAfterAsking(): Promise<boolean> {
        const known = await calendar.permission();
        return (known === 'unasked' ? await calendar.requestPermission() : known) === 'granted';
    }

    async function sendChanges(before: Records<Entry>, after: Records<Entry>) {
        const ids = changedBetween(before, after);
        if (ids.length === 0) return 'done';
        const isSave = ids.some((id) => after.byId(id)?.type === 'appointment');
        const isAllowed = isSave
            ? await isAllowedAfterAsking()
            : (await calendar.permission()) === 'granted';

        function firstLink(id: string): Link | undefined {
            const earlier = before.byId(id);
            if (earlier?.type !== 'appointment')
                return isAllowed ? { state: 'new', id } : undefined;
            // It may have an event from another phone, which this change has to reach and win over.
            return isAllowed || isSave ? wantedLink(earlier) : undefined;
        }

        await links.updateEach(ids, (link, id) => link ?? firstLink(id));
        const hasEvent = ids.some((id) => isPlaced(links.get().byId(id)));
        const outcome = await runAndRefreshDays(() => ids);
        // Deleting what is not known to be in the calendar is no reason for a warning.
        return isSave || hasEvent ? outcome : 'done';
    }

    async function sendImport(before: Records<Entry>) {
        await links.updateEach(changedBetween(before, entries.get()), (link) =>
            link?.state === 'linked' ? { ...link, state: 'imported' } : link,
        );
        return runAndRefreshDays(everythingDue);
    }

    async function putBack(ids: string[]) {
        await links.updateEach(ids, toPutBack);
        return runAndRefreshDays(() => ids);
    }

    return {
        /** For a start or a return to the foreground, and after a change of settings. */
        syncAll,

        /**
         * Call it after the user has saved or deleted entries, with the snapshot from before.
         * The first appointment asks for permission.
         */
        sendChangesSince(before: Records<Entry>) {
            // A snapshot from before the diary had loaded would make every entry look new.
            if (before.status !== 'ready') return syncAll().then((): SyncOutcome => 'done');
            const after = entries.get();
            return queued(() => sendChanges(before, after));
        },

        /** The same after an import, whose changes do not win over the calendar's. */
        sendImportSince: (before: Records<Entry>) => queued(() => sendImport(before)),

        /** Keeps these days in step and in the view, until the returned function is called. */
        watch(range: DateRange): () => void {
            const stop = view.watch(range);
            queued(readStaleDays);
            return stop;
        },

        putBack: (id: string) => queued(() => putBack([id])),

        /** Writes every appointment again whose calendar has left the phone. */
        putAllBack: () =>
            queued(() => putBack(linksWithoutCalendar(links.get()).map(({ id }) => id))),
    };
}
