import { MAX_NAME_LENGTH } from '../domain/limits';
import { getLeastUsedColor } from '../domain/profiles';
import type { IdGenerator, Schedule } from '../domain/types';
import { regenerateIds, resolveIdCollisions } from './profileIds';

/** Returns the stored schedule that a profile file would update. */
export function findStoredSchedule(
  incoming: Schedule,
  schedules: readonly Schedule[],
): Schedule | undefined {
  return schedules.find(({ profile }) => profile.id === incoming.profile.id);
}

/** Returns `name`, or "Me (2)" when a profile is already called "Me". */
export function createUniqueName(name: string, schedules: readonly Schedule[]): string {
  const usedNames = new Set(schedules.map(({ profile }) => profile.name));
  let uniqueName = name;
  for (let copyNumber = 2; usedNames.has(uniqueName); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    uniqueName = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
  }
  return uniqueName;
}

/**
 * Returns the schedule to add for a profile file, with a name and colour that tell it apart. It
 * keeps the file's profile id, by which later files update it, unless that profile is stored already.
 * It also keeps `updatedAt`, so that a later file is compared with this one and not with the import.
 */
export function createImportedSchedule(
  incoming: Schedule,
  schedules: readonly Schedule[],
  generateId: IdGenerator,
): Schedule {
  const schedule = findStoredSchedule(incoming, schedules)
    ? regenerateIds(incoming, generateId)
    : resolveIdCollisions(incoming, schedules);
  const { name, color } = schedule.profile;
  const isColorUsed = schedules.some(
    ({ profile }) => profile.color.toUpperCase() === color.toUpperCase(),
  );
  return {
    ...schedule,
    profile: {
      ...schedule.profile,
      name: createUniqueName(name, schedules),
      color: isColorUsed ? getLeastUsedColor(schedules) : color,
    },
  };
}
