import { flattenSchedules } from '../domain/records';
import type { IdGenerator, Schedule } from '../domain/types';

type RecordKind = 'rotations' | 'segments' | 'commitments';
type IdMappers = Record<RecordKind, (fileId: string) => string>;

function mapScheduleIds(schedule: Schedule, profileId: string, mappers: IdMappers): Schedule {
  return {
    profile: { ...schedule.profile, id: profileId },
    rotations: schedule.rotations.map((rotation) => {
      const rotationId = mappers.rotations(rotation.id);
      const segments = rotation.segments.map((segment) => ({
        ...segment,
        id: mappers.segments(segment.id),
        rotationId,
      }));
      return { ...rotation, id: rotationId, profileId, segments };
    }),
    commitments: schedule.commitments.map((commitment) => ({
      ...commitment,
      id: mappers.commitments(commitment.id),
      profileId,
    })),
    notes: [],
  };
}

/** Returns the schedule of a profile file as an unrelated profile. */
export function regenerateIds(incoming: Schedule, generateId: IdGenerator): Schedule {
  const mappers = { rotations: generateId, segments: generateId, commitments: generateId };
  return mapScheduleIds(incoming, generateId(), mappers);
}

/** Deterministic, so that the next import finds the record again. Fits the id limit of 100. */
function createSubstituteId(fileId: string, profileId: string, attemptIndex: number): string {
  return `${fileId.slice(-50)}.${profileId.slice(-36)}.${attemptIndex}`;
}

/** Keeps the ids of a profile file, except those that another profile of `schedules` uses. */
export function resolveIdCollisions(incoming: Schedule, schedules: readonly Schedule[]): Schedule {
  const profileId = incoming.profile.id;
  const ownRecords = flattenSchedules(schedules.filter(({ profile }) => profile.id === profileId));
  const otherRecords = flattenSchedules(
    schedules.filter(({ profile }) => profile.id !== profileId),
  );

  function createIdMapper(kind: RecordKind) {
    const ownIds = new Set(ownRecords[kind].map(({ id }) => id));
    const unavailableIds = new Set(otherRecords[kind].map(({ id }) => id));
    return (fileId: string) => {
      // A substitute outlives the collision that caused it.
      const hasSubstitute =
        !ownIds.has(fileId) && ownIds.has(createSubstituteId(fileId, profileId, 0));
      let id = hasSubstitute ? createSubstituteId(fileId, profileId, 0) : fileId;
      for (let attemptIndex = 0; unavailableIds.has(id); attemptIndex += 1) {
        id = createSubstituteId(fileId, profileId, attemptIndex);
      }
      unavailableIds.add(id);
      return id;
    };
  }

  return mapScheduleIds(incoming, profileId, {
    rotations: createIdMapper('rotations'),
    segments: createIdMapper('segments'),
    commitments: createIdMapper('commitments'),
  });
}
