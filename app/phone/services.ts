import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '@/services/services';
import { phoneCalendar } from './calendar';
import { confirm } from './confirm';
import { files } from './files';
import { notifier } from './notifier';
import { Pager } from './Pager';
import { AndroidPicker, IosPicker } from './Picker';
import { readRegion } from './region';

export const phoneServices: Services = {
    storage: AsyncStorage,
    readRegion,
    calendar: phoneCalendar,
    notifier,
    files,
    confirm,
    Pager,
    Picker: Platform.OS === 'ios' ? IosPicker : AndroidPicker,
};
