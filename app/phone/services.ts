import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createErrorLog } from '@/services/errorLog/errorLog';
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
    const { logError, readErrorLog } = createErrorLog(AsyncStorage, describeBuild());

    return {
        server: { url: serverUrl, fetch },
        logError,
        readErrorLog,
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

/** Such as `Phaseleaf 1.0.0 (42) on ios 27.0`. Android gives its API level as the version. */
function describeBuild(): string {
    const config = Constants.expoConfig;
    const number = Platform.OS === 'ios' ? config?.ios?.buildNumber : config?.android?.versionCode;
    return `${config?.name} ${config?.version} (${number}) on ${Platform.OS} ${Platform.Version}`;
}
