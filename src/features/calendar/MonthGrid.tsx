import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { splitIntoChunks } from '../../domain/collections';
import { getShortWeekdayName } from '../../domain/dateFormat';
import { listWeekdays } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { useSettings } from '../../store/plannerContext';
import { Text } from '../../ui/Text';
import type { MonthCell } from './buildMonthGrid';
import { DayCell } from './DayCell';
import { DAYS_PER_WEEK, getMinRowHeight, GRID_MARGIN } from './gridLayout';

interface MonthGridProps {
  cells: readonly MonthCell[];
  today: LocalDate;
  /** Its coordinates are relative to the first cell. */
  gesture: PanGesture;
  selectedDates?: readonly LocalDate[];
  /** Must keep its identity, or every cell re-renders. */
  onPressDate(date: LocalDate): void;
  /** Reports the size of the cells' area. */
  onLayout?(event: LayoutChangeEvent): void;
}

/** The limit of the "grid" text variant. */
const MAX_FONT_SCALE = 1.15;

export function WeekdayHeader() {
  const { weekStart } = useSettings();
  return (
    <View aria-hidden style={styles.weekdays}>
      {listWeekdays(weekStart).map((weekday) => (
        <Text
          key={weekday}
          variant="grid"
          weight="semibold"
          color="secondaryText"
          style={styles.weekday}
        >
          {getShortWeekdayName(weekday)}
        </Text>
      ))}
    </View>
  );
}

/** Shares the available height equally between the weeks. */
export function MonthGrid(props: MonthGridProps) {
  const { cells, today, gesture, selectedDates, onPressDate, onLayout } = props;
  const { hour24 } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = (width - 2 * GRID_MARGIN) / DAYS_PER_WEEK;
  const weeks = splitIntoChunks(cells, DAYS_PER_WEEK);
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const minHeight = weeks.length * getMinRowHeight(cells, textScale);

  // Keys are indexes, so that a change of month reuses the native views.
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout} style={[styles.grid, { minHeight }]}>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((cell, dayIndex) => (
              <DayCell
                key={dayIndex}
                cell={cell}
                isToday={cell.date === today}
                isSelected={selectedDates?.includes(cell.date) ?? false}
                hour24={hour24}
                width={cellWidth / textScale}
                onPress={onPressDate}
              />
            ))}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', marginHorizontal: GRID_MARGIN, paddingVertical: 4 },
  weekday: { flex: 1, textAlign: 'center' },
  grid: { flexGrow: 1, marginHorizontal: GRID_MARGIN },
  // In a ScrollView, Yoga sizes a `flex: 1` row from its content, which makes the rows unequal.
  week: { height: 0, flexGrow: 1, flexDirection: 'row' },
});
