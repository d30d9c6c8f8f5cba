import { birthTimeForRisingSign, type Sign } from '@phaseleaf/astro';
import type { FullProfile, Profile } from '@phaseleaf/contract';
import type { TakenTest } from './birthTest';
import { scoreAnswers, type TestResult } from './scoring';

/** The answers stay on the phone that took the test, so any other has no confidence to show. */
export type ShownResult = Omit<TestResult, 'confidence'> & { confidence?: number };

/** Without a known time, a rising sign can only have come from the test. */
export function testedSignOf({ birthTimeSource, risingSign }: Profile): Sign | null {
    return birthTimeSource === 'known' ? null : risingSign;
}

/** The result of this phone's answers, or else the one that another phone left in the profile. */
export function latestResult(taken: TakenTest | null, profile: FullProfile): ShownResult | null {
    if (!taken) return resultInProfile(profile);

    const own = scoreAnswers(taken.answers, profile.birthDate, profile.birthPlace);
    const wasRetakenElsewhere =
        taken.isInProfile &&
        profile.birthTimeSource === 'none' &&
        profile.risingSign !== own.risingSign;
    return wasRetakenElsewhere ? (resultInProfile(profile) ?? own) : own;
}

function resultInProfile(profile: FullProfile): ShownResult | null {
    const risingSign = testedSignOf(profile);
    if (!risingSign) return null;
    const time = birthTimeForRisingSign(risingSign, profile.birthDate, profile.birthPlace);
    return time && { risingSign, ...time };
}
