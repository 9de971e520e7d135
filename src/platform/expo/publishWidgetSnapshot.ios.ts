import { createWidget } from 'expo-widgets';

import { buildIosTimeline } from '../../widget/buildIosTimeline';
import { IosWidget } from '../../widget/IosWidget';
import type { WidgetSnapshot } from '../../widget/snapshotTypes';
import { WIDGET_NAME } from '../../widget/widgetIdentifiers';

/** Stores the layout and the timeline in the App Group, and reloads the widget. */
export async function publishWidgetSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  createWidget(WIDGET_NAME, IosWidget).updateTimeline(buildIosTimeline(snapshot));
}
