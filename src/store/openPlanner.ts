import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlannerData } from '../domain/types';
import type { Services } from '../platform/services';
import { openDatabase } from '../storage/database';
import { loadPlannerData } from '../storage/loadPlannerData';
import { createClockStore, type ClockStore } from './createClockStore';
import { createCommands, type Commands } from './createCommands';
import { createDataWriter } from './createDataWriter';

export interface Planner {
  services: Services;
  dataStore: Pick<StoreApi<PlannerData>, 'getState' | 'getInitialState' | 'subscribe'>;
  clockStore: ClockStore;
  commands: Commands;
}

/** Opens the database and loads all of it. On failure, closes the connection and rethrows. */
export async function openPlanner(services: Services): Promise<Planner> {
  const connection = await services.openDatabase();
  try {
    const database = await openDatabase(connection);
    const data = await loadPlannerData(database, services.getDeviceInfo());
    const dataStore = createStore(() => data);
    return {
      services,
      dataStore,
      clockStore: createClockStore(services),
      commands: createCommands(createDataWriter(database, dataStore), services),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
