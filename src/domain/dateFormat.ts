import { countDaysBetween, getDayOfMonth, getMonthIndex, getWeekday, getYear } from './dates';
import type { DateRange, LocalDate, YearMonth } from './types';

const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** "Thursday" for 4. */
export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

/** "Thu" for 4. */
export function getShortWeekdayName(weekday: number): string {
  return getWeekdayName(weekday).slice(0, 3);
}

/** "March". */
export function formatMonthName(dateOrMonth: LocalDate | YearMonth): string {
  return MONTH_NAMES[getMonthIndex(dateOrMonth)] ?? '';
}

/** "Mar". */
export function formatShortMonthName(dateOrMonth: LocalDate | YearMonth): string {
  return formatMonthName(dateOrMonth).slice(0, 3);
}

/** "March 2026". */
export function formatMonth(month: YearMonth): string {
  return `${formatMonthName(month)} ${getYear(month)}`;
}

/** "Thu". */
export function formatShortWeekday(date: LocalDate): string {
  return getShortWeekdayName(getWeekday(date));
}

/** "12 Mar". */
export function formatDayAndMonth(date: LocalDate): string {
  return `${getDayOfMonth(date)} ${formatShortMonthName(date)}`;
}

/** "Thu 12 Mar". */
export function formatShortDate(date: LocalDate): string {
  return `${formatShortWeekday(date)} ${formatDayAndMonth(date)}`;
}

/** "Thu 12 Mar 2026". */
export function formatShortDateWithYear(date: LocalDate): string {
  return `${formatShortDate(date)} ${getYear(date)}`;
}

/** "Thu 12 Mar", with the year when it differs from that of `today`. */
export function formatUnambiguousDate(date: LocalDate, today: LocalDate): string {
  return getYear(date) === getYear(today) ? formatShortDate(date) : formatShortDateWithYear(date);
}

/** "Thursday 12 March". */
export function formatLongDate(date: LocalDate): string {
  return `${getWeekdayName(getWeekday(date))} ${getDayOfMonth(date)} ${formatMonthName(date)}`;
}

/** "today", "tomorrow", "Sun" within the coming week, otherwise as `formatUnambiguousDate`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return 'today';
  if (dayOffset === 1) return 'tomorrow';
  if (dayOffset > 1 && dayOffset < 7) return formatShortWeekday(date);
  return formatUnambiguousDate(date, today);
}

/** "13–19 Mar" or "28 Mar – 3 Apr". The year is omitted only if both ends are in `impliedYear`. */
export function formatDateRange({ from, to }: DateRange, impliedYear?: number): string {
  if (getYear(from) !== getYear(to)) {
    return `${formatDayAndMonth(from)} ${getYear(from)} – ${formatDayAndMonth(to)} ${getYear(to)}`;
  }
  const end = formatDayAndMonth(to) + (getYear(to) === impliedYear ? '' : ` ${getYear(to)}`);
  if (from === to) return end;
  return getMonthIndex(from) === getMonthIndex(to)
    ? `${getDayOfMonth(from)}–${end}`
    : `${formatDayAndMonth(from)} – ${end}`;
}
