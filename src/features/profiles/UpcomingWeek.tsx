import { View } from 'react-native';

import { getShiftGlyph } from '../../components/ShiftIcon';
import { formatShortWeekday, getWeekdayName } from '../../domain/dateFormat';
import { getWeekday } from '../../domain/dates';
import type { DatedShiftType } from '../../domain/scheduleDays';
import { getSegmentPaletteName } from '../../domain/segments';
import { getShiftTypeLabel } from '../../domain/shiftTypes';
import { RADII } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, useTheme } from '../../ui/theme';

/** "Thursday Night, Friday Off", for screen readers. */
export function describeUpcomingDays(days: readonly DatedShiftType[]): string {
  return days
    .map(({ date, shiftType }) => {
      const label = shiftType ? getShiftTypeLabel(shiftType) : 'not entered';
      return `${getWeekdayName(getWeekday(date))} ${label}`;
    })
    .join(', ');
}

function UpcomingDayCell({ date, shiftType }: DatedShiftType) {
  const { colors, palette } = useTheme();
  const styles = useStyles();
  const segment = shiftType?.[0];
  const { text, tint } = segment
    ? palette[getSegmentPaletteName(segment)]
    : { text: colors.secondaryText, tint: colors.background };
  return (
    <View style={[styles.cell, shiftType ? { backgroundColor: tint } : styles.unknownCell]}>
      <Text variant="grid" weight="semibold" style={{ color: text }}>
        {formatShortWeekday(date)}
      </Text>
      {segment ? (
        <Icon glyph={getShiftGlyph(segment)} size={14} tintColor={text} />
      ) : (
        <Text variant="grid" weight="semibold" color="secondaryText">
          {shiftType ? '–' : '?'}
        </Text>
      )}
    </View>
  );
}

export function UpcomingWeek({ days }: { days: readonly DatedShiftType[] }) {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {days.map((day) => (
        <UpcomingDayCell key={day.date} {...day} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  week: { flexDirection: 'row', gap: 4 },
  cell: {
    flex: 1,
    height: 44,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
  },
  unknownCell: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.sleep },
}));
