import { memo } from 'react';
import { View } from 'react-native';

import { splitIntoChunks } from '../../domain/collections';
import { getSegmentPaletteName } from '../../domain/segments';
import { formatCount } from '../../domain/textFormat';
import { formatDecimalHours } from '../../domain/timeFormat';
import type { ShiftType } from '../../domain/types';
import { RADII } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { getAverageWeeklyMin } from './cycleSummary';
import type { Pattern } from './patterns';

const MAX_SINGLE_ROW_DAY_COUNT = 35;
const DAYS_PER_WRAPPED_ROW = 28;

function CycleDiagram({ days }: { days: readonly ShiftType[] }) {
  const { palette } = useTheme();
  const styles = useStyles();
  const rowLength = days.length > MAX_SINGLE_ROW_DAY_COUNT ? DAYS_PER_WRAPPED_ROW : days.length;
  return splitIntoChunks(days, rowLength).map((rowDays, rowIndex) => (
    <View key={rowIndex} style={styles.diagramRow}>
      {rowDays.map((day, dayIndex) => (
        <View
          key={dayIndex}
          collapsable={false}
          style={[styles.day, day.length === 0 && styles.dayOff]}
        >
          {day.map((segment) => (
            <View
              key={segment.start}
              style={[
                styles.segment,
                { backgroundColor: palette[getSegmentPaletteName(segment)].bar },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  ));
}

interface PatternCardProps {
  pattern: Pattern;
  onSelect(pattern: Pattern): void;
}

export const PatternCard = memo(function PatternCard({ pattern, onSelect }: PatternCardProps) {
  const styles = useStyles();
  const { name, description, days } = pattern;
  const length = formatCount(days.length, 'day');
  const weeklyHours = `${formatDecimalHours(getAverageWeeklyMin(days))} a week`;
  return (
    <Touchable
      aria-label={[name, description, length, weeklyHours].join(', ')}
      onPress={() => onSelect(pattern)}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text weight="semibold" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {length} · {weeklyHours}
        </Text>
      </View>
      <CycleDiagram days={days} />
      <Text variant="caption" color="secondaryText">
        {description}
      </Text>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { gap: 8, padding: 14, borderRadius: RADII.card, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { flexShrink: 1 },
  diagramRow: { height: 22, flexDirection: 'row', gap: 3 },
  day: { flex: 1, maxWidth: 36, gap: 2, borderRadius: 5 },
  dayOff: { backgroundColor: colors.fill },
  segment: { flex: 1, borderRadius: 5 },
}));
