import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { renderAndroidWidget } from '../../widget/AndroidWidget';
import { readSnapshotFile } from './widgetSnapshotFile';

/**
 * Registers the headless task that Android runs when a widget is added or resized and at each
 * update period. It draws from the stored snapshot and does not open the database.
 */
export function registerWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderAndroidWidget(readSnapshotFile(), Date.now(), widgetInfo));
  });
}
