import {
    birthMoments,
    birthTimeForRisingSign,
    type BirthPlace,
    type CalendarDate,
} from '@phaseleaf/astro';
import {
    birthProblem,
    type FullProfile,
    type Profile,
    type ProfileUpdate,
} from '@phaseleaf/contract';
import { i18n } from '@/i18n';
import { scoreAnswers } from './scoring';

export type BirthFields = Pick<
    ProfileUpdate,
    'birthTime' | 'birthTimeOccurrence' | 'birthTimeSource'
> & {
    birthDate: CalendarDate | null;
    birthPlace: BirthPlace | null;
};

export type BirthErrors = Partial<Record<'birthDate' | 'birthPlace' | 'birthTime', string>>;

type Known = { profile: Profile; answers: number[] | undefined; now: Date };

export function birthOf(profile: FullProfile): ProfileUpdate {
    const { birthDate, birthPlace, birthTime, birthTimeOccurrence, birthTimeSource } = profile;
    return { birthDate, birthPlace, birthTime, birthTimeOccurrence, birthTimeSource };
}

export function fieldsOf(profile: Profile): BirthFields {
    if (profile.birthDate !== null) return birthOf(profile);
    return { birthDate: null, birthPlace: null, birthTime: null, birthTimeSource: 'known' };
}

export function happenedTwice({ birthDate, birthPlace, birthTime, birthTimeSource }: BirthFields) {
    if (!birthDate || !birthPlace || !birthTime || birthTimeSource !== 'known') return false;
    return birthMoments(birthDate, birthTime, birthPlace.tz).length === 2;
}

/** What to save for these fields, or what is wrong with them. */
export function readBirthForm(
    fields: BirthFields,
    known: Known,
): { update: ProfileUpdate } | { errors: BirthErrors } {
    const { birthDate, birthPlace } = fields;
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

    const typed = { ...fields, birthDate, birthPlace };
    const update = fields.birthTimeSource === 'known' ? typed : withTestResult(typed, known);
    const problem = birthProblem(update, known.now);
    return problem ? { errors: { [problem.field]: problem.message } } : { update };
}

/** Works the test's sign out again for this date and place, and its time if that is in use. */
function withTestResult(
    { birthDate, birthPlace, birthTimeSource }: ProfileUpdate,
    known: Known,
): ProfileUpdate {
    const { profile, answers } = known;
    const isSameBirth =
        profile.birthDate === birthDate && profile.birthPlace.name === birthPlace.name;
    // After a retake, the new time is taken up only by "Use this time".
    if (isSameBirth && birthTimeSource === 'test') return birthOf(profile);

    // A test taken on another phone left its sign in the profile, but no answers here.
    const earlierSign = profile.birthTimeSource === 'known' ? null : profile.risingSign;
    const sign = answers ? scoreAnswers(answers, birthDate, birthPlace).risingSign : earlierSign;
    const rising = sign && birthTimeForRisingSign(sign, birthDate, birthPlace);
    const birth = { birthDate, birthPlace, risingSign: rising && sign };

    if (!rising || birthTimeSource === 'none')
        return { ...birth, birthTime: null, birthTimeSource: 'none' };
    const { birthTime, birthTimeOccurrence } = rising;
    return { ...birth, birthTime, birthTimeOccurrence, birthTimeSource };
}
