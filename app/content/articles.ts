import { privacyArticle, termsArticle, type Article, type Operator } from '@phaseleaf/contract';

/** Set when the app is built. */
const OPERATOR: Operator = {
    name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
};

export const PRIVACY = privacyArticle(OPERATOR);

export const TERMS = termsArticle(OPERATOR);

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
