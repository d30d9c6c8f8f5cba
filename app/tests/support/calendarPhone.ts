import { phoneCalendar } from '@/phone/calendar';
import { systemCalendar } from './fakeExpoCalendar';
import { between } from './records';
import { createSyncedDiary } from './syncedDiary';

/** A phone without its screens, on the real calendar adapter, with access allowed. */
export function createCalendarPhone(options = {}) {
    systemCalendar.setPermission('granted');
    return createSyncedDiary({ calendar: phoneCalendar, ...options });
}

export function hourOn(date: string, hour = 10) {
    const at = (hours: number) => new Date(Date.parse(date) + hours * 3_600_000).toISOString();
    return between(at(hour), at(hour + 1));
}

export const firstEvent = () => systemCalendar.events()[0];

export const editFirstEvent = (changes) => systemCalendar.editEvent(firstEvent().id, changes);

export const eventTitles = () => systemCalendar.events().map(({ title }) => title);

/** As a calendar app's Duplicate does, followed by an edit of the copy. */
export function duplicateFirstEvent(changes = {}): string {
    const { id, ...fields } = firstEvent();
    return systemCalendar.addEvent({ ...fields, ...changes });
}

const escaped = (text: string) =>
    text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

/** What calendar accounts do to notes. */
export const MANGLERS = {
    emptied: () => '',
    cut: (notes: string) => notes.slice(0, 255),
    rewrapped: (notes: string) => notes.replace(/\s+/g, ' ').replace(/.{30}/gu, '$&\r\n'),
    html: (notes: string) => escaped(notes).replaceAll('\n', '<br>'),
};
