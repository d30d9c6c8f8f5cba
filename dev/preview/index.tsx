import { createStandInBilling } from '@phaseleaf/dev-stand-ins/billing';
import { createStandInCalendar } from '@phaseleaf/dev-stand-ins/calendar';
import { alsoPrinting } from '@phaseleaf/dev-stand-ins/logError';
import { createStandInNotifier } from '@phaseleaf/dev-stand-ins/notifier';
import { createStandInPush } from '@phaseleaf/dev-stand-ins/push';
import { createStandInTokenVault } from '@phaseleaf/dev-stand-ins/tokenVault';
import { createStandInTranscriber } from '@phaseleaf/dev-stand-ins/transcriber';
import { TypedPicker } from '@phaseleaf/dev-stand-ins/TypedPicker';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { readRegion } from '@/phone/region';
import { createErrorLog } from '@/services/errorLog/errorLog';
import type { Services } from '@/services/services';
import { browserFiles } from './browserFiles';
import { DragPager } from './DragPager';
import './keepFocus';
import './preview.css';

const errorLog = createErrorLog(AsyncStorage, 'the preview');

const services: Services = {
    server: { url: process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:8080`, fetch },
    logError: alsoPrinting(errorLog.logError),
    readErrorLog: errorLog.readErrorLog,
    storage: AsyncStorage,
    tokenVault: createStandInTokenVault(AsyncStorage),
    readRegion,
    calendar: createStandInCalendar(AsyncStorage, () => window.confirm('Allow calendar access?')),
    notifier: createStandInNotifier(() => window.confirm('Allow notifications?')),
    push: createStandInPush(),
    billing: createStandInBilling(),
    transcriber: createStandInTranscriber(),
    widget: { refresh: async () => {} },
    files: browserFiles,
    confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    Pager: DragPager,
    Picker: TypedPicker,
};

registerRootComponent(() => <App services={services} />);
