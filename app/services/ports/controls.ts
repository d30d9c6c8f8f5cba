import type { ReactElement, Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export type PagerHandle = {
    /** Slides to a page. Only for a pager at rest: during a slide, iOS overwrites it. */
    setPage: (index: number) => void;
};

export type PagerProps = {
    ref: Ref<PagerHandle>;
    initialPage: number;
    /** The pager writes its scroll position here: 3.25 is a quarter of the way from page 3 to 4. */
    position: SharedValue<number>;
    onPageSelected: (index: number) => void;
    /** A drag or a slide has begun. iOS does not report the slide that `setPage` starts. */
    onMove: () => void;
    onRest: () => void;
    children: ReactElement[];
};

/** A date or time picker that is open while it is mounted. Values are `YYYY-MM-DD` or `HH:MM`. */
export type PickerProps = {
    mode: 'date' | 'time';
    title: string;
    value: string;
    firstDate: string;
    lastDate: string;
    locale: string;
    uses24Hours: boolean;
    /** 0 is Sunday. */
    firstWeekday: number;
    onPick: (value: string) => void;
    onCancel: () => void;
};

type Question = { title: string; message: string; yes: string; no: string };

/** Asks before something that cannot be undone. Dismissing the dialog means no. */
export type Confirm = (question: Question) => Promise<boolean>;
