import { addDays, createDateRange, getEarlierDate, getLaterDate } from './dates';
import { MAX_CYCLE_LENGTH, MAX_DATE } from './limits';
import { isTemporaryException, listRotationDays, type RotationDay } from './rotations';
import { getSegmentEndMinute } from './segments';
import { getMinuteOfDay, MS_PER_MINUTE } from './times';
import { convertWallSpanToInterval, getLocalDate } from './timeZones';
import type {
  DateRange,
  Interval,
  LocalDate,
  Profile,
  Rotation,
  Schedule,
  ShiftSegment,
} from './types';

export interface Shift extends Interval {
  /** Start date in the profile's zone. */
  date: LocalDate;
  segmentId: string;
  segment: ShiftSegment;
}

/** A shift lasts under 48 wall-clock hours and ends on the date after its start at the latest. */
export const MAX_SHIFT_DAY_SPAN = 1;

/** Omits a segment that lies wholly inside a daylight-saving gap. */
export function convertDaysToShifts(days: readonly RotationDay[], timeZone: string): Shift[] {
  const shifts: Shift[] = [];
  for (const { date, segments } of days) {
    for (const segment of segments) {
      const { startUtc, endUtc } = convertWallSpanToInterval(
        date,
        getMinuteOfDay(segment.start),
        getSegmentEndMinute(segment),
        timeZone,
      );
      if (startUtc < endUtc)
        shifts.push({ date, segmentId: segment.id, segment, startUtc, endUtc });
    }
  }
  return shifts;
}

/** Returns the shifts that start on the dates of `range` in the profile's zone, ordered by start. */
export function expandShifts({ profile, rotations }: Schedule, range: DateRange): Shift[] {
  return convertDaysToShifts(listRotationDays(rotations, range), profile.timeZone);
}

/** Returns the instant at which the travel to `shift` begins. */
export function getDepartureUtc(shift: Interval, profile: Profile): number {
  return shift.startUtc - profile.travelBeforeMin * MS_PER_MINUTE;
}

/** Returns a date after which the schedule only repeats the cycle that precedes it. */
function getLastDistinctDate(rotations: readonly Rotation[], from: LocalDate): LocalDate {
  let lastChangeDate = from;
  for (const rotation of rotations) {
    const changeDate = isTemporaryException(rotation)
      ? rotation.effectiveUntil
      : rotation.effectiveFrom;
    if (changeDate !== null) lastChangeDate = getLaterDate(lastChangeDate, changeDate);
  }
  // Two cycles, since the only shift of one cycle can be over or lost to a daylight-saving gap.
  return getEarlierDate(addDays(lastChangeDate, 2 * MAX_CYCLE_LENGTH + 2), MAX_DATE);
}

/**
 * Returns the first shift from `from` onward that satisfies `isMatch`, looking through every later
 * exception, or null when there is none.
 */
export function findFirstShift(
  schedule: Schedule,
  from: LocalDate,
  isMatch: (shift: Shift) => boolean,
): Shift | null {
  const lastDate = getLastDistinctDate(schedule.rotations, from);
  // The range doubles, so that the usual case of a shift within a week stays cheap.
  for (let dayCount = 8, rangeStart = from; rangeStart <= lastDate; dayCount *= 2) {
    const range = createDateRange(rangeStart, dayCount);
    const to = getEarlierDate(range.to, lastDate);
    const shift = expandShifts(schedule, { from: range.from, to }).find(isMatch);
    if (shift) return shift;
    rangeStart = addDays(to, 1);
  }
  return null;
}

/** Returns the shift that is running at `nowUtc`, else the next one, else null. */
export function findCurrentOrNextShift(schedule: Schedule, nowUtc: number): Shift | null {
  const today = getLocalDate(nowUtc, schedule.profile.timeZone);
  const from = addDays(today, -MAX_SHIFT_DAY_SPAN);
  return findFirstShift(schedule, from, (shift) => shift.endUtc > nowUtc);
}
