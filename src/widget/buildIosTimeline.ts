import type { WidgetTimelineEntry } from 'expo-widgets';

import { buildWidgetView } from './buildWidgetView';
import type { IosWidgetProps } from './IosWidget';
import type { WidgetSnapshot } from './snapshotTypes';

/**
 * WidgetKit shows each entry from its date on, without running the app. The views are strings,
 * because the native module converts objects property by property on the JavaScript thread.
 */
export function buildIosTimeline(snapshot: WidgetSnapshot): WidgetTimelineEntry<IosWidgetProps>[] {
  return snapshot.entries.map(({ startUtc }) => ({
    date: new Date(startUtc),
    props: {
      light: JSON.stringify(buildWidgetView(snapshot, startUtc, 'light')),
      dark: JSON.stringify(buildWidgetView(snapshot, startUtc, 'dark')),
    },
  }));
}
