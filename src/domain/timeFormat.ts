import { formatShortDate, formatShortWeekday } from './dateFormat';
import { countDaysBetween } from './dates';
import type { SegmentTimes } from './segments';
import { getLocalDate, getLocalTime } from './timeZones';
import type { Interval, LocalTime, ShiftType } from './types';

function splitTwelveHourTime(time: LocalTime) {
  const hour = Number(time.slice(0, 2));
  return { hour: hour % 12 || 12, minutes: time.slice(3), period: hour < 12 ? 'am' : 'pm' };
}

/** "19:00" or "7:00 pm". */
export function formatTime(time: LocalTime, hour24: boolean): string {
  if (hour24) return time;
  const { hour, minutes, period } = splitTwelveHourTime(time);
  return `${hour}:${minutes} ${period}`;
}

/** "19:00", "7pm" or "7:30pm", for narrow cells. */
export function formatCompactTime(time: LocalTime, hour24: boolean): string {
  if (hour24) return time;
  const { hour, minutes, period } = splitTwelveHourTime(time);
  return minutes === '00' ? `${hour}${period}` : `${hour}:${minutes}${period}`;
}

/** "19:00–07:00". */
export function formatTimeRange(start: LocalTime, end: LocalTime, hour24: boolean): string {
  return `${formatTime(start, hour24)}–${formatTime(end, hour24)}`;
}

/** "07:00–19:00" or "19:00–07:00 next day". */
export function formatSegmentTimes(segment: SegmentTimes, hour24: boolean): string {
  const suffix = segment.overnight ? ' next day' : '';
  return formatTimeRange(segment.start, segment.end, hour24) + suffix;
}

/** "06:00–10:00, 14:00–17:00". Empty for a day off. */
export function formatShiftTypeTimes(shiftType: ShiftType, hour24: boolean): string {
  return shiftType.map((segment) => formatSegmentTimes(segment, hour24)).join(', ');
}

/** "19:00 to 07:00 next day", for screen readers. */
export function describeSegmentTimes(segment: SegmentTimes, hour24: boolean): string {
  return formatSegmentTimes(segment, hour24).replace('–', ' to ');
}

export function formatInstantTime(instantUtc: number, timeZone: string, hour24: boolean): string {
  return formatTime(getLocalTime(instantUtc, timeZone), hour24);
}

/**
 * "10:00–11:00" within one date or up to its midnight, "19:00 – Fri 07:00" into the next date, and
 * "09:00 – Mon 16 Mar 17:00" beyond it or when `endDateStyle` is "date".
 */
export function formatInterval(
  { startUtc, endUtc }: Interval,
  timeZone: string,
  hour24: boolean,
  endDateStyle: 'weekday' | 'date' = 'weekday',
): string {
  const startTime = getLocalTime(startUtc, timeZone);
  const endTime = getLocalTime(endUtc, timeZone);
  const endDate = getLocalDate(endUtc, timeZone);
  const daySpan = countDaysBetween(getLocalDate(startUtc, timeZone), endDate);
  const endsAtMidnight = daySpan === 1 && endTime === '00:00' && startTime !== '00:00';
  if (daySpan === 0 || endsAtMidnight) return formatTimeRange(startTime, endTime, hour24);

  const isWeekdayEnough = daySpan === 1 && endDateStyle === 'weekday';
  const endDay = isWeekdayEnough ? formatShortWeekday(endDate) : formatShortDate(endDate);
  return `${formatTime(startTime, hour24)} – ${endDay} ${formatTime(endTime, hour24)}`;
}

/** "all day", "until 07:00", "from 19:00" or "10:00–11:00", for an `interval` that overlaps `day`. */
export function formatIntervalWithinDay(
  { startUtc, endUtc }: Interval,
  day: Interval,
  timeZone: string,
  formatLocalTime: (time: LocalTime) => string,
): string {
  if (startUtc <= day.startUtc && endUtc >= day.endUtc) return 'all day';
  const startTime = formatLocalTime(getLocalTime(startUtc, timeZone));
  const endTime = formatLocalTime(getLocalTime(endUtc, timeZone));
  if (startUtc < day.startUtc) return `until ${endTime}`;
  return endUtc > day.endUtc ? `from ${startTime}` : `${startTime}–${endTime}`;
}

/** "45 min", "12 h" or "8 h 30 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** As `formatDuration`, but "None" for 0. */
export function formatOptionalDuration(durationMin: number): string {
  return durationMin === 0 ? 'None' : formatDuration(durationMin);
}

/** "42 h" or "33.6 h". */
export function formatDecimalHours(durationMin: number): string {
  return `${Math.round(durationMin / 6) / 10} h`;
}

/** "1 h ahead" or "5 h 30 min behind". Null when `differenceMin` is 0. */
export function formatOffsetDifference(differenceMin: number): string | null {
  if (differenceMin === 0) return null;
  return `${formatDuration(Math.abs(differenceMin))} ${differenceMin > 0 ? 'ahead' : 'behind'}`;
}
