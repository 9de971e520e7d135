import { File, Paths } from 'expo-file-system';

import type { WidgetSnapshot } from '../../widget/snapshotTypes';

// Both calls are synchronous, and the app and the headless task share one JavaScript thread, so a
// read never overlaps a write.

function getSnapshotFile(): File {
  return new File(Paths.document, 'widget-snapshot.json');
}

export function writeSnapshotFile(snapshot: WidgetSnapshot): void {
  const file = getSnapshotFile();
  file.create({ overwrite: true });
  file.write(JSON.stringify(snapshot));
}

/** Returns null before the first write, after an interrupted write, and for another version. */
export function readSnapshotFile(): WidgetSnapshot | null {
  const file = getSnapshotFile();
  if (!file.exists) return null;
  try {
    const snapshot: WidgetSnapshot = JSON.parse(file.textSync());
    return snapshot.version === 1 ? snapshot : null;
  } catch (error) {
    console.warn('Reading the widget snapshot failed', error);
    return null;
  }
}
