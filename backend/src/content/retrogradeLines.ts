import type { QuickPlanet } from './topics';

export const RETROGRADE_LINES: Record<QuickPlanet, Record<'begins' | 'lasts' | 'ends', string>> = {
    Mercury: {
        begins: 'Allow some slack in your arrangements for the next three weeks.',
        lasts: 'Second drafts and second looks are time well spent.',
        ends: 'A stalled conversation may be worth another try after that.',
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
