import {
  addDays,
  countDaysBetween,
  createDateRange,
  getEarlierDate,
  getLaterDate,
  getWeekday,
} from '../../domain/dates';
import { MAX_DATE } from '../../domain/limits';
import type { DateRange, LocalDate } from '../../domain/types';
import { DATE_MESSAGE, isSupportedDate } from '../../domain/validation/fieldTypes';

export const MAX_RANGE_DAY_COUNT = 31;
const SATURDAY = 6;

/** A range that is relative to today, and so moves at midnight. */
export interface RangePreset {
  label: string;
  getRange(today: LocalDate): DateRange;
}

export type RangeSelection = RangePreset | DateRange;

/** On a Sunday, returns the weekend that began the day before. */
function getWeekendRange(today: LocalDate): DateRange {
  const weekday = getWeekday(today);
  return createDateRange(addDays(today, weekday === 0 ? -1 : SATURDAY - weekday), 2);
}

export const WEEK_PRESET: RangePreset = {
  label: 'Next 7 days',
  getRange: (today) => createDateRange(today, 7),
};

export const RANGE_PRESETS: readonly RangePreset[] = [
  WEEK_PRESET,
  { label: 'This weekend', getRange: getWeekendRange },
  { label: 'Next 31 days', getRange: (today) => createDateRange(today, MAX_RANGE_DAY_COUNT) },
];

export function resolveRange(selection: RangeSelection, today: LocalDate): DateRange {
  return 'getRange' in selection ? selection.getRange(today) : selection;
}

/** Returns the preset that gives `range` on `today`, if there is one. */
export function findRangePreset(range: DateRange, today: LocalDate): RangePreset | undefined {
  return RANGE_PRESETS.find((preset) => {
    const { from, to } = preset.getRange(today);
    return from === range.from && to === range.to;
  });
}

function countDates({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

export function findRangeError(range: DateRange): string | null {
  if (!isSupportedDate(range.from) || !isSupportedDate(range.to)) return DATE_MESSAGE;
  if (range.to < range.from) return 'The end date cannot be before the start date';
  if (countDates(range) > MAX_RANGE_DAY_COUNT) {
    return `Compare up to ${MAX_RANGE_DAY_COUNT} days at a time. This range has ${countDates(range)}.`;
  }
  return null;
}

/**
 * Returns the adjacent range of the same length, or null if it is invalid. A Saturday and Sunday
 * step to the adjacent weekend.
 */
export function getAdjacentRange(range: DateRange, direction: 1 | -1): DateRange | null {
  const dayCount = countDates(range);
  const isWeekend = dayCount === 2 && getWeekday(range.from) === SATURDAY;
  const from = addDays(range.from, direction * (isWeekend ? 7 : dayCount));
  const adjacentRange = createDateRange(from, dayCount);
  return findRangeError(adjacentRange) === null ? adjacentRange : null;
}

/** Moves `range` to the start of `dates`, and extends it if it would end before them. */
export function moveRangeToDates(range: DateRange, dates: DateRange): DateRange {
  const { to } = createDateRange(dates.from, Math.min(countDates(range), MAX_RANGE_DAY_COUNT));
  return { from: dates.from, to: getEarlierDate(getLaterDate(to, dates.to), MAX_DATE) };
}

/** A start after the current end moves the whole range. */
export function changeRangeStart(range: DateRange, from: LocalDate): DateRange {
  return from > range.to ? moveRangeToDates(range, { from, to: from }) : { from, to: range.to };
}
