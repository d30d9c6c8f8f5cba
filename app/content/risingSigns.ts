import type { Sign } from '@phaseleaf/astro';

export const RISING_SIGN_TEXTS: Record<Sign, string> = {
    Aries: 'You tend to arrive first and ask questions on the way. People meet someone direct, quick and easy to read, who would sooner make a start and correct it than sit through another discussion.',
    Taurus: 'There is something settled about you that slows a room down. You take your time, trust what you can touch and stay once you have decided, so people often lean on you early.',
    Gemini: 'Curiosity gets through the door ahead of you. You meet the world by talking to it, pick things up quickly and can find something to ask almost anyone, often while doing two other things.',
    Cancer: 'You test the water before you get in. People notice a gentle, watchful manner, and soon afterwards that you have remembered how they take their tea and saved them a seat.',
    Leo: 'People tend to know when you have come in. You lead with warmth and a little theatre, give praise generously and do your best work when somebody is there to see it.',
    Virgo: 'You notice the loose thread before anyone else does. At first you can seem quiet and exact, and your way of showing that you like someone is usually to make yourself useful.',
    Libra: 'Putting people at ease comes naturally to you. You have an eye for what goes together and an ear for both sides, which makes you good company and sometimes slow with a menu.',
    Scorpio:
        'You take in far more than you give away. People sense a steady, searching attention and may need a while to know you, but those who do tend to trust you with anything.',
    Sagittarius:
        'You come across as someone on the way to somewhere interesting. Frank, cheerful and hard to fence in, you treat a wrong turning as the best part of the story.',
    Capricorn:
        'Strangers often assume that you are in charge. You start out composed and a little formal, keep your word without fuss and save a dry sense of humour for those who stay.',
    Aquarius:
        'You are friendly with nearly everyone and quite like nobody else. Standing slightly to one side suits you, because from there you can see how the whole thing might be done differently.',
    Pisces: 'You catch the mood of a room before anyone has spoken. People find you gentle, imaginative and easy to confide in, even when part of you is clearly somewhere else.',
};
