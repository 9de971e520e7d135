import { useWindowDimensions } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/metrics';

export const COLUMN_COUNT = 7;
/** Half of the space between two cells, in points. It is part of each cell's touch target. */
export const CELL_INSET = 2;

/** Sizes a seven-column grid that extends into the screen margin when its targets need the room. */
export function useWeekGridLayout(): { cellWidth: number; marginHorizontal: number } {
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const gridWidth = Math.max(contentWidth + 2 * CELL_INSET, COLUMN_COUNT * MIN_TOUCH_SIZE);
  return { cellWidth: gridWidth / COLUMN_COUNT, marginHorizontal: (contentWidth - gridWidth) / 2 };
}
