import { addDays } from '../../domain/dates';
import {
  findFreeWindows,
  findKnownLimit,
  type FreeWindow,
  type FreeWindowRequest,
  type KnownLimit,
} from '../../domain/freeWindows';
import { getLocalDate, getRangeInterval } from '../../domain/timeZones';
import type { LocalDate, Schedule } from '../../domain/types';
import { splitWindowsByDay, type WindowDay } from '../../domain/windowDays';
import { describeClockChanges } from './zoneDescriptions';

export interface ComparisonDay extends WindowDay {
  /** The instant within the day from which someone's schedule is unknown, or null. */
  unknownFromUtc: number | null;
  clockChanges: string[];
}

export interface Comparison {
  schedules: readonly Schedule[];
  request: FreeWindowRequest;
  /** The device zone. */
  timeZone: string;
  windows: FreeWindow[];
  /** Omits the dates that lie wholly after `knownLimit`. */
  days: ComparisonDay[];
  /** Null when every schedule is known throughout the range. */
  knownLimit: KnownLimit | null;
}

export function buildComparison(
  schedules: readonly Schedule[],
  request: FreeWindowRequest,
  timeZone: string,
): Comparison {
  const windows = findFreeWindows(schedules, request, timeZone);
  const knownLimit = findKnownLimit(schedules);
  const knownEndUtc = knownLimit?.endUtc ?? Infinity;
  const timeZones = [timeZone, ...schedules.map(({ profile }) => profile.timeZone)];
  const days = splitWindowsByDay(windows, request, timeZone)
    .filter(({ interval }) => interval.startUtc < knownEndUtc)
    .map((day) => ({
      ...day,
      unknownFromUtc: knownEndUtc < day.interval.endUtc ? knownEndUtc : null,
      clockChanges: describeClockChanges(day.interval, timeZones),
    }));
  const isCutShort = knownEndUtc < getRangeInterval(request, timeZone).endUtc;

  return {
    schedules,
    request,
    timeZone,
    windows,
    days,
    knownLimit: isCutShort ? knownLimit : null,
  };
}

/** Returns the last date in the device zone that is known to its end, or null without a limit. */
export function getLastFullyKnownDate({ knownLimit, timeZone }: Comparison): LocalDate | null {
  return knownLimit && addDays(getLocalDate(knownLimit.endUtc, timeZone), -1);
}
