import type { WidgetTimelineEntry } from 'expo-widgets';

import { buildWidgetView } from './buildWidgetView';
import type { IosWidgetProps } from './IosWidget';
import type { WidgetSnapshot } from './snapshotTypes';

/** WidgetKit shows each entry from its date on, without running the app. */
export function buildIosTimeline(snapshot: WidgetSnapshot): WidgetTimelineEntry<IosWidgetProps>[] {
  return snapshot.entries.map(({ startUtc }) => ({
    date: new Date(startUtc),
    props: {
      light: buildWidgetView(snapshot, startUtc, 'light'),
      dark: buildWidgetView(snapshot, startUtc, 'dark'),
    },
  }));
}
