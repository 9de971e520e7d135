import { parseBackup } from '../backup/parseBackup';
import type { PlannerData } from '../domain/types';
import household from './fixtures/household.json';

/** Returns the three-profile sample: Me and Partner in London, Sister in Madrid. */
export function readHousehold(): PlannerData {
  const result = parseBackup(new TextEncoder().encode(JSON.stringify(household)));
  if (!result.ok) throw new Error(`household.json is invalid: ${result.errorMessage}`);
  return result.data;
}
