import { operatorSections, type Article, type Operator } from './article';

const SECTIONS = [
    {
        heading: 'Using Phaseleaf',
        text: 'By signing in you agree to these terms. If you are too young to agree to them where you live, ask a parent or guardian first. Use an e-mail address that is yours alone, because whoever can read its mail can sign in as you.',
    },
    {
        heading: 'Astrology is for reflection',
        text: 'Moon phases and planet positions are calculated. What we say about them comes from astrological tradition, and is neither a prediction nor medical, legal or financial advice. The birth-time test gives an astrological reading, and does not replace a birth record.',
    },
    {
        heading: 'Your writing',
        text: 'What you write is yours. It is kept on your phone and we have no copy, so we cannot bring it back if the phone is lost or the app is removed. Keep your phone’s backup on, or export your writing from Settings.',
    },
    {
        heading: 'Free and paid',
        text: 'The calendar, notes, appointments, sky, moon cycle and friend matches are always free. Ask, Readings and the moon’s house need a monthly or yearly plan. Ask answers up to 20 questions a day. The birth time from the test comes with a yearly plan or a one-time purchase, and stays unlocked.',
    },
    {
        heading: 'Paying and cancelling',
        text: 'Your app store shows the price, takes the payment and handles refunds. A plan renews until you cancel it there, even if you delete the app or your account. The yearly plan paid monthly commits you to 12 payments. The one-time purchase does not renew. When a plan ends, its features close and your writing stays.',
    },
    {
        heading: 'Fair use',
        text: 'Invite only people who know you. Do not use Phaseleaf to pester anyone, to get into another person’s account or to overload the service. We may limit or close an account that does.',
    },
    {
        heading: 'What you can expect',
        text: 'We take care to keep Phaseleaf accurate and running, but it can have faults and outages. A phone can delay or drop a reminder, so do not rely on one alone for something vital. Nothing here takes away rights that the law gives you.',
    },
    {
        heading: 'Changes and leaving',
        text: 'Phaseleaf and these terms may change, and the current terms are always in Settings. You can delete your account there at any time.',
    },
];

export function termsArticle(operator: Operator): Article {
    return { title: 'Terms', sections: [...SECTIONS, ...operatorSections(operator)] };
}
