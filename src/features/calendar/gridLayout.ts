import type { MonthCell } from './buildMonthGrid';

/** All lengths are points. This margin leaves 44 per column on a 320-point screen. */
export const GRID_MARGIN = 6;
export const DAYS_PER_WEEK = 7;
export const PROFILE_ROW_HEIGHT = 14;

const MAX_PROFILE_ROW_COUNT = 4;
/** The date, the timeline and the padding of a cell. */
const CELL_FRAME_HEIGHT = 32;
const MIN_BADGE_HEIGHT = 34;

/** Returns how many profiles have a row. With too many, the last row is given to "+N". */
export function getShownProfileCount(profileCount: number): number {
  return profileCount > MAX_PROFILE_ROW_COUNT ? MAX_PROFILE_ROW_COUNT - 1 : profileCount;
}

/** Returns the height in which the fullest of `cells` fits. */
export function getMinRowHeight(cells: readonly MonthCell[], fontScale: number): number {
  const lineCounts = cells.map(({ profileDays }) =>
    profileDays.length > 1
      ? Math.min(profileDays.length, MAX_PROFILE_ROW_COUNT)
      : (profileDays[0]?.shiftType.length ?? 0),
  );
  const linesHeight = Math.max(...lineCounts) * (PROFILE_ROW_HEIGHT + 1);
  return Math.ceil((CELL_FRAME_HEIGHT + Math.max(MIN_BADGE_HEIGHT, linesHeight)) * fontScale);
}

/** Returns the index of the cell at `point` in a grid of equal rows, or null outside the grid. */
export function getCellIndexAt(
  point: { x: number; y: number },
  gridSize: { width: number; height: number },
  cellCount: number,
): number | null {
  const { width, height } = gridSize;
  if (point.x < 0 || point.x >= width || point.y < 0 || point.y >= height) return null;
  const rowIndex = Math.floor((point.y / height) * (cellCount / DAYS_PER_WEEK));
  return rowIndex * DAYS_PER_WEEK + Math.floor((point.x / width) * DAYS_PER_WEEK);
}
