import type { ComponentType } from 'react';
import type { Files } from './backup/files';
import type { PhoneCalendar } from './calendar/phoneCalendar';
import type { Confirm, PagerProps, PickerProps } from './controls';
import type { Region } from './region';
import type { Notifier } from './reminders/notifier';
import type { KeyValueStorage } from './storage';

/** All that the app needs from the phone. An entry point hands it to `<App>`. */
export type Services = {
    storage: KeyValueStorage;
    readRegion: () => Region;
    calendar: PhoneCalendar;
    notifier: Notifier;
    files: Files;
    confirm: Confirm;
    Pager: ComponentType<PagerProps>;
    Picker: ComponentType<PickerProps>;
};
