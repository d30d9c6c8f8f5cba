const MONTH_FIRST_REGIONS = [
    // These write "March 18, 2027".
    ...['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'CA', 'PH'],
    // These write the year, the month and then the day.
    ...['CN', 'HU', 'JP', 'KP', 'KR', 'LT', 'MN', 'TW'],
];

/**
 * The English that puts day and month in the order of the phone's region. Asking Intl for `en-TH`
 * would not do: where it knows no English for a region, it gives the American order.
 */
export function englishLocale(phoneLocale: string): 'en-US' | 'en-GB' {
    const isMonthFirst = phoneLocale.split('-').some((part) => MONTH_FIRST_REGIONS.includes(part));
    return isMonthFirst ? 'en-US' : 'en-GB';
}
