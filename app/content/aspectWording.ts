import type { AspectName } from '@phaseleaf/astro';

import type { AspectMood } from './aspectMeanings';

/** The title and each sighting follow the names of the two planets. */
type AspectWording = { mood: AspectMood; title: string; sightings: readonly string[] };

export const ASPECT_WORDING: Record<AspectName, AspectWording> = {
    conjunction: {
        mood: 'joined',
        title: 'line up',
        sightings: [
            'are passing each other in our sky',
            'share the same patch of sky',
            'look close together from Earth',
            'have drawn level on their way round the sky',
            'are meeting, as seen from here',
        ],
    },
    sextile: {
        mood: 'easy',
        title: 'get along',
        sightings: [
            'are at a friendly angle, seen from Earth',
            'sit a comfortable sixth of a circle apart',
            'make a gentle angle of about 60 degrees',
            'are spaced like clock hands at two o’clock',
            'keep a neighbourly distance in our sky',
        ],
    },
    square: {
        mood: 'tense',
        title: 'are at odds',
        sightings: [
            'stand at a right angle, seen from Earth',
            'are an awkward quarter of a circle apart',
            'make a sharp corner in our sky',
            'are set like clock hands at three o’clock',
            'lie an uneasy 90 degrees apart',
        ],
    },
    trine: {
        mood: 'easy',
        title: 'are in step',
        sightings: [
            'are a third of a circle apart, the easiest angle',
            'make a wide, relaxed angle in our sky',
            'keep an easy distance of 120 degrees',
            'are spread like clock hands at four o’clock',
            'mark two corners of an even triangle round Earth',
        ],
    },
    opposition: {
        mood: 'tense',
        title: 'face each other',
        sightings: [
            'are on opposite sides of our sky',
            'have Earth in between them',
            'sit across the sky like two ends of a seesaw',
            'are half a circle apart',
            'take turns in the sky, one rising as the other sets',
        ],
    },
};

/** Fourteen of these against five sightings, so that no two pairs of planets share both. */
export const MEANING_LEAD_INS: readonly string[] = [
    'People link this with',
    'Astrologers take it to mean',
    'By tradition, that stands for',
    'This is read as a sign of',
    'The pairing is known for',
    'To an astrologer, that suggests',
    'Many associate it with',
    'In astrology, this points to',
    'It is said to go with',
    'Star lore ties this to',
    'The usual reading is',
    'That is thought to signal',
    'Its traditional theme is',
    'For chart readers, it speaks of',
];
