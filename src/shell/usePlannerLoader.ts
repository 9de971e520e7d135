import { useEffect, useRef, useState } from 'react';

import type { Services } from '../platform/services';
import { NewerDatabaseError } from '../storage/migrations';
import { openPlanner, type Planner } from '../store/openPlanner';
import { startWidgetSync } from '../widget/startWidgetSync';
import { startClockSync } from './startClockSync';

type LoadState =
  | { status: 'loading' }
  | { status: 'ready'; planner: Planner }
  | { status: 'failed'; reason: 'unreadableDatabase' | 'newerDatabase' };

async function loadPlanner(services: Services): Promise<LoadState> {
  try {
    return { status: 'ready', planner: await openPlanner(services) };
  } catch (error) {
    const isNewer = error instanceof NewerDatabaseError;
    return { status: 'failed', reason: isNewer ? 'newerDatabase' : 'unreadableDatabase' };
  }
}

/** Opens the database, hides the splash screen, and runs the tasks that live as long as the app. */
export function usePlannerLoader(services: Services) {
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const isRetryingRef = useRef(false);

  useEffect(() => {
    loadPlanner(services).then(setState);
    // A file that cannot be deleted now is deleted at the next start.
    services.files.clearCachedFiles().catch(() => undefined);
  }, [services]);

  useEffect(() => {
    if (state.status !== 'loading') services.hideSplashScreen();
    if (state.status !== 'ready') return undefined;
    const stopClockSync = startClockSync(state.planner);
    const stopWidgetSync = startWidgetSync(state.planner);
    return () => {
      stopClockSync();
      stopWidgetSync();
    };
  }, [services, state]);

  async function retryLoad(): Promise<void> {
    if (isRetryingRef.current) return;
    isRetryingRef.current = true;
    const nextState = await loadPlanner(services);
    isRetryingRef.current = false;
    if (nextState.status === 'failed') {
      services.showToast({ kind: 'error', title: 'Still could not open your data' });
    }
    setState(nextState);
  }

  return { state, retryLoad };
}
