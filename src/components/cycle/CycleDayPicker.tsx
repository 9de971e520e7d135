import { StyleSheet, View } from 'react-native';

import { formatLongDate, getShortWeekdayName, getWeekdayName } from '../../domain/dateFormat';
import { getWeekday } from '../../domain/dates';
import type { LocalDate, ShiftType } from '../../domain/types';
import { useSettings } from '../../store/plannerContext';
import { ModalHeader } from '../../ui/ModalHeader';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useBackButton } from '../../ui/useBackButton';
import { listRunPositions } from './cycleSummary';
import { CycleDayCell } from './CycleDayCell';
import type { Pattern } from './patterns';
import { COLUMN_COUNT, useWeekGridLayout } from './useWeekGridLayout';
import { WEEK_GRID_CELL, WeekGrid } from './WeekGrid';

/** The date that the user locates in a cycle. */
export interface ReferenceDate {
  date: LocalDate;
  /** Completes "Which day is …?", such as "today" or "Sun 15 Mar". */
  label: string;
}

interface CycleDayPickerProps {
  days: readonly ShiftType[];
  pattern: Pattern | undefined;
  referenceDate: ReferenceDate;
  onSelect(cycleDay: number): void;
  onClose(): void;
}

/** Asks "Which day is today?", from which the caller derives the anchor date. */
export function CycleDayPicker(props: CycleDayPickerProps) {
  const { days, pattern, referenceDate, onSelect, onClose } = props;
  const { hour24 } = useSettings();
  const { cellTextWidth } = useWeekGridLayout();
  useBackButton(onClose);
  const runPositions = listRunPositions(days);
  const startWeekday = pattern?.startWeekday;
  const columnWeekdays =
    startWeekday === undefined
      ? []
      : Array.from({ length: COLUMN_COUNT }, (_, index) => (startWeekday + index) % 7);
  const weekday = getWeekday(referenceDate.date);
  const likelyColumnIndex = columnWeekdays.indexOf(weekday);

  return (
    <Screen
      header={
        <ModalHeader title={pattern?.name ?? 'Your rotation'} closeLabel="Back" onClose={onClose} />
      }
    >
      <View style={styles.question}>
        <Text role="heading" variant="title">
          Which day is {referenceDate.label}?
        </Text>
        <Text color="secondaryText">
          Tap where {formatLongDate(referenceDate.date)} falls. A night shift belongs to the day it
          starts.
        </Text>
      </View>
      <WeekGrid aria-label="Days of the pattern">
        {columnWeekdays.map((columnWeekday) => (
          <Text
            key={columnWeekday}
            aria-hidden
            variant="grid"
            weight="semibold"
            color={columnWeekday === weekday ? 'accent' : 'secondaryText'}
            isCentered
            style={WEEK_GRID_CELL}
          >
            {getShortWeekdayName(columnWeekday)}
          </Text>
        ))}
        {days.map((day, cycleDay) => (
          <CycleDayCell
            key={cycleDay}
            cycleDay={cycleDay}
            shiftType={day}
            hour24={hour24}
            width={cellTextWidth}
            caption={runPositions[cycleDay]}
            highlightLabel={
              cycleDay % COLUMN_COUNT === likelyColumnIndex
                ? `usually a ${getWeekdayName(weekday)}`
                : undefined
            }
            onPress={onSelect}
          />
        ))}
      </WeekGrid>
      {startWeekday !== undefined && (
        <Notice
          tone="info"
          message={`This pattern usually starts on a ${getWeekdayName(startWeekday)}, so its ${getWeekdayName(weekday)}s are outlined. If yours starts on another weekday, tap any day.`}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ question: { gap: 4, paddingVertical: 4 } });
