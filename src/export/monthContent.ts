import { expandCommitments, type CommitmentOccurrence } from '../domain/commitments';
import { getMonthRange, isDateInRange } from '../domain/dates';
import { hasRepeatingShifts, listRotationDays, type RotationDay } from '../domain/rotations';
import { listScheduleDays, type ScheduleDay } from '../domain/scheduleDays';
import type { Shift } from '../domain/shifts';
import type { DateRange, DayNote, Profile, Schedule, YearMonth } from '../domain/types';
import { removePrivateData } from './privacy';

export interface MonthSelection {
  month: YearMonth;
  /** Adds notes of every kind and private commitments. */
  includePrivateData: boolean;
}

/** What a monthly export may show of one profile. All dates are in the profile's zone. */
export interface MonthContent {
  profile: Profile;
  range: DateRange;
  days: ScheduleDay[];
  /** The active rotation of each date, which carries the exception notes. */
  rotationDays: RotationDay[];
  /** Those that start in the month. */
  shifts: Shift[];
  /** Those that overlap the month. */
  occurrences: CommitmentOccurrence[];
  notes: DayNote[];
  /** False for a roster entered day by day, in which an exception is not a change. */
  hasRepeatingShifts: boolean;
}

/** The only source of the monthly PDF and ICS, so that both pass the same privacy filter. */
export function collectMonthContents(
  schedules: readonly Schedule[],
  { month, includePrivateData }: MonthSelection,
): MonthContent[] {
  const range = getMonthRange(month);
  const visibleSchedules = includePrivateData ? schedules : schedules.map(removePrivateData);
  return visibleSchedules.map((schedule) => {
    const { profile, rotations, notes } = schedule;
    const days = listScheduleDays(schedule, range);
    return {
      profile,
      range,
      days,
      rotationDays: listRotationDays(rotations, range),
      shifts: days.flatMap(({ shifts }) => shifts),
      occurrences: expandCommitments(schedule, range),
      notes: notes.filter(({ date }) => isDateInRange(date, range)),
      hasRepeatingShifts: hasRepeatingShifts(rotations),
    };
  });
}

/** Each counted item is one event in the ICS file. */
export function countMonthItems(contents: readonly MonthContent[]) {
  return {
    shiftCount: contents.flatMap(({ shifts }) => shifts).length,
    commitmentCount: contents.flatMap(({ occurrences }) => occurrences).length,
    dayNoteCount: contents.flatMap(({ notes }) => notes).length,
  };
}
