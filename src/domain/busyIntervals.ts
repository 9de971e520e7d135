import { expandCommitments } from './commitments';
import { addDays } from './dates';
import { hasOverlap } from './intervals';
import { expandShifts, getDepartureUtc, type Shift } from './shifts';
import { expandSleepWindows, findRecoverySleepStarts, mergeWorkIntervals } from './sleep';
import { MS_PER_MINUTE } from './times';
import { getIntervalDates } from './timeZones';
import type { Commitment, Interval, Schedule } from './types';

export type BusyInterval = Interval &
  (
    | { kind: 'sleep' }
    | { kind: 'recoverySleep' }
    | { kind: 'travel'; shift: Shift }
    | { kind: 'work'; shift: Shift }
    | { kind: 'commitment'; commitment: Commitment }
  );

/**
 * Recovery sleep lasts up to 12 hours after work whose sleep window began up to 48 hours earlier,
 * and a shift that covers that window began, with its travel, up to 52 hours before it.
 */
const LOOKBEHIND_DAY_COUNT = 5;
/** A sleep window ends up to 24 hours after the bounds, and travel starts up to 4 hours early. */
const LOOKAHEAD_DAY_COUNT = 2;

/**
 * Returns everything that makes the profile busy within `bounds`. The intervals are not clipped and
 * may overlap. They are ordered by kind for drawing: sleep, travel, work, then commitments.
 */
export function listBusyIntervals(schedule: Schedule, bounds: Interval): BusyInterval[] {
  const { profile } = schedule;
  const dates = getIntervalDates(bounds, profile.timeZone);
  const paddedDates = {
    from: addDays(dates.from, -LOOKBEHIND_DAY_COUNT),
    to: addDays(dates.to, LOOKAHEAD_DAY_COUNT),
  };
  const shifts = expandShifts(schedule, paddedDates);
  const sleepWindows = expandSleepWindows(profile, paddedDates);
  const recoverySleepMs = (profile.recoverySleepMin ?? 0) * MS_PER_MINUTE;
  const travelAfterMs = profile.travelAfterMin * MS_PER_MINUTE;
  const intervals: BusyInterval[] = [];

  for (const { startUtc, endUtc } of sleepWindows) {
    intervals.push({ kind: 'sleep', startUtc, endUtc });
  }
  if (recoverySleepMs > 0) {
    const workIntervals = mergeWorkIntervals(shifts, profile);
    for (const startUtc of findRecoverySleepStarts(sleepWindows, workIntervals)) {
      intervals.push({ kind: 'recoverySleep', startUtc, endUtc: startUtc + recoverySleepMs });
    }
  }
  for (const shift of shifts) {
    intervals.push(
      { kind: 'travel', shift, startUtc: getDepartureUtc(shift, profile), endUtc: shift.startUtc },
      { kind: 'travel', shift, startUtc: shift.endUtc, endUtc: shift.endUtc + travelAfterMs },
    );
  }
  for (const shift of shifts) {
    intervals.push({ kind: 'work', shift, startUtc: shift.startUtc, endUtc: shift.endUtc });
  }
  // A clock change just after midnight repeats part of a date, so the adjacent dates are included.
  const commitmentDates = { from: addDays(dates.from, -1), to: addDays(dates.to, 1) };
  for (const { commitment, startUtc, endUtc } of expandCommitments(schedule, commitmentDates)) {
    intervals.push({ kind: 'commitment', commitment, startUtc, endUtc });
  }

  return intervals.filter(
    (interval) => interval.startUtc < interval.endUtc && hasOverlap(interval, bounds),
  );
}
