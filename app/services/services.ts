import type { ComponentType } from 'react';
import type { Server } from './api/request';
import type { Billing } from './ports/billing';
import type { Confirm, PagerProps, PickerProps } from './ports/controls';
import type { Files } from './ports/files';
import type { KeyValueStorage } from './ports/keyValueStorage';
import type { LogError } from './ports/logError';
import type { Notifier } from './ports/notifier';
import type { PhoneCalendar } from './ports/phoneCalendar';
import type { Push } from './ports/push';
import type { Region } from './ports/region';
import type { TokenVault } from './ports/tokenVault';
import type { Transcriber } from './ports/transcriber';
import type { Widget } from './ports/widget';

/** All that the app needs from the phone. An entry point hands it to `<App>`. */
export type Services = {
    server: Server;
    logError: LogError;
    /** The latest failures as text, newest first. It is empty when there are none. */
    readErrorLog: () => Promise<string>;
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

/** What a store needs of them. */
export type StorageServices = Pick<Services, 'storage' | 'logError'>;
