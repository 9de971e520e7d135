import { parseProfileFile, serializeProfileFile } from '../backup/profileFile';
import type { Schedule } from '../domain/types';
import { DEFAULT_NOW } from './defaultDevice';

/** Returns `schedule` as another device reads it from a profile file. */
export function transferProfile(schedule: Schedule): Schedule {
  const text = serializeProfileFile(schedule, Date.parse(DEFAULT_NOW));
  const result = parseProfileFile(new TextEncoder().encode(text));
  if (!result.ok) throw new Error(`The profile file is invalid: ${result.errorMessage}`);
  return result.data;
}
