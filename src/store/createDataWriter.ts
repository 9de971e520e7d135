import type { StoreApi } from 'zustand/vanilla';

import type { PlannerData } from '../domain/types';
import type { PlannerDatabase } from '../storage/database';
import { replacePlannerData, writeChanges } from '../storage/writePlannerData';
import { prepareSchedules } from './prepareSchedule';

/** The only write path. Writes run in call order and publish to the store after their commit. */
export interface DataWriter {
  /** `edit` receives the data as all earlier writes left it, and must not mutate it. */
  applyEdit(edit: (data: PlannerData) => PlannerData): Promise<void>;
  /** `data` must come from `parseBackup`, which has validated it. */
  replaceData(data: PlannerData): Promise<void>;
}

export function createDataWriter(
  database: PlannerDatabase,
  store: StoreApi<PlannerData>,
): DataWriter {
  let lastWrite: Promise<unknown> = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write);
    // The caller receives the rejection; the queue only needs to know that the write has ended.
    lastWrite = result.catch(() => undefined);
    return result;
  }

  return {
    applyEdit: (edit) =>
      enqueueWrite(async () => {
        const previous = store.getState();
        const edited = edit(previous);
        if (edited === previous) return;
        const schedules = prepareSchedules(previous.schedules, edited.schedules);
        const next = { schedules, settings: edited.settings };
        await writeChanges(database, previous, next);
        store.setState(next, true);
      }),
    replaceData: (data) =>
      enqueueWrite(async () => {
        await replacePlannerData(database, data);
        store.setState(data, true);
      }),
  };
}
