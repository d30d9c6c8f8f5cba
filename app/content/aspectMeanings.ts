import type { Planet } from '@phaseleaf/astro';

export type PlanetPair = `${Planet} ${Planet}`;
export type AspectMood = 'joined' | 'easy' | 'tense';

/** Each phrase must read well after every one of `MEANING_LEAD_INS`. A pair is listed once. */
export const ASPECT_MEANINGS: Partial<Record<PlanetPair, Record<AspectMood, string>>> = {
    'Sun Moon': {
        joined: 'a clean page, with head and heart wanting the same thing',
        easy: 'feeling at home with what you are doing',
        tense: 'a tug between what you want and what you need',
    },
    'Sun Mercury': {
        joined: 'a busy mind and the wish to speak it',
        easy: 'clear thinking and plain words',
        tense: 'more talking than listening',
    },
    'Sun Venus': {
        joined: 'warmth, good company and an eye for lovely things',
        easy: 'being liked without having to try',
        tense: 'a choice between pleasing others and pleasing yourself',
    },
    'Sun Mars': {
        joined: 'the drive to begin something',
        easy: 'steady courage and effort that feels good',
        tense: 'short tempers and an itch to compete',
    },
    'Sun Jupiter': {
        joined: 'high hopes and room to grow',
        easy: 'generosity and doors that open easily',
        tense: 'promising a little more than the day can hold',
    },
    'Sun Saturn': {
        joined: 'taking stock and taking responsibility',
        easy: 'patient effort that adds up',
        tense: 'slow going and a test of patience',
    },
    'Sun Uranus': {
        joined: 'a sudden wish to do things your own way',
        easy: 'a welcome change of routine',
        tense: 'restlessness and plans that change at short notice',
    },
    'Sun Neptune': {
        joined: 'daydreams and softer edges',
        easy: 'imagination and easy kindness',
        tense: 'a foggy sense of where you are heading',
    },
    'Sun Pluto': {
        joined: 'a hard look at what matters most',
        easy: 'the quiet strength to change something',
        tense: 'a contest over who is in charge',
    },
    'Moon Mercury': {
        joined: 'feelings that find their words',
        easy: 'easy talk about how things really are',
        tense: 'thinking one thing and feeling another',
    },
    'Moon Venus': {
        joined: 'tenderness and small comforts',
        easy: 'a gentle mood and pleasant company',
        tense: 'wanting a little more affection than you ask for',
    },
    'Moon Mars': {
        joined: 'feelings that arrive fast and show at once',
        easy: 'the pluck to act on a hunch',
        tense: 'a quick flash of irritation that soon passes',
    },
    'Moon Jupiter': {
        joined: 'a big-hearted few hours',
        easy: 'good humour and an extra place at the table',
        tense: 'too much of a good thing',
    },
    'Moon Saturn': {
        joined: 'a sober mood and a wish for quiet',
        easy: 'calm, and comfort in a routine',
        tense: 'duty getting in the way of comfort',
    },
    'Moon Uranus': {
        joined: 'a mood that turns without warning',
        easy: 'an appetite for something different',
        tense: 'fidgeting and a need for elbow room',
    },
    'Moon Neptune': {
        joined: 'a dreamy spell when moods are catching',
        easy: 'sympathy and a good ear for music',
        tense: 'moods that are hard to put a name to',
    },
    'Moon Pluto': {
        joined: 'feelings that run deeper than they look',
        easy: 'the relief of admitting how you feel',
        tense: 'a small thing touching an old nerve',
    },
    'Mercury Venus': {
        joined: 'kind words and well-turned phrases',
        easy: 'tact and agreeable conversation',
        tense: 'politeness getting ahead of honesty',
    },
    'Mercury Mars': {
        joined: 'quick wits and straight talking',
        easy: 'decisions made briskly and well',
        tense: 'sharp remarks and replies sent too soon',
    },
    'Mercury Jupiter': {
        joined: 'big ideas and long conversations',
        easy: 'curiosity and pleasure in learning',
        tense: 'a grand plan with a few details missing',
    },
    'Mercury Saturn': {
        joined: 'careful thought and few words',
        easy: 'concentration and plans that hold up',
        tense: 'second thoughts and slow replies',
    },
    'Mercury Uranus': {
        joined: 'an idea that comes out of nowhere',
        easy: 'a fresh answer to an old puzzle',
        tense: 'scattered thoughts and things blurted out',
    },
    'Mercury Neptune': {
        joined: 'thinking in pictures more than in facts',
        easy: 'a knack for stories and reading between the lines',
        tense: 'crossed wires and vague arrangements',
    },
    'Mercury Pluto': {
        joined: 'questions that go below the surface',
        easy: 'getting to the bottom of something',
        tense: 'a thought that is hard to put down',
    },
    'Venus Mars': {
        joined: 'attraction and the boldness to show it',
        easy: 'playfulness and an easy spark between people',
        tense: 'friction between people who like each other',
    },
    'Venus Jupiter': {
        joined: 'celebration and open-handed affection',
        easy: 'goodwill and invitations worth accepting',
        tense: 'one treat leading to another',
    },
    'Venus Saturn': {
        joined: 'taking a bond seriously',
        easy: 'loyalty and affection shown in practical ways',
        tense: 'reserve where you hoped for warmth',
    },
    'Venus Uranus': {
        joined: 'a sudden liking for someone or something new',
        easy: 'new faces and refreshing tastes',
        tense: 'a pull between closeness and freedom',
    },
    'Venus Neptune': {
        joined: 'romance and a soft spot for beauty',
        easy: 'being moved by art or by kindness',
        tense: 'seeing people as you wish they were',
    },
    'Venus Pluto': {
        joined: 'caring about something with your whole heart',
        easy: 'honesty that brings people closer',
        tense: 'holding on a little too tightly',
    },
    'Mars Jupiter': {
        joined: 'enthusiasm and a taste for adventure',
        easy: 'confidence and well-timed effort',
        tense: 'biting off more than you can chew',
    },
    'Mars Saturn': {
        joined: 'hard work done one step at a time',
        easy: 'stamina for a long task',
        tense: 'driving with the handbrake on',
    },
    'Mars Uranus': {
        joined: 'a sudden urge to break loose',
        easy: 'the nerve to try another way',
        tense: 'impatience with rules and delays',
    },
    'Mars Neptune': {
        joined: 'acting on an ideal',
        easy: 'effort given gladly to a good cause',
        tense: 'rowing hard without a clear course',
    },
    'Mars Pluto': {
        joined: 'single-minded determination',
        easy: 'the grit to shift something heavy',
        tense: 'a battle of wills',
    },
    'Jupiter Saturn': {
        joined: 'the start of a long, carefully built chapter',
        easy: 'hope and good sense working together',
        tense: 'not knowing whether to grow or hold steady',
    },
    'Jupiter Uranus': {
        joined: 'breakthroughs and wider horizons',
        easy: 'chances that come from odd directions',
        tense: 'an itch to change everything at once',
    },
    'Jupiter Neptune': {
        joined: 'large dreams and shared ideals',
        easy: 'compassion and faith in people',
        tense: 'hopes that run ahead of the facts',
    },
    'Jupiter Pluto': {
        joined: 'ambition on a grand scale',
        easy: 'steady backing for a big change',
        tense: 'strong beliefs pushed a little too hard',
    },
    'Saturn Uranus': {
        joined: 'old structures being rebuilt in new ways',
        easy: 'reform that keeps what already works',
        tense: 'a long argument between the old way and the new',
    },
    'Saturn Neptune': {
        joined: 'a dream meeting the real world',
        easy: 'ideals slowly taking practical shape',
        tense: 'sorting what is real from what was only hoped for',
    },
    'Saturn Pluto': {
        joined: 'a slow rebuilding from the foundations',
        easy: 'endurance and changes made to last',
        tense: 'pressure on arrangements that have had their day',
    },
    'Uranus Neptune': {
        joined: 'a generation imagining things differently',
        easy: 'invention and imagination helping each other over several years',
        tense: 'a long spell of questioning old ideals',
    },
    'Uranus Pluto': {
        joined: 'an era of sweeping change',
        easy: 'new ideas gradually reshaping everyday life',
        tense: 'years of pushing against the way things are',
    },
    'Neptune Pluto': {
        joined: 'a turning point that takes centuries to come round',
        easy: 'a slow shift in what whole generations believe',
        tense: 'old beliefs being tested over a lifetime',
    },
};
