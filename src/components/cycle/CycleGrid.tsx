import { useCallback, useState } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';

import { getShiftTypeLabel } from '../../domain/shiftTypes';
import type { ShiftType } from '../../domain/types';
import { useServices, useSettings } from '../../store/plannerContext';
import { useCellDrag } from '../useCellDrag';
import { CYCLE_CELL_HEIGHT, CycleDayCell } from './CycleDayCell';
import { COLUMN_COUNT, useWeekGridLayout } from './useWeekGridLayout';
import { WeekGrid } from './WeekGrid';

interface CycleGridProps {
  days: readonly ShiftType[];
  /** What a tap or a drag assigns. Null makes a tap call `onEditDay`. */
  selectedShiftType: ShiftType | null;
  /** The day to outline, and what it is, such as "today". */
  highlight: { cycleDay: number; label: string };
  onAssign(cycleDays: number[], shiftType: ShiftType): void;
  onEditDay(cycleDay: number): void;
}

export function CycleGrid(props: CycleGridProps) {
  const { days, selectedShiftType, highlight, onAssign, onEditDay } = props;
  const { triggerHaptic } = useServices();
  const { hour24 } = useSettings();
  const { cellWidth, cellTextWidth } = useWeekGridLayout();
  const [draggedCycleDays, setDraggedCycleDays] = useState<number[]>([]);
  const cycleLength = days.length;

  const handlePress = useCallback(
    (cycleDay: number) => {
      if (!selectedShiftType) return onEditDay(cycleDay);
      triggerHaptic('selection');
      onAssign([cycleDay], selectedShiftType);
    },
    [selectedShiftType, triggerHaptic, onAssign, onEditDay],
  );

  const dragGesture = useCellDrag({
    isEnabled: selectedShiftType !== null,
    getCellIndex(x, y) {
      const columnIndex = Math.min(COLUMN_COUNT - 1, Math.max(0, Math.floor(x / cellWidth)));
      const index = Math.floor(y / CYCLE_CELL_HEIGHT) * COLUMN_COUNT + columnIndex;
      return index >= 0 && index < cycleLength ? index : null;
    },
    onChange(cycleDays) {
      triggerHaptic('selection');
      setDraggedCycleDays(cycleDays);
    },
    onEnd(cycleDays) {
      setDraggedCycleDays([]);
      if (selectedShiftType) onAssign(cycleDays, selectedShiftType);
    },
  });

  const hint = selectedShiftType
    ? `Sets this day to ${getShiftTypeLabel(selectedShiftType)}`
    : 'Edits this day';

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <WeekGrid aria-label="Days of the rotation">
        {days.map((day, cycleDay) => (
          <CycleDayCell
            key={cycleDay}
            cycleDay={cycleDay}
            shiftType={draggedCycleDays.includes(cycleDay) ? (selectedShiftType ?? day) : day}
            hour24={hour24}
            width={cellTextWidth}
            highlightLabel={cycleDay === highlight.cycleDay ? highlight.label : undefined}
            accessibilityHint={hint}
            onPress={handlePress}
            onEdit={onEditDay}
          />
        ))}
      </WeekGrid>
    </GestureDetector>
  );
}
