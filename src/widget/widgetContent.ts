import { formatShortWeekday, formatUnambiguousDate } from '../domain/dateFormat';
import { countDaysBetween, getDayOfMonth } from '../domain/dates';
import { getDurationMin, sumDurationsMin } from '../domain/intervals';
import { getSegmentLabel, getSegmentPaletteName, getShiftKind } from '../domain/segments';
import { getDepartureUtc, type Shift } from '../domain/shifts';
import { formatCount, truncateMiddle } from '../domain/textFormat';
import { formatDuration, formatInstantTime } from '../domain/timeFormat';
import { MINUTES_PER_DAY } from '../domain/times';
import { getLocalDate } from '../domain/timeZones';
import type { LocalDate, Profile } from '../domain/types';
import type { WidgetBadge, WidgetContent } from './snapshotTypes';

const MAX_TIME_LINE_COUNT = 3;
/** The longest headline that fits the small widget on one line. */
const MAX_JOINED_LABEL_LENGTH = 14;
/** Leaves room in the footnote for the date or time that follows the label. */
const MAX_FOOTNOTE_LABEL_LENGTH = 13;
/** A weekday and a day of the month identify a date only within the shortest month. */
const SHORTEST_MONTH_DAY_COUNT = 28;

export const NO_PROFILE_CONTENT: WidgetContent = {
  icon: 'noProfile',
  headline: 'Add a profile',
  timeLines: [],
  footnote: '',
};

export const EXPIRED_CONTENT: WidgetContent = {
  icon: 'expired',
  headline: 'Open the app to update',
  timeLines: [],
  footnote: '',
};

const UNKNOWN_CONTENT: WidgetContent = {
  icon: 'unknown',
  headline: 'Nothing entered',
  timeLines: [],
  footnote: 'Tap to add shifts',
};

/** One device date of the first profile. */
export interface DeviceDay {
  date: LocalDate;
  /** False after the last entered date of a profile that has no repeating shifts. */
  isKnown: boolean;
  /** Shifts that start on an earlier date and end after this date begins. */
  carriedShifts: Shift[];
  /** Shifts that start on this date. */
  shifts: Shift[];
  /** The first shift that starts on a later date. */
  nextShift: Shift | null;
}

export interface ContentOptions {
  profile: Profile;
  /** True when the schedule is unknown after its last entered date. */
  hasUnknownDates: boolean;
  deviceTimeZone: string;
  hour24: boolean;
}

export function getShiftBadge({ segment }: Shift): WidgetBadge {
  return { icon: getShiftKind(segment), paletteName: getSegmentPaletteName(segment) };
}

function formatDeviceTime(instantUtc: number, options: ContentOptions): string {
  return formatInstantTime(instantUtc, options.deviceTimeZone, options.hour24);
}

function formatFootnoteLabel({ segment }: Shift): string {
  return truncateMiddle(getSegmentLabel(segment), MAX_FOOTNOTE_LABEL_LENGTH);
}

function formatNextShift({ date, nextShift }: DeviceDay, options: ContentOptions): string {
  if (!nextShift) return options.hasUnknownDates ? 'Next shift not entered' : 'No shifts ahead';
  const startDate = getLocalDate(nextShift.startUtc, options.deviceTimeZone);
  const dayOffset = countDaysBetween(date, startDate);
  const prefix = `Next: ${formatFootnoteLabel(nextShift)}`;
  if (dayOffset === 1) return `${prefix}, tomorrow`;
  if (dayOffset >= SHORTEST_MONTH_DAY_COUNT) {
    return `${prefix}, ${formatUnambiguousDate(startDate, date)}`;
  }
  return `${prefix}, ${formatShortWeekday(startDate)} ${getDayOfMonth(startDate)}`;
}

function formatHeadline(shifts: readonly Shift[]): string {
  const labels = [...new Set(shifts.map(({ segment }) => getSegmentLabel(segment)))];
  const joinedLabels = labels.join(' + ');
  const isTooLong = labels.length > 1 && joinedLabels.length > MAX_JOINED_LABEL_LENGTH;
  return isTooLong ? formatCount(shifts.length, 'shift') : joinedLabels;
}

function formatTimeLines(shifts: readonly Shift[], options: ContentOptions): string[] {
  const lines = shifts.map(
    ({ startUtc, endUtc }) =>
      `${formatDeviceTime(startUtc, options)}–${formatDeviceTime(endUtc, options)}`,
  );
  if (lines.length <= MAX_TIME_LINE_COUNT) return lines;
  // Two dates of a profile in another zone can put more than three shifts on one device date.
  const shownCount = MAX_TIME_LINE_COUNT - 1;
  return [...lines.slice(0, shownCount), `+${lines.length - shownCount} more`];
}

function formatShiftFootnote(day: DeviceDay, instantUtc: number, options: ContentOptions): string {
  const pendingShift = day.shifts.find(({ endUtc }) => endUtc > instantUtc);
  if (!pendingShift) return formatNextShift(day, options);
  const duration = formatDuration(sumDurationsMin(day.shifts));
  if (options.profile.travelBeforeMin === 0) return duration;
  const departure = `Set off ${formatDeviceTime(getDepartureUtc(pendingShift, options.profile), options)}`;
  // Without its duration, a 26-hour "08:00–10:00" reads as two hours.
  return getDurationMin(pendingShift) > MINUTES_PER_DAY ? `${duration} · ${departure}` : departure;
}

function buildCarriedContent(shift: Shift, day: DeviceDay, options: ContentOptions): WidgetContent {
  const endDate = getLocalDate(shift.endUtc, options.deviceTimeZone);
  const endWeekday = endDate === day.date ? '' : `${formatShortWeekday(endDate)} `;
  const [followingShift] = day.shifts;
  let footnote = day.isKnown ? 'Then off' : 'Then nothing entered';
  if (followingShift) {
    const startTime = formatDeviceTime(followingShift.startUtc, options);
    footnote = `Then ${formatFootnoteLabel(followingShift)}, ${startTime}`;
  }
  return {
    ...getShiftBadge(shift),
    headline: getSegmentLabel(shift.segment),
    timeLines: [`Until ${endWeekday}${formatDeviceTime(shift.endUtc, options)}`],
    footnote,
  };
}

/** Within `day`, the result changes only at the end of one of its shifts or carried shifts. */
export function buildWidgetContent(
  day: DeviceDay,
  instantUtc: number,
  options: ContentOptions,
): WidgetContent {
  const carriedShift = day.carriedShifts.find(({ endUtc }) => endUtc > instantUtc);
  if (carriedShift) return buildCarriedContent(carriedShift, day, options);

  const [firstShift] = day.shifts;
  if (firstShift) {
    return {
      ...getShiftBadge(firstShift),
      headline: formatHeadline(day.shifts),
      timeLines: formatTimeLines(day.shifts, options),
      footnote: formatShiftFootnote(day, instantUtc, options),
    };
  }
  if (!day.isKnown) return UNKNOWN_CONTENT;
  const footnote = formatNextShift(day, options);
  return { icon: 'off', headline: 'Off today', timeLines: [], footnote };
}
