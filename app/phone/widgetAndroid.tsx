import { requestWidgetUpdate, type WidgetTaskHandlerProps } from 'react-native-android-widget';
import { createMoonCache } from '@/services/moon/moonCache';
import type { Widget } from '@/services/ports/widget';
import { sheetNow } from '@/services/widget/widgetSheets';
import { AndroidSheet } from '@/widget/AndroidSheet';
import identity from '@/widget/identity.json';
import { readRegion } from './region';

export const androidWidget: Widget = {
    async refresh(situation) {
        const sheet = sheetNow(situation);
        await requestWidgetUpdate({
            widgetName: identity.name,
            renderWidget: (size) => <AndroidSheet sheet={sheet} size={size} />,
        });
    },
};

/** Works from the phone's clock and settings alone, since the app may never have been opened. */
export async function drawOnRequest(request: WidgetTaskHandlerProps): Promise<void> {
    if (request.widgetAction === 'WIDGET_DELETED') return;

    const moon = createMoonCache();
    const sheet = sheetNow({ now: new Date(), region: readRegion(), moon });
    request.renderWidget(<AndroidSheet sheet={sheet} size={request.widgetInfo} />);
}
