const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

const COUNTRIES = LETTERS.flatMap((first) =>
    LETTERS.flatMap((second) => regionNames.of(first + second) ?? []),
);

const CITIES_WITH_A_ZONE = Intl.supportedValuesOf('timeZone').map((zone) =>
    zone.replace(/.*\//, ''),
);

const OTHER_DESTINATIONS = `
    Europe, Asia, Africa, America, the US, the States, the UK, England, Scotland, Wales, Cornwall,
    California, Florida, Hawaii, Vegas, San Francisco, Miami, Barcelona, Venice, Florence, Edinburgh,
    Bali, Goa, Delhi, Mumbai, Kyoto, Cape Town, Disneyland, Disney World, the coast, the mountains`;

/** Going to one of these is travel. */
export const PLACES = [...COUNTRIES, ...CITIES_WITH_A_ZONE, ...OTHER_DESTINATIONS.split(',')];
