import type { CalendarDate } from '@phaseleaf/astro';
import { TITLE_LIMIT } from '../entries/checkDraft';
import { blankDraft, type Draft } from '../entries/draft';
import type { Entry } from '../entries/entry';
import { entriesOn } from '../entries/entryStore';
import type { Records } from '../storage/recordStore';

/** One of the days in an answer, with the question that it answers. */
export type OfferedDay = { question: string; title: string; date: CalendarDate; reasons: string[] };

/** The all-day appointment for an offered day. */
export function bestDayDraft(id: string, day: OfferedDay, zone: string): Draft {
    return {
        ...blankDraft(id, day.date, zone, new Date()),
        type: 'appointment',
        allDay: true,
        endDate: day.date,
        title: entryTitle(day),
        body: [day.question.trim(), ...day.reasons].join('\n\n'),
    };
}

/** Going by the title and the date, it also holds after a restart or for a reworded question. */
export function isAdded(day: OfferedDay, entries: Records<Entry>, zone: string): boolean {
    const title = entryTitle(day).toLowerCase();
    return entriesOn(entries, day.date, zone).some(
        (entry) => entry.type === 'appointment' && entry.title.toLowerCase() === title,
    );
}

function entryTitle({ title }: OfferedDay): string {
    return [...title].slice(0, TITLE_LIMIT).join('').trim();
}
