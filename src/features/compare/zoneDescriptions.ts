import { groupByKey } from '../../domain/collections';
import { formatShortWeekday } from '../../domain/dateFormat';
import { formatList } from '../../domain/textFormat';
import { formatDuration, formatInterval } from '../../domain/timeFormat';
import { MS_PER_MINUTE } from '../../domain/times';
import { getTimeZoneCity } from '../../domain/timeZoneNames';
import { getOffsetMs } from '../../domain/timeZoneOffsets';
import { getLocalDate, getOffsetDifferenceMin } from '../../domain/timeZones';
import type { Interval, Schedule } from '../../domain/types';

/** Returns a sentence such as "Clocks go forward 1 h in London and Madrid" per size of change. */
export function describeClockChanges(day: Interval, timeZones: readonly string[]): string[] {
  // Reading just before each bound assigns a change at midnight to the day that it begins.
  const getChangeMin = (timeZone: string) =>
    (getOffsetMs(day.endUtc - 1, timeZone) - getOffsetMs(day.startUtc - 1, timeZone)) /
    MS_PER_MINUTE;

  return [...groupByKey(timeZones, getChangeMin)]
    .filter(([changeMin]) => changeMin !== 0)
    .map(([changeMin, changedZones]) => {
      const direction = changeMin > 0 ? 'forward' : 'back';
      const cities = formatList([...new Set(changedZones.map(getTimeZoneCity))]);
      return `Clocks go ${direction} ${formatDuration(Math.abs(changeMin))} in ${cities}`;
    });
}

export interface LocalWindowTime {
  timeZone: string;
  /** "Ana and Sam in Madrid". */
  people: string;
  /** Starts with the weekday when the local date differs from that of the device. */
  times: string;
}

/** Returns the window in each zone of `schedules` whose clocks differ from the device's. */
export function listLocalWindowTimes(
  freeWindow: Interval,
  schedules: readonly Schedule[],
  deviceTimeZone: string,
  hour24: boolean,
): LocalWindowTime[] {
  const { startUtc, endUtc } = freeWindow;
  const hasOtherOffset = (timeZone: string) =>
    [startUtc, endUtc].some((utc) => getOffsetDifferenceMin(utc, timeZone, deviceTimeZone) !== 0);

  return [...groupByKey(schedules, ({ profile }) => profile.timeZone)]
    .filter(([timeZone]) => hasOtherOffset(timeZone))
    .map(([timeZone, zoneSchedules]) => {
      const names = formatList(zoneSchedules.map(({ profile }) => profile.name));
      const date = getLocalDate(startUtc, timeZone);
      const isOtherDate = date !== getLocalDate(startUtc, deviceTimeZone);
      const times = formatInterval(freeWindow, timeZone, hour24);
      return {
        timeZone,
        people: `${names} in ${getTimeZoneCity(timeZone)}`,
        times: isOtherDate ? `${formatShortWeekday(date)} ${times}` : times,
      };
    });
}
