/** The phone's settings that decide which day it is and how dates are written. */
export type Region = {
    /** An IANA name, such as `Europe/London`. */
    zone: string;
    locale: string;
    uses24Hours: boolean;
    /** 0 is Sunday. */
    firstWeekday: number;
};
