import { operatorSections, type Article, type Operator } from './article';

const SECTIONS = [
    {
        heading: 'What stays with you',
        text: 'Your to-dos, notes, appointments, reflections and answers to the birth-time test are kept on your phone. So is the place that you choose as “Where you are”, and we never ask the phone for its location. Phaseleaf sends none of these, nor your other calendar events, to our server. It has no adverts and no tracking.',
    },
    {
        heading: 'Your backup and calendar',
        text: 'If your phone makes backups, your writing is part of them. On Android it goes into a cloud backup only when that is encrypted. Appointments in your phone’s calendar go wherever that calendar syncs, with their details. An export goes where you send it, and anyone who has the file can read it.',
    },
    {
        heading: 'What our server holds',
        text: 'Your e-mail address, birth data, rising sign and purchases. Your sign-ins, with each phone’s notification token. Your friends and invites, past ones included. Your latest readings, and for 30 days your questions to Ask with their answers. A question that gets no date is not kept. We use your data only to run Phaseleaf for you, and we do not sell it.',
    },
    {
        heading: 'Counts that prevent abuse',
        text: 'We count sign-in codes, invites and questions by e-mail address or network address, for about a day. For 30 days we remember that an invite was mailed or declined. These records hold only a scrambled form of each address, and they run their time even if you delete your account.',
    },
    {
        heading: 'What friends see',
        text: 'Your e-mail address and the match that you share. We never show them your birth date, time or place, but someone determined could estimate when you were born from the match, so join only people you know. If you decline an invite, its sender is not told.',
    },
    {
        heading: 'When you invite someone',
        text: 'We keep their address with your invite, and may send them one e-mail that names yours.',
    },
    {
        heading: 'When you speak',
        text: 'The microphone in Ask uses your phone’s own speech recognition, which may send the audio to the phone’s maker. We receive only the text.',
    },
    {
        heading: 'When something fails',
        text: 'The app keeps a log of its last 100 errors on your phone, without any of your writing. It reaches us only if you share it with us.',
    },
    {
        heading: 'Who else takes part',
        text: 'Our hosting and mail providers store the server’s data and deliver its e-mails. Your app store takes payments, and we never see your card. The notification that a friend has joined travels through Apple or Google, with that friend’s address.',
    },
    {
        heading: 'Changing and deleting',
        text: 'In Settings you can correct your birth data, export your writing and delete your account. Deleting removes everything on our server that names you, and your writing on that phone. A copy of the server’s data can remain in our backups until they are replaced.',
    },
];

export function privacyArticle(operator: Operator): Article {
    return { title: 'Privacy', sections: [...SECTIONS, ...operatorSections(operator)] };
}
