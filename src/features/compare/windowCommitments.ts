import { getDurationMin } from '../../domain/intervals';
import { joinDateTime, MS_PER_MINUTE } from '../../domain/times';
import { convertWallTimeToUtc, getLocalDate, getLocalTime } from '../../domain/timeZones';
import type { Commitment, Interval, LocalDateTime, LocalTime, Profile } from '../../domain/types';

function getLocalDateTime(instantUtc: number, timeZone: string): LocalDateTime {
  return joinDateTime(getLocalDate(instantUtc, timeZone), getLocalTime(instantUtc, timeZone));
}

/** Earlier than `instantUtc` only in the second occurrence of a repeated hour. */
function getFirstOccurrenceUtc(instantUtc: number, timeZone: string): number {
  const date = getLocalDate(instantUtc, timeZone);
  return convertWallTimeToUtc(date, getLocalTime(instantUtc, timeZone), timeZone);
}

/**
 * Returns the shortest interval that contains `interval` and that a commitment can store. A stored
 * wall time means the first occurrence of a repeated hour, so a start in the second occurrence
 * moves back to the first, and an end in it moves to the end of that hour.
 */
export function getStorableInterval(interval: Interval, timeZone: string): Interval {
  let { endUtc } = interval;
  while (getFirstOccurrenceUtc(endUtc, timeZone) < endUtc) endUtc += MS_PER_MINUTE;
  return { startUtc: getFirstOccurrenceUtc(interval.startUtc, timeZone), endUtc };
}

export function isExtendedByClockChange(interval: Interval, timeZone: string): boolean {
  return getDurationMin(getStorableInterval(interval, timeZone)) > getDurationMin(interval);
}

/** Returns a one-off commitment that covers `interval`, in the profile's zone. */
export function createWindowCommitment(
  id: string,
  profile: Profile,
  title: string,
  interval: Interval,
): Commitment {
  const { startUtc, endUtc } = getStorableInterval(interval, profile.timeZone);
  return {
    id,
    profileId: profile.id,
    title: title.trim(),
    start: getLocalDateTime(startUtc, profile.timeZone),
    end: getLocalDateTime(endUtc, profile.timeZone),
    repeatWeekdays: [],
    untilDate: null,
    note: null,
    isPrivate: false,
  };
}

/** Wall times in the device zone. */
export interface WallTimes {
  start: LocalTime;
  end: LocalTime;
}

export type WindowSlice = { ok: true; interval: Interval } | { ok: false; field: keyof WallTimes };

/**
 * Returns the part of `freeWindow` between two wall times, or the field that lies outside it. Of a
 * repeated time, the start takes the first occurrence in the window and the end takes the last.
 */
export function sliceWindow(freeWindow: Interval, times: WallTimes, timeZone: string): WindowSlice {
  const instantsUtc = Array.from(
    { length: getDurationMin(freeWindow) + 1 },
    (_, minuteIndex) => freeWindow.startUtc + minuteIndex * MS_PER_MINUTE,
  );
  const listOccurrences = (time: LocalTime) =>
    instantsUtc.filter((instantUtc) => getLocalTime(instantUtc, timeZone) === time);

  const startUtc = listOccurrences(times.start).at(0);
  if (startUtc === undefined) return { ok: false, field: 'start' };
  const endUtc = listOccurrences(times.end).at(-1);
  if (endUtc === undefined || endUtc <= startUtc) return { ok: false, field: 'end' };
  return { ok: true, interval: { startUtc, endUtc } };
}
