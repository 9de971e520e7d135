import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { DateTile, describeDateTile } from '../../components/cycle/DateTile';
import { WEEK_GRID_CELL, WeekGrid } from '../../components/cycle/WeekGrid';
import { formatMonth } from '../../domain/dateFormat';
import { addMonths, getMonthGridRange, getYearMonth } from '../../domain/dates';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import { listDatedShiftTypes } from '../../domain/scheduleDays';
import type { LocalDate, Rotation } from '../../domain/types';
import { useSettings } from '../../store/plannerContext';
import { RADII } from '../../theme/metrics';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface SwapDatePickerProps {
  rotations: readonly Rotation[];
  firstDate: LocalDate;
  secondDate: LocalDate | null;
  onSelect(secondDate: LocalDate): void;
}

/** A month with its shifts, so that the other day is picked by what is worked on it. */
export function SwapDatePicker({
  rotations,
  firstDate,
  secondDate,
  onSelect,
}: SwapDatePickerProps) {
  const styles = useStyles();
  const { weekStart, hour24 } = useSettings();
  const [month, setMonth] = useState(getYearMonth(firstDate));
  useAnnouncement(formatMonth(month));
  const days = useMemo(
    () => listDatedShiftTypes(rotations, getMonthGridRange(month, weekStart)),
    [rotations, month, weekStart],
  );

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" aria-live="polite" variant="heading" style={styles.title}>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          isDisabled={month === getYearMonth(MIN_DATE)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={month === getYearMonth(MAX_DATE)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <WeekGrid role="radiogroup" aria-label="Day to swap with">
        {days.map((day) =>
          getYearMonth(day.date) === month ? (
            <Touchable
              key={day.date}
              role="radio"
              aria-label={describeDateTile(day, hour24)}
              aria-checked={day.date === secondDate}
              onPress={() => onSelect(day.date)}
              style={WEEK_GRID_CELL}
            >
              <DateTile day={day} dayOffColor="surface" />
              {(day.date === firstDate || day.date === secondDate) && <View style={styles.ring} />}
            </Touchable>
          ) : (
            <View key={day.date} style={WEEK_GRID_CELL} />
          ),
        )}
      </WeekGrid>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingBottom: 4 },
  title: { flex: 1 },
  ring: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADII.cell + 3,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
