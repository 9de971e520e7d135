import { MS_PER_MINUTE } from './times';
import type { Interval } from './types';

export function getDurationMin({ startUtc, endUtc }: Interval): number {
  return (endUtc - startUtc) / MS_PER_MINUTE;
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startUtc < second.endUtc && second.startUtc < first.endUtc;
}

export function compareByStart(first: Interval, second: Interval): number {
  return first.startUtc - second.startUtc;
}

/** Returns the parts of `intervals` inside `bounds`, keeping their other fields. */
export function clipIntervals<Item extends Interval>(
  intervals: readonly Item[],
  bounds: Interval,
): Item[] {
  return intervals
    .filter((interval) => hasOverlap(interval, bounds))
    .map((interval) => ({
      ...interval,
      startUtc: Math.max(interval.startUtc, bounds.startUtc),
      endUtc: Math.min(interval.endUtc, bounds.endUtc),
    }));
}

/** Returns the union as ordered intervals that neither overlap nor touch. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  let last: Interval | undefined;
  for (const { startUtc, endUtc } of [...intervals].sort(compareByStart)) {
    if (startUtc >= endUtc) continue;
    if (last && startUtc <= last.endUtc) {
      last.endUtc = Math.max(last.endUtc, endUtc);
    } else {
      last = { startUtc, endUtc };
      merged.push(last);
    }
  }
  return merged;
}

/** Returns the ordered parts of `bounds` that none of `intervals` covers. */
export function subtractIntervals(bounds: Interval, intervals: readonly Interval[]): Interval[] {
  const gaps: Interval[] = [];
  let cursorUtc = bounds.startUtc;
  for (const { startUtc, endUtc } of mergeIntervals(intervals)) {
    if (startUtc >= bounds.endUtc) break;
    if (startUtc > cursorUtc) gaps.push({ startUtc: cursorUtc, endUtc: startUtc });
    cursorUtc = Math.max(cursorUtc, endUtc);
  }
  if (cursorUtc < bounds.endUtc) gaps.push({ startUtc: cursorUtc, endUtc: bounds.endUtc });
  return gaps;
}

/** Counts overlapping time twice; merge the intervals first to measure their union. */
export function sumDurationsMin(intervals: readonly Interval[]): number {
  return intervals.reduce((totalMin, interval) => totalMin + getDurationMin(interval), 0);
}
