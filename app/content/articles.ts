export type Article = { title: string; sections: { heading: string; text: string }[] };

export const PRIVACY: Article = {
    title: 'Privacy',
    sections: [
        {
            heading: 'What stays with you',
            text: 'Your notes, appointments, reflections and test answers are kept on this phone. Phaseleaf never sends them, or your other calendar events, to our server. It has no adverts and no tracking.',
        },
        {
            heading: 'Your backup and calendar',
            text: 'If your phone makes backups, your writing is part of them. On Android it goes into a cloud backup only when that is encrypted. Appointments in your phone’s calendar go wherever that calendar syncs, with their details.',
        },
        {
            heading: 'What our server holds',
            text: 'Your e-mail address, birth data, rising sign and purchases. Your sign-ins, with each phone’s notification token. Your friends and invites, past ones included. Your latest readings, and for 30 days your questions to Ask with their answers. Deleting your account removes all of it. To limit abuse we also count requests by a scrambled form of your network address, for a few hours.',
        },
        {
            heading: 'What friends see',
            text: 'Your e-mail address and the match that you share. We never show them your birth date, time or place, but someone determined could estimate when you were born from the match, so join only people you know.',
        },
        {
            heading: 'When you speak',
            text: 'The microphone in Ask uses your phone’s own speech recognition, which may send the audio to the phone’s maker. We receive only the text.',
        },
    ],
};

export const CREDITS: Article = {
    title: 'Credits',
    sections: [
        {
            heading: 'Places',
            text: 'Filtered and reformatted from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence (creativecommons.org/licenses/by/4.0).',
        },
        {
            heading: 'The sky',
            text: 'Positions are computed with Astronomy Engine by Don Cross, under the MIT licence.',
        },
        {
            heading: 'Clocks',
            text: 'Time zones and their history come from the IANA Time Zone Database.',
        },
        {
            heading: 'Type and icons',
            text: 'Noto Serif by the Noto Project Authors and Manrope by Mikhail Sharanda, under the SIL Open Font Licence. Feather icons by Cole Bemis, under the MIT licence.',
        },
    ],
};
