import { birthMoments, type BirthPlace, type CalendarDate } from '@phaseleaf/astro';
import { birthProblem, type Profile, type ProfileUpdate } from '@phaseleaf/contract';
import { i18n } from '@/i18n';

export type BirthFields = Pick<
    ProfileUpdate,
    'birthTime' | 'birthTimeOccurrence' | 'birthTimeSource'
> & {
    birthDate: CalendarDate | null;
    birthPlace: BirthPlace | null;
};

export type CompleteBirth = BirthFields & { birthDate: CalendarDate; birthPlace: BirthPlace };

export type BirthErrors = Partial<Record<'birthDate' | 'birthPlace' | 'birthTime', string>>;

export function fieldsOf(profile: Profile): BirthFields {
    if (profile.birthDate === null) {
        return { birthDate: null, birthPlace: null, birthTime: null, birthTimeSource: 'known' };
    }
    const { birthDate, birthPlace, birthTime, birthTimeOccurrence, birthTimeSource } = profile;
    return { birthDate, birthPlace, birthTime, birthTimeOccurrence, birthTimeSource };
}

export function happenedTwice({ birthDate, birthPlace, birthTime, birthTimeSource }: BirthFields) {
    if (!birthDate || !birthPlace || !birthTime || birthTimeSource !== 'known') return false;
    return birthMoments(birthDate, birthTime, birthPlace.tz).length === 2;
}

/** The fields that differ from what is saved. A time and its source count as one. */
export function changedFields<T extends BirthFields>(saved: BirthFields, fields: T): Partial<T> {
    const changed: Partial<T> = {};
    if (fields.birthDate !== saved.birthDate) changed.birthDate = fields.birthDate;
    if (fields.birthPlace?.name !== saved.birthPlace?.name) changed.birthPlace = fields.birthPlace;

    const hasOtherTime = fields.birthTimeSource === 'known' && fields.birthTime !== saved.birthTime;
    if (hasOtherTime || fields.birthTimeSource !== saved.birthTimeSource) {
        changed.birthTime = fields.birthTime;
        changed.birthTimeSource = fields.birthTimeSource;
    }
    if (happenedTwice(fields) && fields.birthTimeOccurrence !== saved.birthTimeOccurrence) {
        changed.birthTimeOccurrence = fields.birthTimeOccurrence;
    }
    return changed;
}

/** The birth that these fields describe, or what is wrong with them. */
export function readBirthForm(
    fields: BirthFields,
    now: Date,
): { birth: CompleteBirth } | { errors: BirthErrors } {
    const { birthDate, birthPlace, birthTimeSource } = fields;
    if (!birthDate || !birthPlace) {
        return {
            errors: {
                birthDate: birthDate ? undefined : i18n.t('birth.dateMissing'),
                birthPlace: birthPlace ? undefined : i18n.t('birth.placeMissing'),
            },
        };
    }
    if (happenedTwice(fields) && !fields.birthTimeOccurrence) {
        return { errors: { birthTime: i18n.t('birth.occurrenceMissing') } };
    }

    const timed = { ...fields, birthDate, birthPlace };
    const untimed = { birthDate, birthPlace, birthTime: null, birthTimeSource: 'none' } as const;
    // A time from the test is not checked, since the server works it out for this date and place.
    const problem = birthProblem(birthTimeSource === 'known' ? timed : untimed, now);
    if (problem) return { errors: { [problem.field]: problem.message } };
    return { birth: birthTimeSource === 'none' ? untimed : timed };
}
