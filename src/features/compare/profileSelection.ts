import { MAX_COMPARED_PROFILES, MIN_COMPARED_PROFILES } from '../../domain/freeWindows';
import type { Schedule } from '../../domain/types';

/**
 * Returns the picked schedules in list order. Returns the first four when `pickedIds` is null, or
 * when deletions have left too few of the picked ones.
 */
export function selectSchedules(
  schedules: readonly Schedule[],
  pickedIds: readonly string[] | null,
): Schedule[] {
  const defaultSchedules = schedules.slice(0, MAX_COMPARED_PROFILES);
  if (pickedIds === null) return defaultSchedules;
  const picked = schedules.filter(({ profile }) => pickedIds.includes(profile.id));
  const hasDeletedProfile = picked.length < pickedIds.length;
  return hasDeletedProfile && picked.length < MIN_COMPARED_PROFILES ? defaultSchedules : picked;
}

export function findSelectionError(selectedCount: number): string | null {
  if (selectedCount < MIN_COMPARED_PROFILES)
    return `Pick at least ${MIN_COMPARED_PROFILES} profiles`;
  if (selectedCount > MAX_COMPARED_PROFILES) return `Pick up to ${MAX_COMPARED_PROFILES} profiles`;
  return null;
}
