import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { LogError } from '@/services/ports/logError';
import type { Widget } from '@/services/ports/widget';
import { androidWidget, drawOnRequest } from './widgetAndroid';
import { iosWidget } from './widgetIos';

export const widget: Widget = Platform.OS === 'ios' ? iosWidget : androidWidget;

/** Call at the top level of an entry point: Android runs the task without mounting the app. */
export function registerWidgetTask(logError: LogError): void {
    if (Platform.OS !== 'android') return;
    registerWidgetTaskHandler((request) =>
        drawOnRequest(request).catch((error) => logError(error, 'Could not draw the widget')),
    );
}
