import type { Sign } from '@phaseleaf/astro';

export const MOON_SIGN_LINES: Record<Sign, string> = {
    Aries: 'The moon is crossing Aries, the first of the twelve stretches of sky called signs. People take these two or three days to be quick and bold, and good for getting started.',
    Taurus: 'The moon spends two or three days in each sign, or twelfth of the sky, and has reached Taurus. This stay is known for a slower pace, good food and familiar comforts.',
    Gemini: 'For a couple of days the moon is in the stretch of sky called Gemini. It is said to make people curious and talkative, with several things on the go at once.',
    Cancer: 'The moon is passing through Cancer, the part of the sky that tradition calls its home. People link these few days with tender feelings and a wish to stay close to what they know.',
    Leo: 'On its monthly lap of the sky, the moon has come to the sign of Leo. Astrologers read these two or three days as warm, playful and fond of an audience.',
    Virgo: 'The moon is crossing Virgo, one of the twelve stretches of sky called signs. Its short stay here is thought to suit sorting, mending and being useful in small ways.',
    Libra: 'The moon moves to a new sign, or twelfth of the sky, every two or three days. In Libra it is linked with fairness, good manners and a wish for company.',
    Scorpio:
        'For a couple of days the moon is in the stretch of sky called Scorpio. People take it as a private, searching time, when small talk wears thin and honesty is welcome.',
    Sagittarius:
        'On its monthly lap of the sky, the moon has reached the sign of Sagittarius. These few days are known for optimism, frank opinions and an urge to go somewhere new.',
    Capricorn:
        'The moon is passing through Capricorn, one of the twelve stretches of sky called signs. By tradition these are two or three steady, practical days, good for finishing what you began.',
    Aquarius:
        'The moon spends two or three days in each sign, or twelfth of the sky, and is now in Aquarius. Astrologers link this with cool heads, odd ideas and time among friends.',
    Pisces: 'The moon is crossing Pisces, the last of the twelve stretches of sky called signs. Its few days here are said to be soft and dreamy, better for imagining than for organising.',
};
