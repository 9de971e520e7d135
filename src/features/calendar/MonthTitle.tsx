import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MonthPickerSheet } from '../../components/MonthPickerSheet';
import { formatMonth, formatMonthName } from '../../domain/dateFormat';
import { getYear } from '../../domain/dates';
import type { YearMonth } from '../../domain/types';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface MonthTitleProps {
  month: YearMonth;
  onChange(month: YearMonth): void;
}

/** Below this width in points, "September 2026" at title size leaves no room for two buttons. */
const MIN_WIDTH_FOR_TITLE_SIZE = 375;

/** Opens the month picker. */
export function MonthTitle({ month, onChange }: MonthTitleProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { width } = useWindowDimensions();
  useAnnouncement(formatMonth(month));
  const textProps = {
    variant: width < MIN_WIDTH_FOR_TITLE_SIZE ? 'heading' : 'title',
    maxFontSizeMultiplier: 1,
  } as const;

  function selectMonth(selectedMonth: YearMonth) {
    setIsPickerOpen(false);
    onChange(selectedMonth);
  }

  return (
    <>
      <Touchable
        aria-label={`${formatMonth(month)}, choose a month`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Text {...textProps} aria-live="polite" numberOfLines={1} style={styles.title}>
          {formatMonthName(month)}{' '}
          <Text {...textProps} weight="regular" color="secondaryText">
            {getYear(month)}
          </Text>
        </Text>
        <Icon glyph={ChevronDown} size={18} />
      </Touchable>
      {isPickerOpen && (
        <MonthPickerSheet
          value={month}
          onSelect={selectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  title: { flexShrink: 1 },
});
