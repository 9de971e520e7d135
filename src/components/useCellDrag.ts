import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

interface CellDragOptions {
  isEnabled: boolean;
  /** Returns the index of the cell at a point of the gesture's view, or null outside the cells. */
  getCellIndex(x: number, y: number): number | null;
  /** Called with every index from the first cell of the drag to the one under the finger. */
  onChange(cellIndexes: number[]): void;
  /** Called with the final indexes, or with none when the system cancels the drag. */
  onEnd(cellIndexes: number[]): void;
}

/** Outlives the gesture object, which a re-render during the drag may replace. */
function createCellSelection() {
  let firstIndex: number | null = null;
  let lastIndex: number | null = null;
  return {
    begin(index: number | null): void {
      firstIndex = index;
      lastIndex = null;
    },
    /** Returns true when the selection changed. */
    extendTo(index: number | null): boolean {
      if (firstIndex === null || index === null || index === lastIndex) return false;
      lastIndex = index;
      return true;
    },
    listIndexes(): number[] {
      if (firstIndex === null || lastIndex === null) return [];
      const lowIndex = Math.min(firstIndex, lastIndex);
      const length = Math.abs(firstIndex - lastIndex) + 1;
      return Array.from({ length }, (_, offset) => lowIndex + offset);
    },
  };
}

/**
 * Selects consecutive cells of a grid, as a text selection does. The drag must start sideways, so
 * that a vertical one still scrolls the screen.
 */
export function useCellDrag(options: CellDragOptions): PanGesture {
  const { isEnabled, getCellIndex, onChange, onEnd } = options;
  const [selection] = useState(createCellSelection);

  return useMemo(() => {
    function extendSelection({ x, y }: { x: number; y: number }) {
      if (selection.extendTo(getCellIndex(x, y))) onChange(selection.listIndexes());
    }
    return Gesture.Pan()
      .enabled(isEnabled)
      .runOnJS(true)
      .activeOffsetX([-10, 10])
      .failOffsetY([-16, 16])
      .onBegin(({ x, y }) => selection.begin(getCellIndex(x, y)))
      .onStart(extendSelection)
      .onUpdate(extendSelection)
      .onEnd((_event, isCompleted) => onEnd(isCompleted ? selection.listIndexes() : []));
  }, [selection, isEnabled, getCellIndex, onChange, onEnd]);
}
