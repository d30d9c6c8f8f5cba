import { useState } from 'react';
import { useProfile } from '@/contexts/ProfileContext';
import {
    changedFields,
    fieldsOf,
    readBirthForm,
    type BirthErrors,
    type BirthFields,
} from '@/services/birthTime/birthForm';
import { useProfileRefresh } from './useProfileRefresh';

export type BirthFormState = ReturnType<typeof useBirthForm>;

/** Holds only the edits, so that a field the user has not touched always shows what is saved. */
export function useBirthForm() {
    const saved = fieldsOf(useProfile());
    const [edits, setEdits] = useState<Partial<BirthFields>>({});
    const [errors, setErrors] = useState<BirthErrors>({});
    const fields = { ...saved, ...edits };

    useProfileRefresh();

    function edit(changed: Partial<BirthFields>) {
        // Which of a repeated time it was is asked again after any other change.
        setEdits({ ...edits, birthTimeOccurrence: undefined, ...changed });
        setErrors({});
    }

    function discard() {
        setEdits({});
        setErrors({});
    }

    /** Gives the birth to save, or shows what is wrong and gives null. */
    function validate() {
        const read = readBirthForm(fields, new Date());
        if ('birth' in read) return read.birth;
        setErrors(read.errors);
        return null;
    }

    const isChanged = Object.keys(changedFields(saved, fields)).length > 0;
    return { saved, fields, errors, isChanged, edit, discard, validate };
}
