import { act, render, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { PlannerData } from '../domain/types';
import type { DeviceInfo } from '../platform/services';
import { App } from '../shell/App';
import { openDatabase } from '../storage/database';
import { loadPlannerData } from '../storage/loadPlannerData';
import { replacePlannerData } from '../storage/writePlannerData';
import { createFakeServices, type FakeServicesOptions } from './createFakeServices';
import { openTestDatabase } from './openTestDatabase';

export interface RenderAppOptions extends FakeServicesOptions {
  /** Stored before the app starts. Without it, the app starts as a fresh install. */
  data?: PlannerData;
}

/** Renders the whole app on real SQLite and fake services, and waits until it has loaded. */
export async function renderApp({ data, ...options }: RenderAppOptions = {}) {
  const connection = options.connection ?? (await openTestDatabase());
  if (data) {
    await replacePlannerData(await openDatabase(connection), data);
  }
  const fakes = createFakeServices({ ...options, connection });

  // React Native's Jest preset replaces AppState with mock functions.
  const addAppStateListener = jest.mocked(AppState.addEventListener);
  const appStateListeners = new Set<Parameters<typeof AppState.addEventListener>[1]>();
  addAppStateListener.mockImplementation((type, listener) => {
    if (type === 'change') {
      appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
  });

  await render(<App services={fakes.services} />);
  await waitFor(() => expect(fakes.isSplashScreenVisible()).toBe(false));

  return {
    ...fakes,
    connection,
    async readStoredData(): Promise<PlannerData> {
      const { weekStart, hour24 } = fakes.services.getDeviceInfo();
      return loadPlannerData(await openDatabase(connection), { weekStart, hour24 });
    },
    /** Applies `changes` as if they had happened while the app was in the background. */
    async returnToForeground(changes: Partial<DeviceInfo> & { now?: string } = {}) {
      const { now, ...deviceChanges } = changes;
      if (now) {
        fakes.setCurrentTime(now);
      }
      fakes.setDeviceInfo(deviceChanges);
      await act(async () => appStateListeners.forEach((listener) => listener('active')));
    },
    tapWidget: () => act(async () => fakes.emitWidgetOpen()),
  };
}
