import { listBusyIntervals } from './busyIntervals';
import { addDays, listDates } from './dates';
import { clipIntervals, getDurationMin, mergeIntervals, subtractIntervals } from './intervals';
import { getLastKnownDate } from './rotations';
import { getMinuteOfDay, MINUTES_PER_DAY } from './times';
import { convertWallSpanToInterval, getDayInterval, getRangeInterval } from './timeZones';
import type { DateRange, Interval, LocalDate, LocalTime, Profile, Schedule } from './types';

export const MIN_COMPARED_PROFILES = 2;
export const MAX_COMPARED_PROFILES = 4;

/** Wall times in the device zone. An `end` at or before `start` is on the next date. */
export interface HoursOfDay {
  start: LocalTime;
  end: LocalTime;
}

/** `from` and `to` are dates in the device zone. */
export interface FreeWindowRequest extends DateRange {
  minMinutes: number;
  /** Applied before `minMinutes`. Null or absent allows any time. */
  hoursOfDay?: HoursOfDay | null;
}

export interface FreeWindow extends Interval {
  durationMin: number;
}

/** The point from which a profile's schedule is unknown. */
export interface KnownLimit {
  profile: Profile;
  /** In the profile's zone. */
  lastKnownDate: LocalDate;
  endUtc: number;
}

/** Returns the earliest limit among `schedules`, or null when every date is known for all. */
export function findKnownLimit(schedules: readonly Schedule[]): KnownLimit | null {
  let earliest: KnownLimit | null = null;
  for (const { profile, rotations } of schedules) {
    const lastKnownDate = getLastKnownDate(rotations);
    if (lastKnownDate === null) continue;
    const { endUtc } = getDayInterval(lastKnownDate, profile.timeZone);
    if (earliest === null || endUtc < earliest.endUtc)
      earliest = { profile, lastKnownDate, endUtc };
  }
  return earliest;
}

function listAllowedIntervals(range: DateRange, hours: HoursOfDay, timeZone: string): Interval[] {
  const startMinute = getMinuteOfDay(hours.start);
  const endMinute = getMinuteOfDay(hours.end) + (hours.end <= hours.start ? MINUTES_PER_DAY : 0);
  return mergeIntervals(
    listDates({ from: addDays(range.from, -1), to: range.to }).map((date) =>
      convertWallSpanToInterval(date, startMinute, endMinute, timeZone),
    ),
  );
}

/** Returns the ordered windows in which no schedule is busy. They stop at `findKnownLimit`. */
export function findFreeWindows(
  schedules: readonly Schedule[],
  request: FreeWindowRequest,
  deviceTimeZone: string,
): FreeWindow[] {
  const requested = getRangeInterval(request, deviceTimeZone);
  const bounds = {
    startUtc: requested.startUtc,
    endUtc: Math.min(requested.endUtc, findKnownLimit(schedules)?.endUtc ?? Infinity),
  };
  if (bounds.startUtc >= bounds.endUtc) return [];

  const busyIntervals = schedules.flatMap((schedule) => listBusyIntervals(schedule, bounds));
  const freeIntervals = subtractIntervals(bounds, busyIntervals);
  const allowedIntervals = request.hoursOfDay
    ? listAllowedIntervals(request, request.hoursOfDay, deviceTimeZone)
    : [bounds];

  return allowedIntervals
    .flatMap((allowed) => clipIntervals(freeIntervals, allowed))
    .map((interval) => ({ ...interval, durationMin: getDurationMin(interval) }))
    .filter(({ durationMin }) => durationMin >= request.minMinutes);
}
