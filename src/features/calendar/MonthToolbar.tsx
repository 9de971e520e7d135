import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { StyleSheet, View } from 'react-native';

import type { YearMonth } from '../../domain/types';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Chip } from '../../ui/Chip';
import { useTheme } from '../../ui/theme';
import { MonthStepButton } from './MonthStepButton';

interface MonthToolbarProps {
  month: YearMonth;
  currentMonth: YearMonth;
  onChange(month: YearMonth): void;
  onOpenYear(): void;
}

/** Stays above the tab bar, within reach of a thumb. */
export function MonthToolbar({ month, currentMonth, onChange, onOpenYear }: MonthToolbarProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.toolbar}>
      <Chip
        label="Year"
        accessibilityLabel="Year view"
        icon={Grid3x3}
        swatch={{ text: colors.accent, tint: colors.surface }}
        onPress={onOpenYear}
      />
      <View style={styles.spacer} />
      {month !== currentMonth && (
        <Chip
          label="Today"
          swatch={{ text: colors.accent, tint: colors.accentTint }}
          onPress={() => onChange(currentMonth)}
        />
      )}
      <View style={styles.steps}>
        <MonthStepButton month={month} monthOffset={-1} onChange={onChange} />
        <MonthStepButton month={month} monthOffset={1} onChange={onChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - 3,
    paddingVertical: 3,
  },
  spacer: { flex: 1 },
  steps: { flexDirection: 'row' },
});
