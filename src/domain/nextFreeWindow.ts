import { addDays, createDateRange, getEarlierDate } from './dates';
import { findFreeWindows, type FreeWindow, type FreeWindowRequest } from './freeWindows';
import { getDurationMin } from './intervals';
import { MAX_DATE } from './limits';
import { getDayInterval, getLocalDate } from './timeZones';
import type { Schedule } from './types';

const SEARCH_DAY_COUNT = 366;
export const DEFAULT_MIN_MINUTES = 60;

/**
 * Returns the first window with at least `minMinutes` left at or after `fromUtc`, within a year, or
 * null. A window that is already open at `fromUtc` starts there.
 */
export function findNextFreeWindow(
  schedules: readonly Schedule[],
  fromUtc: number,
  filter: Pick<FreeWindowRequest, 'minMinutes' | 'hoursOfDay'>,
  deviceTimeZone: string,
): FreeWindow | null {
  const firstDate = getLocalDate(fromUtc, deviceTimeZone);
  const lastDate = getEarlierDate(addDays(firstDate, SEARCH_DAY_COUNT), MAX_DATE);

  // Each step reads two extra dates, so that a window which starts within the step is not cut off.
  for (let from = firstDate, dayCount = 4; from <= lastDate; dayCount = 28) {
    const stepEndDate = getEarlierDate(createDateRange(from, dayCount).to, lastDate);
    const stepEndUtc = getDayInterval(stepEndDate, deviceTimeZone).endUtc;
    const request = { ...filter, from, to: addDays(stepEndDate, 2) };
    for (const window of findFreeWindows(schedules, request, deviceTimeZone)) {
      const remainder = { startUtc: Math.max(window.startUtc, fromUtc), endUtc: window.endUtc };
      const durationMin = getDurationMin(remainder);
      if (window.startUtc < stepEndUtc && durationMin >= filter.minMinutes) {
        return { ...remainder, durationMin };
      }
    }
    from = addDays(stepEndDate, 1);
  }
  return null;
}
