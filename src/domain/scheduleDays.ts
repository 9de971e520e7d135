import { getLastKnownDate, isTemporaryException, listRotationDays } from './rotations';
import { convertDaysToShifts, type Shift } from './shifts';
import type { DateRange, LocalDate, Schedule } from './types';

export interface ScheduleDay {
  /** In the profile's zone. */
  date: LocalDate;
  /** A date on which no shift starts is off, even if the previous night runs into it. */
  status: 'work' | 'off' | 'unknown';
  /** The shifts that start on `date`. */
  shifts: Shift[];
  hasTemporaryException: boolean;
}

export function listScheduleDays(
  { profile, rotations }: Pick<Schedule, 'profile' | 'rotations'>,
  range: DateRange,
): ScheduleDay[] {
  const lastKnownDate = getLastKnownDate(rotations);
  return listRotationDays(rotations, range).map((day) => {
    const shifts = convertDaysToShifts([day], profile.timeZone);
    const isUnknown = lastKnownDate !== null && day.date > lastKnownDate;
    const knownStatus = shifts.length > 0 ? 'work' : 'off';
    return {
      date: day.date,
      status: isUnknown ? 'unknown' : knownStatus,
      shifts,
      hasTemporaryException: day.rotation !== null && isTemporaryException(day.rotation),
    };
  });
}
