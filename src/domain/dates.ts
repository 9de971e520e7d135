import type { DateRange, LocalDate, Settings, YearMonth } from './types';

export const MS_PER_DAY = 86_400_000;

/** Returns the epoch milliseconds of 00:00 on `date`, as if the zone were UTC. */
export function convertDateToWallMs(date: LocalDate): number {
  return Date.parse(date);
}

/** Returns the date that contains `wallMs`, read as if the zone were UTC. */
export function convertWallMsToDate(wallMs: number): LocalDate {
  return new Date(wallMs).toISOString().slice(0, 10) as LocalDate;
}

/** Rejects dates that do not exist, such as 2026-02-30. */
export function isLocalDate(text: string): text is LocalDate {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const wallMs = Date.parse(text);
  return !Number.isNaN(wallMs) && convertWallMsToDate(wallMs) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return convertWallMsToDate(convertDateToWallMs(date) + dayCount * MS_PER_DAY);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (convertDateToWallMs(to) - convertDateToWallMs(from)) / MS_PER_DAY;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(convertDateToWallMs(date)).getUTCDay();
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function createDateRange(from: LocalDate, dayCount: number): DateRange {
  return { from, to: addDays(from, dayCount - 1) };
}

export function isDateInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  const lastWallMs = convertDateToWallMs(to);
  for (let wallMs = convertDateToWallMs(from); wallMs <= lastWallMs; wallMs += MS_PER_DAY) {
    dates.push(convertWallMsToDate(wallMs));
  }
  return dates;
}

/** Returns the weekday numbers in display order. */
export function listWeekdays(weekStart: Settings['weekStart']): number[] {
  return [0, 1, 2, 3, 4, 5, 6].map((index) => (index + weekStart) % 7);
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7) as YearMonth;
}

export function getYear(dateOrMonth: LocalDate | YearMonth): number {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns 0 for January through 11 for December. */
export function getMonthIndex(dateOrMonth: LocalDate | YearMonth): number {
  return Number(dateOrMonth.slice(5, 7)) - 1;
}

/** A `monthIndex` outside 0–11 carries into the year. */
export function createYearMonth(year: number, monthIndex: number): YearMonth {
  return getYearMonth(convertWallMsToDate(Date.UTC(year, monthIndex)));
}

export function addMonths(month: YearMonth, monthCount: number): YearMonth {
  return createYearMonth(getYear(month), getMonthIndex(month) + monthCount);
}

export function getMonthRange(month: YearMonth): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function getYearRange(year: number): DateRange {
  return { from: `${createYearMonth(year, 0)}-01`, to: `${createYearMonth(year, 11)}-31` };
}

/** Returns the four to six whole weeks that contain `month`. */
export function getMonthGridRange(month: YearMonth, weekStart: Settings['weekStart']): DateRange {
  const { from, to } = getMonthRange(month);
  const weekdays = listWeekdays(weekStart);
  return {
    from: addDays(from, -weekdays.indexOf(getWeekday(from))),
    to: addDays(to, 6 - weekdays.indexOf(getWeekday(to))),
  };
}
