import { createWidget } from 'expo-widgets';
import type { Widget } from '@/services/ports/widget';
import identity from '@/widget/identity.json';
import { IosSheet } from '@/widget/IosSheet';
import { iosTimeline } from '@/widget/iosTimeline';

// This stores the layout, without which the widget is blank, so it does not wait for a refresh.
// On Android the library makes it do nothing.
const daySheet = createWidget(identity.name, IosSheet);

export const iosWidget: Widget = {
    async refresh(situation) {
        daySheet.updateTimeline(iosTimeline(situation));
    },
};
