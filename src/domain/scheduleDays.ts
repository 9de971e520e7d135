import {
  getFirstEnteredDate,
  getLastKnownDate,
  isTemporaryException,
  isUnknownDate,
  listRotationDays,
} from './rotations';
import { convertDaysToShifts, type Shift } from './shifts';
import type { DateRange, LocalDate, Rotation, Schedule, ShiftType } from './types';

export interface ScheduleDay {
  /** In the profile's zone. */
  date: LocalDate;
  /** A date on which no shift starts is off, even if the previous night runs into it. */
  status: 'work' | 'off' | 'unknown';
  /** The shifts that start on `date`. */
  shifts: Shift[];
  hasTemporaryException: boolean;
  /** True before the first stored date of a profile whose shifts are all in temporary exceptions. */
  isBeforeFirstEntry: boolean;
}

export interface DatedShiftType {
  date: LocalDate;
  /** Null when the date is unknown. */
  shiftType: ShiftType | null;
}

/** Returns the wall times of each date, for a view that needs no instants. */
export function listDatedShiftTypes(
  rotations: readonly Rotation[],
  range: DateRange,
): DatedShiftType[] {
  const lastKnownDate = getLastKnownDate(rotations);
  return listRotationDays(rotations, range).map(({ date, segments }) => ({
    date,
    shiftType: isUnknownDate(date, lastKnownDate) ? null : segments,
  }));
}

/** Null when `date` is unknown. */
export function findKnownShiftType(
  rotations: readonly Rotation[],
  date: LocalDate,
): ShiftType | null {
  return listDatedShiftTypes(rotations, { from: date, to: date })[0]?.shiftType ?? null;
}

export function listScheduleDays(
  { profile, rotations }: Pick<Schedule, 'profile' | 'rotations'>,
  range: DateRange,
): ScheduleDay[] {
  const lastKnownDate = getLastKnownDate(rotations);
  const firstEnteredDate = lastKnownDate && getFirstEnteredDate(rotations);
  return listRotationDays(rotations, range).map((day) => {
    const shifts = convertDaysToShifts([day], profile.timeZone);
    const knownStatus = shifts.length > 0 ? 'work' : 'off';
    return {
      date: day.date,
      status: isUnknownDate(day.date, lastKnownDate) ? 'unknown' : knownStatus,
      shifts,
      hasTemporaryException: day.rotation !== null && isTemporaryException(day.rotation),
      isBeforeFirstEntry: firstEnteredDate !== null && day.date < firstEnteredDate,
    };
  });
}

/** False for the dates that totals count neither as worked nor as off. */
export function isDayEntered({ status, isBeforeFirstEntry }: ScheduleDay): boolean {
  return status !== 'unknown' && !isBeforeFirstEntry;
}
