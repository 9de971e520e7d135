import { listDates } from './dates';
import type { FreeWindow } from './freeWindows';
import { clipIntervals } from './intervals';
import { getDayInterval } from './timeZones';
import type { DateRange, Interval, LocalDate } from './types';

/** The part of a window that lies within one day. */
export interface WindowPart extends Interval {
  /** The whole window. It starts before the part when it continues from an earlier day. */
  freeWindow: FreeWindow;
}

export interface WindowDay {
  date: LocalDate;
  /** The whole day, which lasts more or less than 24 hours when the clocks change. */
  interval: Interval;
  parts: WindowPart[];
}

/** Returns one entry for every date of `range` in `timeZone`, including dates with no window. */
export function splitWindowsByDay(
  windows: readonly FreeWindow[],
  range: DateRange,
  timeZone: string,
): WindowDay[] {
  const wholeParts = windows.map((freeWindow) => ({
    startUtc: freeWindow.startUtc,
    endUtc: freeWindow.endUtc,
    freeWindow,
  }));
  return listDates(range).map((date) => {
    const interval = getDayInterval(date, timeZone);
    return { date, interval, parts: clipIntervals(wholeParts, interval) };
  });
}
