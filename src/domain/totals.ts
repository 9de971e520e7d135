import { mergeIntervals, sumDurationsMin } from './intervals';
import type { ScheduleDay } from './scheduleDays';
import { getShiftKind } from './segments';

export interface Totals {
  /** Each segment of a split shift counts once. */
  shiftCount: number;
  /** Elapsed minutes of the union of the shifts, including any part after the last date. */
  workedMin: number;
  nightCount: number;
  dayOffCount: number;
  unknownDayCount: number;
}

export function calculateTotals(days: readonly ScheduleDay[]): Totals {
  const shifts = days.flatMap((day) => day.shifts);
  return {
    shiftCount: shifts.length,
    workedMin: sumDurationsMin(mergeIntervals(shifts)),
    nightCount: shifts.filter(({ segment }) => getShiftKind(segment) === 'night').length,
    dayOffCount: days.filter(({ status }) => status === 'off').length,
    unknownDayCount: days.filter(({ status }) => status === 'unknown').length,
  };
}
