import { AppState } from 'react-native';

import { readClockState } from '../store/createClockStore';
import type { Planner } from '../store/openPlanner';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

/**
 * Publishes a snapshot at start, after each data change, when the device date or zone changes, and
 * on return to the foreground. Returns the function that stops it.
 */
export function startWidgetSync({ services, dataStore, clockStore }: Planner): () => void {
  let lastPublish = Promise.resolve();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  async function publishSnapshot() {
    try {
      const { nowUtc, deviceTimeZone } = readClockState(services);
      const snapshot = buildWidgetSnapshot(dataStore.getState(), nowUtc, deviceTimeZone);
      await services.publishWidgetSnapshot(snapshot);
    } catch (error) {
      // The data is already stored, and the next change or return to the foreground retries.
      console.warn('Publishing the widget snapshot failed', error);
    }
  }

  /** Defers to a later task, so that the screen renders a save first and bursts publish once. */
  function schedulePublish() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      lastPublish = lastPublish.then(publishSnapshot);
    }, 0);
  }

  const unsubscribeFromData = dataStore.subscribe(schedulePublish);
  const unsubscribeFromClock = clockStore.subscribe((clock, previous) => {
    if (clock.today !== previous.today || clock.deviceTimeZone !== previous.deviceTimeZone) {
      schedulePublish();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') schedulePublish();
  });
  schedulePublish();

  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromData();
    unsubscribeFromClock();
    appStateSubscription.remove();
  };
}
