import { useWindowDimensions } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/metrics';
import { MAX_FONT_SCALES } from '../../ui/Text';

export const COLUMN_COUNT = 7;
/** Half of the space between two cells, in points. It is part of each cell's touch target. */
export const CELL_INSET = 2;

/** Sizes a seven-column grid that extends into the screen margin when its targets need the room. */
export function useWeekGridLayout() {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * SCREEN_MARGIN;
  const gridWidth = Math.max(contentWidth + 2 * CELL_INSET, COLUMN_COUNT * MIN_TOUCH_SIZE);
  const cellWidth = gridWidth / COLUMN_COUNT;
  return {
    cellWidth,
    /** The width in unscaled text points, to which a cell's labels are abbreviated. */
    cellTextWidth: cellWidth / Math.min(Math.max(fontScale, 1), MAX_FONT_SCALES.grid),
    marginHorizontal: (contentWidth - gridWidth) / 2,
  };
}
