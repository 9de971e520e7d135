import { requestWidgetUpdate } from 'react-native-android-widget';

import { renderAndroidWidget } from '../../widget/AndroidWidget';
import type { WidgetSnapshot } from '../../widget/snapshotTypes';
import { WIDGET_NAME } from '../../widget/widgetIdentifiers';
import { writeSnapshotFile } from './widgetSnapshotFile';

/** Stores `snapshot` for the headless task, and redraws each widget on the home screen. */
export async function publishWidgetSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  writeSnapshotFile(snapshot);
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (widgetInfo) => renderAndroidWidget(snapshot, Date.now(), widgetInfo),
  });
}
