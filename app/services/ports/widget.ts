import type { WidgetSituation } from '../widget/widgetSheets';

/** Today's sheet on the home screen. */
export type Widget = { refresh(situation: WidgetSituation): Promise<void> };
