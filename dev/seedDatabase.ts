import { parseBackup } from '../src/backup/parseBackup';
import type { PlannerData, Settings } from '../src/domain/types';
import { openExpoDatabase } from '../src/platform/expo/openExpoDatabase';
import { openDatabase } from '../src/storage/database';
import { replacePlannerData } from '../src/storage/writePlannerData';
import householdBackup from '../src/testing/fixtures/household.json';

function convertBackup(backup: object): PlannerData {
  const result = parseBackup(new TextEncoder().encode(JSON.stringify(backup)));
  if (!result.ok) {
    throw new Error(`The seed is not a valid backup: ${result.errorMessage}`);
  }
  return result.data;
}

async function loadSample(sample: string, settings: Settings): Promise<PlannerData> {
  switch (sample) {
    case 'empty':
      return { schedules: [], settings };
    case 'household':
      return { ...convertBackup(householdBackup), settings };
    case 'custom': {
      // The end-to-end fixture answers this request with a backup or with PlannerData.
      const seed: PlannerData | { format: string } = await (await fetch('/seed.json')).json();
      return 'format' in seed ? convertBackup(seed) : seed;
    }
    default:
      throw new RangeError(`sample must be empty, household or custom, received ${sample}`);
  }
}

/** Replaces the stored data with `sample`. The built-in samples take the device's `settings`. */
export async function seedDatabase(sample: string, { weekStart, hour24 }: Settings): Promise<void> {
  const data = await loadSample(sample, { weekStart, hour24 });
  const connection = await openExpoDatabase();
  await replacePlannerData(await openDatabase(connection), data);
  await connection.close();
}
