import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '@/services/services';
import { billing } from './billing';
import { phoneCalendar } from './calendar';
import { confirm } from './confirm';
import { files } from './files';
import { notifier } from './notifier';
import { Pager } from './Pager';
import { AndroidPicker, IosPicker } from './Picker';
import { push } from './push';
import { readRegion } from './region';
import { tokenVault } from './tokenVault';
import { createTranscriber } from './transcriber';
import { widget } from './widget';

export function createPhoneServices(serverUrl: string): Services {
    const logError: Services['logError'] = (error, message) => console.error(message, error);

    return {
        server: { url: serverUrl, fetch },
        logError,
        storage: AsyncStorage,
        tokenVault,
        readRegion,
        calendar: phoneCalendar,
        notifier,
        push,
        billing,
        transcriber: createTranscriber(logError),
        widget,
        files,
        confirm,
        Pager,
        Picker: Platform.OS === 'ios' ? IosPicker : AndroidPicker,
    };
}
