import type { BusyInterval } from './busyIntervals';
import { hasOverlap } from './intervals';
import { getSegmentPaletteName } from './segments';
import type { Interval, PaletteName } from './types';

/** A part of a day. The ratios run from 0 at its first instant to 1 at its end. */
export type TimelineSpan = { startRatio: number; endRatio: number; isDimmed?: boolean } & (
  { kind: 'sleep' | 'commitment' | 'free' } | { kind: 'travel' | 'work'; paletteName: PaletteName }
);

/** Returns the position of `instantUtc` within `day`, limited to 0–1. */
export function getDayRatio(instantUtc: number, day: Interval): number {
  return Math.min(1, Math.max(0, (instantUtc - day.startUtc) / (day.endUtc - day.startUtc)));
}

function getRatios({ startUtc, endUtc }: Interval, day: Interval) {
  return { startRatio: getDayRatio(startUtc, day), endRatio: getDayRatio(endUtc, day) };
}

/** Keeps the order of `busyIntervals`, in which later spans are drawn over earlier ones. */
export function buildBusySpans(
  busyIntervals: readonly BusyInterval[],
  day: Interval,
): TimelineSpan[] {
  return busyIntervals
    .filter((interval) => hasOverlap(interval, day))
    .map((interval) => {
      const ratios = getRatios(interval, day);
      if (interval.kind === 'travel' || interval.kind === 'work') {
        const paletteName = getSegmentPaletteName(interval.shift.segment);
        return { kind: interval.kind, paletteName, ...ratios };
      }
      return { kind: interval.kind === 'commitment' ? 'commitment' : 'sleep', ...ratios };
    });
}

/** Draws plain intervals as one kind of span. */
export function buildSpans(
  kind: 'sleep' | 'free',
  intervals: readonly Interval[],
  day: Interval,
): TimelineSpan[] {
  return intervals
    .filter((interval) => hasOverlap(interval, day))
    .map((interval) => ({ kind, ...getRatios(interval, day) }));
}
