import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '../domain/times';
import { readClockState } from '../store/createClockStore';
import type { Planner } from '../store/openPlanner';

/**
 * Refreshes the time, today and the device zone at the start of each minute and on return to the
 * foreground. Returns the function that stops it.
 */
export function startClockSync({ services, clockStore }: Planner): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshClock(): void {
    clearTimeout(timer);
    clockStore.setState(readClockState(services));
    timer = setTimeout(refreshClock, MS_PER_MINUTE - (services.getCurrentTime() % MS_PER_MINUTE));
  }

  refreshClock();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshClock();
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
