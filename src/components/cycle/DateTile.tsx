import { StyleSheet, View } from 'react-native';

import { formatLongDate, formatShortWeekday } from '../../domain/dateFormat';
import { getDayOfMonth } from '../../domain/dates';
import type { DatedShiftType } from '../../domain/scheduleDays';
import { getSegmentPaletteName } from '../../domain/segments';
import { RADII } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { describeShiftType } from '../describeShiftType';
import { getShiftGlyph } from '../ShiftIcon';

const ICON_SIZE = 12;

/** "Thursday 12 March, Night, 19:00 to 07:00 next day", for screen readers. */
export function describeDateTile({ date, shiftType }: DatedShiftType, hour24: boolean): string {
  return `${formatLongDate(date)}, ${shiftType ? describeShiftType(shiftType, hour24) : 'Not entered'}`;
}

interface DateTileProps {
  day: DatedShiftType;
  /** The tile's colour on a day off. */
  dayOffColor: 'background' | 'surface';
}

/** A date in the colour of its first shift, with one icon per shift. An unknown one is unfilled. */
export function DateTile({ day: { date, shiftType }, dayOffColor }: DateTileProps) {
  const { colors, palette } = useTheme();
  const firstSegment = shiftType?.[0];
  const { text, tint } = firstSegment
    ? palette[getSegmentPaletteName(firstSegment)]
    : { text: colors.secondaryText, tint: colors[dayOffColor] };

  return (
    <View collapsable={false} style={[styles.tile, shiftType && { backgroundColor: tint }]}>
      <Text variant="grid" weight="medium" style={{ color: text }}>
        {formatShortWeekday(date)}
      </Text>
      <Text weight="bold" maxFontSizeMultiplier={1.3} style={{ color: text }}>
        {getDayOfMonth(date)}
      </Text>
      <View style={styles.icons}>
        {shiftType === null && (
          <Text variant="grid" color="secondaryText" maxFontSizeMultiplier={1}>
            ?
          </Text>
        )}
        {shiftType?.map((segment, index) => (
          <Icon key={index} glyph={getShiftGlyph(segment)} size={ICON_SIZE} tintColor={text} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingVertical: 4, borderRadius: RADII.cell },
  icons: { height: ICON_SIZE + 1, flexDirection: 'row' },
});
