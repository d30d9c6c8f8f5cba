import type { Planet } from '@phaseleaf/astro';

export const RETROGRADE_LINES: Record<Exclude<Planet, 'Sun' | 'Moon'>, string> = {
    Mercury:
        'Mercury seems to move backwards for about three weeks as it overtakes Earth. People take it as a cue to reread messages, confirm plans and allow extra time for getting about.',
    Venus: 'Venus is passing between us and the sun, so for six weeks it appears to reverse. By tradition, this is a time to think again about who and what you value.',
    Mars: 'Earth is overtaking Mars, which makes it look as if it is slipping backwards for ten weeks or so. Astrologers suggest pacing yourself and asking what deserves your effort.',
    Jupiter:
        'For four months Jupiter appears to retrace its steps, like a slower train seen from a faster one. It is read as a pause to ask which of your hopes still fit.',
    Saturn: 'Seen from our faster orbit, Saturn drifts backwards for over four months of each year. Many use the time to review their duties and the rules they live by.',
    Uranus: 'Uranus looks as though it is backing up, a trick of Earth’s own motion that lasts five months. It is linked with changes that you think through privately before anyone sees them.',
    Neptune:
        'Distant Neptune seems to slide the wrong way for about five months a year. In astrology, this is when the mist thins and wishes are easier to tell from facts.',
    Pluto: 'Nearly half of every year, Pluto appears to creep backwards as Earth swings past. The usual reading is a slow clear-out of whatever you have outgrown.',
};
