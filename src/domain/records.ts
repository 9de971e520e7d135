import { groupByKey } from './collections';
import { compareBySortOrder } from './profiles';
import { compareSegments } from './segments';
import type { Commitment, DayNote, Profile, Rotation, Schedule, ShiftSegment } from './types';

/** A rotation as files and tables hold it, with its segments elsewhere. */
export type RotationRecord = Omit<Rotation, 'segments'>;

/** Schedules as flat lists that refer to each other by id, as in files and tables. */
export interface ScheduleRecords {
  profiles: Profile[];
  rotations: RotationRecord[];
  segments: ShiftSegment[];
  commitments: Commitment[];
  notes: DayNote[];
}

export function extractRotationRecord({
  segments: _segments,
  ...record
}: Rotation): RotationRecord {
  return record;
}

export function flattenSchedules(schedules: readonly Schedule[]): ScheduleRecords {
  const rotations = schedules.flatMap((schedule) => schedule.rotations);
  return {
    profiles: schedules.map(({ profile }) => profile),
    rotations: rotations.map(extractRotationRecord),
    segments: rotations.flatMap(({ segments }) => segments),
    commitments: schedules.flatMap(({ commitments }) => commitments),
    notes: schedules.flatMap(({ notes }) => notes),
  };
}

/** Rotations, commitments and notes keep their order. Records without a parent are dropped. */
export function assembleSchedules(records: ScheduleRecords): Schedule[] {
  const segmentsByRotationId = groupByKey(records.segments, ({ rotationId }) => rotationId);
  const rotations = records.rotations.map((record) => ({
    ...record,
    segments: segmentsByRotationId.get(record.id)?.sort(compareSegments) ?? [],
  }));
  const rotationsByProfileId = groupByKey(rotations, ({ profileId }) => profileId);
  const commitmentsByProfileId = groupByKey(records.commitments, ({ profileId }) => profileId);
  const notesByProfileId = groupByKey(records.notes, ({ profileId }) => profileId);

  return records.profiles
    .map((profile) => ({
      profile,
      rotations: rotationsByProfileId.get(profile.id) ?? [],
      commitments: commitmentsByProfileId.get(profile.id) ?? [],
      notes: notesByProfileId.get(profile.id) ?? [],
    }))
    .sort(compareBySortOrder);
}
