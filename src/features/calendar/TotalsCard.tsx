import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/textFormat';
import { formatDecimalHours } from '../../domain/timeFormat';
import type { Totals } from '../../domain/totals';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/useLargeText';

export function TotalsCard({ totals, periodLabel }: { totals: Totals; periodLabel: string }) {
  const { shiftCount, workedMin, nightCount, dayOffCount, unknownDayCount } = totals;
  const isLargeText = useLargeText();
  const figures = [
    { value: shiftCount, label: shiftCount === 1 ? 'shift' : 'shifts' },
    { value: formatDecimalHours(workedMin), label: 'at work' },
    { value: nightCount, label: nightCount === 1 ? 'night' : 'nights' },
    { value: dayOffCount, label: dayOffCount === 1 ? 'day off' : 'days off' },
  ];

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`${periodLabel}: ${figures.map(({ value, label }) => `${value} ${label}`).join(', ')}`}
        style={styles.figures}
      >
        {figures.map(({ value, label }) => (
          <View key={label} style={[styles.figure, isLargeText && styles.halfWidthFigure]}>
            <Text variant="large" weight="bold">
              {value}
            </Text>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {unknownDayCount > 0 && (
        <Text variant="caption" color="secondaryText" isCentered>
          {formatCount(unknownDayCount, 'day')} not entered yet
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 10 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  figure: { flexGrow: 1, alignItems: 'center' },
  halfWidthFigure: { flexBasis: '50%' },
});
