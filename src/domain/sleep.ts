import { addDays, createDateRange, listDates } from './dates';
import { mergeIntervals } from './intervals';
import { isOneDayException, isTemporaryException, listRotationDays } from './rotations';
import { convertDaysToShifts, getDepartureUtc } from './shifts';
import { getShiftTypeKey } from './shiftTypes';
import { getMinuteOfDay, MINUTES_PER_DAY, MS_PER_MINUTE } from './times';
import { convertWallSpanToInterval } from './timeZones';
import type { DateRange, Interval, Profile, Rotation, Schedule } from './types';

/** Returns the sleep windows that start on the dates of `range`, ordered by start. */
export function expandSleepWindows(profile: Profile, range: DateRange): Interval[] {
  const startMinute = getMinuteOfDay(profile.sleepStart);
  const crossesMidnight = profile.sleepEnd < profile.sleepStart;
  const endMinute = getMinuteOfDay(profile.sleepEnd) + (crossesMidnight ? MINUTES_PER_DAY : 0);
  return listDates(range)
    .map((date) => convertWallSpanToInterval(date, startMinute, endMinute, profile.timeZone))
    .filter(({ startUtc, endUtc }) => startUtc < endUtc);
}

/** Returns the union of `shifts` widened by the profile's travel buffers. */
export function mergeWorkIntervals(shifts: readonly Interval[], profile: Profile): Interval[] {
  return mergeIntervals(
    shifts.map((shift) => ({
      startUtc: getDepartureUtc(shift, profile),
      endUtc: shift.endUtc + profile.travelAfterMin * MS_PER_MINUTE,
    })),
  );
}

/**
 * For each sleep window that work covers by half or more, returns the end of the last work interval
 * that overlaps it, without duplicates. Both lists must be ordered and free of overlaps.
 */
export function findRecoverySleepStarts(
  sleepWindows: readonly Interval[],
  workIntervals: readonly Interval[],
): number[] {
  const startsUtc = new Set<number>();
  for (const { startUtc, endUtc } of sleepWindows) {
    let coveredMs = 0;
    let workEndUtc = startUtc;
    for (const work of workIntervals) {
      if (work.endUtc <= startUtc) continue;
      if (work.startUtc >= endUtc) break;
      coveredMs += Math.min(work.endUtc, endUtc) - Math.max(work.startUtc, startUtc);
      workEndUtc = work.endUtc;
    }
    if (coveredMs * 2 >= endUtc - startUtc) startsUtc.add(workEndUtc);
  }
  return [...startsUtc];
}

/** Returns the dates that show every day of the cycle once, plus the wrap to the next cycle. */
function getSampleRange(rotation: Rotation): DateRange {
  const range = createDateRange(
    rotation.effectiveFrom ?? rotation.anchorDate,
    rotation.cycleLength + 1,
  );
  const isTruncated = isTemporaryException(rotation) && rotation.effectiveUntil < range.to;
  return isTruncated ? { from: range.from, to: rotation.effectiveUntil } : range;
}

/** Judges by wall-clock times, so that the answer does not depend on a nearby clock change. */
function triggersRecoverySleep(rotation: Rotation, profile: Profile): boolean {
  const range = getSampleRange(rotation);
  const shifts = convertDaysToShifts(listRotationDays([rotation], range), 'UTC');
  const sleepRange = { from: addDays(range.from, -1), to: addDays(range.to, 1) };
  const sleepWindows = expandSleepWindows({ ...profile, timeZone: 'UTC' }, sleepRange);
  return findRecoverySleepStarts(sleepWindows, mergeWorkIntervals(shifts, profile)).length > 0;
}

/** True when `recoverySleepMin` is unanswered and a shift of any rotation would make it apply. */
export function needsRecoverySleepAnswer({ profile, rotations }: Schedule): boolean {
  if (profile.recoverySleepMin !== null) return false;
  // Thousands of one-day exceptions hold only a few shift types, so one of each is enough.
  const samplesByKey = new Map<string, Rotation>();
  for (const rotation of rotations) {
    const { id, cycleLength, segments } = rotation;
    const isOneDay = cycleLength === 1 && isOneDayException(rotation);
    if (segments.length > 0) samplesByKey.set(isOneDay ? getShiftTypeKey(segments) : id, rotation);
  }
  return [...samplesByKey.values()].some((rotation) => triggersRecoverySleep(rotation, profile));
}
