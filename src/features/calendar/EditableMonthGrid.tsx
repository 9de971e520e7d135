import { useCallback, useState } from 'react';

import { useCellDrag } from '../../components/useCellDrag';
import type { LocalDate } from '../../domain/types';
import { useServices } from '../../store/plannerContext';
import type { MonthCell } from './buildMonthGrid';
import { getCellIndexAt } from './gridLayout';
import { MonthGrid } from './MonthGrid';

interface EditableMonthGridProps {
  cells: readonly MonthCell[];
  today: LocalDate;
  /** Called once per tap or drag. Must keep its identity, or every cell re-renders. */
  onSelectDates(dates: LocalDate[]): void;
}

export function EditableMonthGrid({ cells, today, onSelectDates }: EditableMonthGridProps) {
  const { triggerHaptic } = useServices();
  const [gridSize, setGridSize] = useState({ width: 0, height: 0 });
  const [draggedDates, setDraggedDates] = useState<LocalDate[]>([]);
  const getDates = (cellIndexes: number[]) =>
    cellIndexes.flatMap((cellIndex) => cells[cellIndex]?.date ?? []);

  const gesture = useCellDrag({
    isEnabled: true,
    getCellIndex: (x, y) => getCellIndexAt({ x, y }, gridSize, cells.length),
    onChange(cellIndexes) {
      triggerHaptic('selection');
      setDraggedDates(getDates(cellIndexes));
    },
    onEnd(cellIndexes) {
      setDraggedDates([]);
      onSelectDates(getDates(cellIndexes));
    },
  });

  const selectDate = useCallback(
    (date: LocalDate) => {
      triggerHaptic('selection');
      onSelectDates([date]);
    },
    [triggerHaptic, onSelectDates],
  );

  return (
    <MonthGrid
      cells={cells}
      today={today}
      gesture={gesture}
      selectedDates={draggedDates}
      onPressDate={selectDate}
      onLayout={({ nativeEvent }) => setGridSize(nativeEvent.layout)}
    />
  );
}
