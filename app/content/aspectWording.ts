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
        ],
    },
    sextile: {
        mood: 'easy',
        title: 'get along',
        sightings: [
            'are two signs apart, a friendly distance',
            'sit a comfortable sixth of a circle apart',
            'make a gentle angle of about 60 degrees',
        ],
    },
    square: {
        mood: 'tense',
        title: 'are at odds',
        sightings: [
            'stand at a right angle, seen from Earth',
            'are an awkward quarter of a circle apart',
            'make a sharp corner in our sky',
        ],
    },
    trine: {
        mood: 'easy',
        title: 'are in step',
        sightings: [
            'are a third of a circle apart, the easiest angle',
            'make a wide, relaxed angle in our sky',
            'keep an easy distance of four signs',
        ],
    },
    opposition: {
        mood: 'tense',
        title: 'face each other',
        sightings: [
            'are on opposite sides of our sky',
            'have Earth in between them',
            'sit across the sky like two ends of a seesaw',
        ],
    },
};

/** One for each planet, so that no two aspects of the same planet have to share one. */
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
];
