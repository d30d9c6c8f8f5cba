import { z } from 'zod';
import type { CalendarInfo } from '../ports/phoneCalendar';
import type { StorageServices } from '../services';
import { userKey } from '../storage/keys';
import { createStoredValue } from '../storage/storedValue';

const chosenSchema = z.object({ id: z.string(), name: z.string(), account: z.string() });

const choicesSchema = z.object({
    /** The calendars whose events are left off the sheets. One that is new to the phone shows. */
    hidden: z.array(chosenSchema),
    /** Where new appointments go. Null leaves it to the system. */
    target: chosenSchema.nullable(),
});

type Chosen = z.infer<typeof chosenSchema>;

export type CalendarChoices = z.infer<typeof choicesSchema>;

export const NO_CHOICES: CalendarChoices = { hidden: [], target: null };

export function createCalendarChoices(services: StorageServices, storageId: string) {
    return createStoredValue(services, {
        key: userKey(storageId, 'calendars'),
        format: { schema: choicesSchema, upgrades: [] },
        initial: NO_CHOICES,
    });
}

/** The name counts first, since on a restored phone the id may be another calendar's. */
function calendarFor(chosen: Chosen, calendars: CalendarInfo[]): CalendarInfo | undefined {
    const inAccount = calendars.filter(({ account }) => account === chosen.account);
    const named = inAccount.filter(({ name }) => name === chosen.name);
    return named.length === 1 ? named[0] : inAccount.find(({ id }) => id === chosen.id);
}

/** An event in a calendar that cannot be listed would be lost to us once its id changed. */
export function canWriteTo({ writable, visible }: CalendarInfo): boolean {
    return writable && visible;
}

export function targetAmong(calendars: CalendarInfo[], { target }: CalendarChoices) {
    const usable = calendars.filter(canWriteTo);
    const chosen = target && calendarFor(target, usable);
    return chosen ?? usable.find(({ isDefault }) => isDefault) ?? usable.at(0);
}

export function shownAmong(calendars: CalendarInfo[], choices: CalendarChoices): CalendarInfo[] {
    const hidden = choices.hidden.map((chosen) => calendarFor(chosen, calendars));
    return calendars.filter((calendar) => calendar.visible && !hidden.includes(calendar));
}

export function withShown(
    choices: CalendarChoices,
    calendars: CalendarInfo[],
    calendar: CalendarInfo,
    isShown: boolean,
): CalendarChoices {
    const others = choices.hidden.filter((chosen) => calendarFor(chosen, calendars) !== calendar);
    return { ...choices, hidden: isShown ? others : [...others, calendar] };
}
