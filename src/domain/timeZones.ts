import { convertDateToWallMs, convertWallMsToDate, MS_PER_DAY } from './dates';
import { createLocalTime, getMinuteOfDay, MS_PER_MINUTE } from './times';
import { findTransitionUtc, getOffsetMs } from './timeZoneOffsets';
import type { DateRange, Interval, LocalDate, LocalTime } from './types';

/**
 * Returns the earliest instant whose wall time is at or after `wallMs` (a wall time encoded as if
 * the zone were UTC): a skipped time resolves to the transition, a repeated time to its first
 * occurrence.
 */
export function convertWallMsToUtc(wallMs: number, timeZone: string): number {
  // No offset reaches 24 hours, so the result lies between these two instants.
  const earliestUtc = wallMs - MS_PER_DAY;
  const latestUtc = wallMs + MS_PER_DAY;
  const offsetBeforeMs = getOffsetMs(earliestUtc, timeZone);
  const offsetAfterMs = getOffsetMs(latestUtc, timeZone);
  const candidateUtc = wallMs - offsetBeforeMs;
  if (offsetBeforeMs === offsetAfterMs) return candidateUtc;

  const transitionUtc = findTransitionUtc(earliestUtc, latestUtc, timeZone);
  if (candidateUtc < transitionUtc) return candidateUtc;
  return Math.max(transitionUtc, wallMs - offsetAfterMs);
}

/** Resolves skipped and repeated times as `convertWallMsToUtc` does. */
export function convertWallTimeToUtc(date: LocalDate, time: LocalTime, timeZone: string): number {
  const wallMs = convertDateToWallMs(date) + getMinuteOfDay(time) * MS_PER_MINUTE;
  return convertWallMsToUtc(wallMs, timeZone);
}

/** Converts minutes counted from 00:00 on `date`; 1440 and above fall on later dates. */
export function convertWallSpanToInterval(
  date: LocalDate,
  startMinute: number,
  endMinute: number,
  timeZone: string,
): Interval {
  const midnightWallMs = convertDateToWallMs(date);
  return {
    startUtc: convertWallMsToUtc(midnightWallMs + startMinute * MS_PER_MINUTE, timeZone),
    endUtc: convertWallMsToUtc(midnightWallMs + endMinute * MS_PER_MINUTE, timeZone),
  };
}

export function getLocalDate(instantUtc: number, timeZone: string): LocalDate {
  return convertWallMsToDate(instantUtc + getOffsetMs(instantUtc, timeZone));
}

export function getLocalTime(instantUtc: number, timeZone: string): LocalTime {
  const wallMs = instantUtc + getOffsetMs(instantUtc, timeZone);
  return createLocalTime(Math.floor(wallMs / MS_PER_MINUTE));
}

/** Returns the interval from the first instant of `from` to the first instant after `to`. */
export function getRangeInterval({ from, to }: DateRange, timeZone: string): Interval {
  return {
    startUtc: convertWallMsToUtc(convertDateToWallMs(from), timeZone),
    endUtc: convertWallMsToUtc(convertDateToWallMs(to) + MS_PER_DAY, timeZone),
  };
}

/** Lasts more or less than 24 hours on a day with a clock change. */
export function getDayInterval(date: LocalDate, timeZone: string): Interval {
  return getRangeInterval({ from: date, to: date }, timeZone);
}

/** Returns the dates in `timeZone` that `interval` overlaps. */
export function getIntervalDates({ startUtc, endUtc }: Interval, timeZone: string): DateRange {
  return { from: getLocalDate(startUtc, timeZone), to: getLocalDate(endUtc - 1, timeZone) };
}

/** Positive when `timeZone` is ahead of `referenceTimeZone` at `instantUtc`. */
export function getOffsetDifferenceMin(
  instantUtc: number,
  timeZone: string,
  referenceTimeZone: string,
): number {
  const differenceMs =
    getOffsetMs(instantUtc, timeZone) - getOffsetMs(instantUtc, referenceTimeZone);
  return differenceMs / MS_PER_MINUTE;
}
