import { mergeIntervals, sumDurationsMin } from './intervals';
import { isDayEntered, type ScheduleDay } from './scheduleDays';
import { getShiftKind } from './segments';

export interface Totals {
  /** Each segment of a split shift counts once. */
  shiftCount: number;
  /** Elapsed minutes of the union of the shifts, including any part after the last date. */
  workedMin: number;
  nightCount: number;
  dayOffCount: number;
  /** The dates after the last entered one and before the first. */
  unknownDayCount: number;
}

export function calculateTotals(days: readonly ScheduleDay[]): Totals {
  const shifts = days.flatMap((day) => day.shifts);
  const enteredDays = days.filter(isDayEntered);
  return {
    shiftCount: shifts.length,
    workedMin: sumDurationsMin(mergeIntervals(shifts)),
    nightCount: shifts.filter(({ segment }) => getShiftKind(segment) === 'night').length,
    dayOffCount: enteredDays.filter(({ status }) => status === 'off').length,
    unknownDayCount: days.length - enteredDays.length,
  };
}
