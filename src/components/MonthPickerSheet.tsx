import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatMonth, formatShortMonthName } from '../domain/dateFormat';
import { createYearMonth, getYear, getYearMonth } from '../domain/dates';
import { MAX_DATE, MIN_DATE } from '../domain/limits';
import type { YearMonth } from '../domain/types';
import { useToday } from '../store/plannerContext';
import { RADII } from '../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';

interface MonthPickerSheetProps {
  value: YearMonth;
  onSelect(month: YearMonth): void;
  onClose(): void;
  /** Renders an action under the months, for the year in view. */
  renderFooter?(year: number): ReactNode;
}

export function MonthPickerSheet({
  value,
  onSelect,
  onClose,
  renderFooter,
}: MonthPickerSheetProps) {
  const styles = useStyles();
  const currentMonth = getYearMonth(useToday());
  const [year, setYear] = useState(getYear(value));
  useAnnouncement(String(year));
  const months = Array.from({ length: 12 }, (_, monthIndex) => createYearMonth(year, monthIndex));

  return (
    <Sheet title="Choose a month" onClose={onClose}>
      <View style={styles.yearRow}>
        <IconButton
          icon={ChevronLeft}
          label="Previous year"
          isDisabled={year <= getYear(MIN_DATE)}
          onPress={() => setYear(year - 1)}
        />
        <Text aria-live="polite" variant="heading">
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next year"
          isDisabled={year >= getYear(MAX_DATE)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label="Month" style={styles.months}>
        {months.map((month) => (
          <Touchable
            key={month}
            role="radio"
            aria-label={formatMonth(month)}
            aria-checked={month === value}
            onPress={() => onSelect(month)}
            style={[
              styles.month,
              month === currentMonth && styles.current,
              month === value && styles.selected,
            ]}
          >
            <Text weight="semibold" color={month === value ? 'onAccent' : 'text'}>
              {formatShortMonthName(month)}
            </Text>
          </Touchable>
        ))}
      </View>
      {renderFooter?.(year)}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  month: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.accent },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
