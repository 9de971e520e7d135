import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { YearGrid } from './buildYearGrid';

export function YearLegend({ legend, totals }: Pick<YearGrid, 'legend' | 'totals'>) {
  const { colors, palette } = useTheme();
  const entries = [
    ...legend.map(({ paletteName, labels }) => ({
      color: palette[paletteName].tint,
      label: labels.join(', '),
    })),
    { color: colors.surface, label: 'Off' },
    ...(totals.unknownDayCount > 0 ? [{ color: colors.fill, label: 'Not entered' }] : []),
  ];

  return (
    <View style={styles.legend}>
      {entries.map(({ color, label }) => (
        <View key={color} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.sleep }]} />
          <Text variant="caption" color="secondaryText" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: StyleSheet.hairlineWidth },
  label: { flexShrink: 1 },
});
