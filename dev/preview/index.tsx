import { createStandInCalendar } from '@phaseleaf/dev-stand-ins/calendar';
import { createStandInNotifier } from '@phaseleaf/dev-stand-ins/notifier';
import { TypedPicker } from '@phaseleaf/dev-stand-ins/TypedPicker';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { readRegion } from '@/phone/region';
import type { Services } from '@/services/services';
import { browserFiles } from './browserFiles';
import { DragPager } from './DragPager';
import './preview.css';

const services: Services = {
    storage: AsyncStorage,
    readRegion,
    calendar: createStandInCalendar(AsyncStorage, () => window.confirm('Allow calendar access?')),
    notifier: createStandInNotifier(() => window.confirm('Allow notifications?')),
    files: browserFiles,
    confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    Pager: DragPager,
    Picker: TypedPicker,
};

registerRootComponent(() => <App services={services} />);
