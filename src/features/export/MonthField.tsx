import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { MonthPickerSheet } from '../../components/MonthPickerSheet';
import { formatMonth } from '../../domain/dateFormat';
import { addMonths, getYearMonth } from '../../domain/dates';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import type { YearMonth } from '../../domain/types';
import { RADII } from '../../theme/metrics';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface MonthFieldProps {
  value: YearMonth;
  onChange(month: YearMonth): void;
}

export function MonthField({ value, onChange }: MonthFieldProps) {
  const styles = useStyles();
  useAnnouncement(formatMonth(value));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.field}>
      <IconButton
        isPlain
        icon={ChevronLeft}
        label="Previous month"
        isDisabled={value <= getYearMonth(MIN_DATE)}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Touchable
        aria-label={`Month, ${formatMonth(value)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.month}
      >
        <Text aria-live="polite" variant="large" weight="semibold" isCentered>
          {formatMonth(value)}
        </Text>
      </Touchable>
      <IconButton
        isPlain
        icon={ChevronRight}
        label="Next month"
        isDisabled={value >= getYearMonth(MAX_DATE)}
        onPress={() => onChange(addMonths(value, 1))}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          value={value}
          onClose={() => setIsPickerOpen(false)}
          onSelect={(month) => {
            onChange(month);
            setIsPickerOpen(false);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  month: { flex: 1, minHeight: 50, justifyContent: 'center' },
}));
