import type { QuickPlanet } from './topics';

type Stage = 'begins' | 'lasts' | 'ends';

export const RETROGRADE_FACTS: Record<Stage, (planet: QuickPlanet) => string> = {
    begins: (planet) => `${planet} goes retrograde, starting to look as if it moves backwards.`,
    lasts: (planet) =>
        `${planet} is retrograde all week, seeming to drift backwards through the sky.`,
    ends: (planet) => `${planet} ends its retrograde, a spell of seeming to move backwards.`,
};

/** Mercury's spells in a Year reading. The first and last may lie partly outside the year. */
export const RETROGRADES_OF_YEAR = {
    sentence: (spells: string) =>
        `Mercury is retrograde, seeming to move backwards, ${spells}. Leave some slack in the plans you make for those weeks.`,
    begunEarlier: (end: string) => `until ${end}`,
    endingLater: (start: string) => `for three weeks from ${start}`,
};

export const RETROGRADE_ADVICE: Record<QuickPlanet, Record<Stage, string>> = {
    Mercury: {
        begins: 'Allow some slack in your arrangements for the next three weeks.',
        lasts: 'Second drafts and second looks are time well spent.',
        ends: 'A stalled conversation may be worth another try.',
    },
    Venus: {
        begins: 'The next six weeks suit thinking over what you want from other people.',
        lasts: 'Old attachments may come to mind, and remembering does not oblige you to act.',
        ends: 'It may soon be easier to tell what you feel.',
    },
    Mars: {
        begins: 'For a couple of months, repairs may go better than launches.',
        lasts: 'Going back over old ground counts as progress for now.',
        ends: 'A plan that you shelved can come down again.',
    },
};
