import { flattenSchedules } from './records';
import type { Schedule } from './types';

export interface RecordCounts {
  profileCount: number;
  /** A stored segment counts as one shift, however often it occurs. */
  shiftCount: number;
  exceptionCount: number;
  commitmentCount: number;
  noteCount: number;
}

export function countRecords(schedules: readonly Schedule[]): RecordCounts {
  const { profiles, rotations, segments, commitments, notes } = flattenSchedules(schedules);
  return {
    profileCount: profiles.length,
    shiftCount: segments.length,
    exceptionCount: rotations.filter(({ isBase }) => !isBase).length,
    commitmentCount: commitments.length,
    noteCount: notes.length,
  };
}
