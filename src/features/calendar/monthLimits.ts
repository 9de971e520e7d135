import { addMonths, getYearMonth } from '../../domain/dates';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import type { YearMonth } from '../../domain/types';

/** Returns the previous or next month, or null when it lies outside the supported dates. */
export function getAdjacentMonth(month: YearMonth, monthOffset: -1 | 1): YearMonth | null {
  const adjacentMonth = addMonths(month, monthOffset);
  const isSupported =
    adjacentMonth >= getYearMonth(MIN_DATE) && adjacentMonth <= getYearMonth(MAX_DATE);
  return isSupported ? adjacentMonth : null;
}
