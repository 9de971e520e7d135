import type { FreeWindow } from '../../domain/freeWindows';
import { clipIntervals, getDurationMin, sumDurationsMin } from '../../domain/intervals';

export interface WindowSummary {
  /** The window with the most time left. The earliest one wins a tie. */
  longestWindow: FreeWindow;
  windowCount: number;
  totalMin: number;
  /** True when time that has passed is left out of the figures. */
  isRemainder: boolean;
}

/** Counts only the time from `nowUtc` on. Returns null when there is none. */
export function summarizeWindows(
  windows: readonly FreeWindow[],
  nowUtc: number,
): WindowSummary | null {
  const remainders = clipIntervals(
    windows.map((freeWindow) => ({ ...freeWindow, freeWindow })),
    { startUtc: nowUtc, endUtc: Infinity },
  );
  if (remainders.length === 0) return null;
  const longest = remainders.reduce((best, remainder) =>
    getDurationMin(remainder) > getDurationMin(best) ? remainder : best,
  );
  return {
    longestWindow: longest.freeWindow,
    windowCount: remainders.length,
    totalMin: sumDurationsMin(remainders),
    isRemainder: windows.some(({ startUtc }) => startUtc < nowUtc),
  };
}
