import { match } from 'ts-pattern';

import { listBusyIntervals, type BusyInterval } from '../../domain/busyIntervals';
import {
  compareByStart,
  getDurationMin,
  hasOverlap,
  mergeIntervals,
  subtractIntervals,
} from '../../domain/intervals';
import { getSegmentLabel } from '../../domain/segments';
import {
  formatDuration,
  formatInterval,
  formatIntervalWithinDay,
  formatTime,
} from '../../domain/timeFormat';
import { buildBusySpans, type TimelineSpan } from '../../domain/timeline';
import type { Interval, Profile } from '../../domain/types';
import type { Comparison, ComparisonDay } from './buildComparison';

export interface Activity {
  kind: BusyInterval['kind'];
  /** "Night until 07:00". */
  text: string;
}

export interface ProfileBreakdown {
  profile: Profile;
  spans: TimelineSpan[];
  /** Ordered by start. */
  activities: Activity[];
}

export interface DayBreakdown {
  profiles: ProfileBreakdown[];
  /** Why the day has no window. Null when it has one. */
  reason: string | null;
}

function isSleep({ kind }: BusyInterval): boolean {
  return kind === 'sleep' || kind === 'recoverySleep';
}

/** Joins sleep with recovery sleep, and removes the sleep that other busy time displaces. */
function resolveSleep(intervals: readonly BusyInterval[]): BusyInterval[] {
  const wakingIntervals = intervals.filter((interval) => !isSleep(interval));
  const sleepIntervals = mergeIntervals(intervals.filter(isSleep))
    .flatMap((sleep) => subtractIntervals(sleep, wakingIntervals))
    .map((sleep): BusyInterval => ({ ...sleep, kind: 'sleep' }));
  return [...sleepIntervals, ...wakingIntervals];
}

function getActivityName(interval: BusyInterval): string {
  return match(interval)
    .with({ kind: 'sleep' }, { kind: 'recoverySleep' }, () => 'Sleep')
    .with({ kind: 'travel' }, () => 'Travel')
    .with({ kind: 'work' }, ({ shift }) => getSegmentLabel(shift.segment))
    .with({ kind: 'commitment' }, ({ commitment }) => commitment.title)
    .exhaustive();
}

function describeMissingWindow(
  gaps: readonly Interval[],
  { request, timeZone }: Comparison,
  hour24: boolean,
): string {
  if (gaps.length === 0) return 'There is no moment when everyone is free.';
  const longestGap = gaps.reduce((best, gap) =>
    getDurationMin(gap) > getDurationMin(best) ? gap : best,
  );
  const times = formatInterval(longestGap, timeZone, hour24);
  return getDurationMin(longestGap) < request.minMinutes
    ? `The longest gap, ${times}, is under ${formatDuration(request.minMinutes)}.`
    : `Everyone is free ${times}, but that does not fit the hours you picked.`;
}

/** Returns what keeps each person busy on `day`, in the device zone. */
export function buildDayBreakdown(
  comparison: Comparison,
  day: ComparisonDay,
  hour24: boolean,
): DayBreakdown {
  const { interval: bounds } = day;
  const busyProfiles = comparison.schedules.map((schedule) => ({
    profile: schedule.profile,
    intervals: resolveSleep(listBusyIntervals(schedule, bounds)).filter((interval) =>
      hasOverlap(interval, bounds),
    ),
  }));
  const gaps = subtractIntervals(
    { startUtc: bounds.startUtc, endUtc: day.unknownFromUtc ?? bounds.endUtc },
    busyProfiles.flatMap(({ intervals }) => intervals),
  );
  function describeActivity(interval: BusyInterval): Activity {
    const times = formatIntervalWithinDay(interval, bounds, comparison.timeZone, (time) =>
      formatTime(time, hour24),
    );
    return { kind: interval.kind, text: `${getActivityName(interval)} ${times}` };
  }

  return {
    profiles: busyProfiles.map(({ profile, intervals }) => ({
      profile,
      spans: buildBusySpans(intervals, bounds),
      activities: [...intervals].sort(compareByStart).map(describeActivity),
    })),
    reason: day.parts.length === 0 ? describeMissingWindow(gaps, comparison, hour24) : null,
  };
}
