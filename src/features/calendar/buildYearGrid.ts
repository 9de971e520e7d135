import { groupByKey } from '../../domain/collections';
import { getWeekday, getYearMonth, getYearRange, listWeekdays } from '../../domain/dates';
import { isDayEntered, listScheduleDays, type ScheduleDay } from '../../domain/scheduleDays';
import { getSegmentPaletteName } from '../../domain/segments';
import { getShiftTypeLabel } from '../../domain/shiftTypes';
import { calculateTotals, type Totals } from '../../domain/totals';
import type { LocalDate, PaletteName, Schedule, Settings, YearMonth } from '../../domain/types';

export interface YearDay {
  date: LocalDate;
  /** The colour of the day's first shift, or its status when it has none. */
  appearance: PaletteName | 'off' | 'unknown';
}

export interface YearGridMonth {
  month: YearMonth;
  /** The zero-based column of the first date. */
  firstColumn: number;
  days: YearDay[];
  totals: Totals;
}

export interface LegendEntry {
  paletteName: PaletteName;
  labels: string[];
}

export interface YearGrid {
  months: YearGridMonth[];
  totals: Totals;
  legend: LegendEntry[];
}

function getAppearance(day: ScheduleDay): YearDay['appearance'] {
  const [firstShift] = day.shifts;
  if (firstShift) return getSegmentPaletteName(firstShift.segment);
  return isDayEntered(day) ? 'off' : 'unknown';
}

function buildLegend(days: readonly ScheduleDay[]): LegendEntry[] {
  return [...groupByKey(days, getAppearance)].flatMap(([appearance, sameDays]) => {
    if (appearance === 'off' || appearance === 'unknown') return [];
    const labels = sameDays.map(({ shifts }) =>
      getShiftTypeLabel(shifts.map(({ segment }) => segment)),
    );
    return { paletteName: appearance, labels: [...new Set(labels)] };
  });
}

export function buildYearGrid(
  schedule: Schedule,
  year: number,
  weekStart: Settings['weekStart'],
): YearGrid {
  const days = listScheduleDays(schedule, getYearRange(year));
  const daysByMonth = groupByKey(days, ({ date }) => getYearMonth(date));
  const months = [...daysByMonth].map(([month, monthDays]) => ({
    month,
    firstColumn: listWeekdays(weekStart).indexOf(getWeekday(`${month}-01`)),
    days: monthDays.map((day) => ({ date: day.date, appearance: getAppearance(day) })),
    totals: calculateTotals(monthDays),
  }));
  return { months, totals: calculateTotals(days), legend: buildLegend(days) };
}
