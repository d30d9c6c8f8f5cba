import { daysBetween } from '@phaseleaf/astro';
import { hasTime, keepsTiming, type Draft } from '../entries/draft';
import { wordsToSave } from '../entries/saveDraft';
import type { Template } from './series';

export function templateOf(draft: Draft): Template {
    return { ...wordsToSave(draft), reminder: draft.reminder, ...timingFieldsOf(draft) };
}

/** Only what the user changed, so that the rest of this occurrence does not spread to the others. */
export function changedFields(draft: Draft): Partial<Template> {
    const { original, reminder } = draft;
    const { title, body } = wordsToSave(draft);
    return {
        ...(title !== original?.title && { title }),
        ...(body !== original?.body && { body }),
        ...(reminder !== original?.reminder && { reminder }),
        ...(changesTiming(draft) && timingFieldsOf(draft)),
    };
}

/** The type counts, because it decides whether there are times at all. */
export function changesTiming(draft: Draft): boolean {
    return draft.type !== draft.original?.type || !keepsTiming(draft);
}

export function timingFieldsOf(draft: Draft) {
    const { type, startDate, startTime, endDate, endTime, zone } = draft;
    return {
        type,
        times: hasTime(draft) ? { startTime, endTime, zone } : null,
        extraDays: type === 'appointment' ? daysBetween(startDate, endDate) : 0,
        sheetZone: zone,
    };
}
