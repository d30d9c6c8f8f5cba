import type { ComponentType } from 'react';
import type { Server } from './account/request';
import type { TokenVault } from './account/tokenVault';
import type { Files } from './backup/files';
import type { Billing } from './billing';
import type { PhoneCalendar } from './calendar/phoneCalendar';
import type { Confirm, PagerProps, PickerProps } from './controls';
import type { Push } from './push';
import type { Region } from './region';
import type { Notifier } from './reminders/notifier';
import type { KeyValueStorage } from './storage';
import type { Transcriber } from './transcriber';
import type { Widget } from './widget';

/** All that the app needs from the phone. An entry point hands it to `<App>`. */
export type Services = {
    server: Server;
    storage: KeyValueStorage;
    tokenVault: TokenVault;
    readRegion: () => Region;
    calendar: PhoneCalendar;
    notifier: Notifier;
    push: Push;
    billing: Billing;
    transcriber: Transcriber;
    widget: Widget;
    files: Files;
    confirm: Confirm;
    Pager: ComponentType<PagerProps>;
    Picker: ComponentType<PickerProps>;
};
