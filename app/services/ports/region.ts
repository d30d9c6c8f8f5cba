/** The phone's settings that decide which day it is and how dates are written. */
export type Region = {
    /** An IANA name, such as `Europe/London`, or an offset, such as `GMT+05:30`. */
    zone: string;
    /** The phone's language and region, such as `th-TH`. Only the region shapes a date. */
    locale: string;
    uses24Hours: boolean;
    /** 0 is Sunday. */
    firstWeekday: number;
};
