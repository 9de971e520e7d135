import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getSegmentLabel, getSegmentPaletteName } from '../domain/segments';
import { formatCompactTime } from '../domain/timeFormat';
import type { SegmentDefinition, ShiftType } from '../domain/types';
import { createMutedSwatch } from '../theme/colorMath';
import { RADII } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { getShiftGlyph } from './ShiftIcon';

interface ShiftBadgesProps {
  shiftType: ShiftType;
  hour24: boolean;
  /** The width available to a badge, in points. */
  width: number;
  /** For a date outside the month in view. */
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The average advance of a semibold 11-point letter, in points. */
const CHARACTER_WIDTH = 6.6;
const ICON_SIZE = 10;

/** Shortens "11:30am" to "11:30a" where it would not fit. */
function formatStartTime({ start }: SegmentDefinition, hour24: boolean, width: number): string {
  const time = formatCompactTime(start, hour24);
  return time.length * CHARACTER_WIDTH > width ? time.replace(/m$/, '') : time;
}

function BadgeLabel({
  segment,
  width,
  color,
}: {
  segment: SegmentDefinition;
  width: number;
  color: string;
}) {
  const characters = [...getSegmentLabel(segment)];
  const isAbbreviated = characters.length * CHARACTER_WIDTH > width;
  const shownCount = isAbbreviated
    ? Math.max(1, Math.floor((width - ICON_SIZE - 6) / CHARACTER_WIDTH) - 1)
    : characters.length;
  const text = (
    <Text variant="grid" weight="bold" numberOfLines={1} style={[styles.labelText, { color }]}>
      {characters.slice(0, shownCount).join('')}
    </Text>
  );
  if (!isAbbreviated) return text;
  return (
    <View style={styles.label}>
      <Icon glyph={getShiftGlyph(segment)} size={ICON_SIZE} tintColor={color} />
      {text}
    </View>
  );
}

/** Fills a grid cell: label and start time for one segment, a start time each for a split shift. */
export function ShiftBadges({
  shiftType,
  hour24,
  width,
  isMuted = false,
  style,
}: ShiftBadgesProps) {
  const { palette, scheme } = useTheme();
  const isSplit = shiftType.length > 1;
  return (
    <View style={[styles.badges, style]}>
      {shiftType.map((segment, index) => {
        const swatch = palette[getSegmentPaletteName(segment)];
        const { text, tint } = isMuted ? createMutedSwatch(swatch, scheme) : swatch;
        const startTime = formatStartTime(segment, hour24, width);
        const isTight = startTime.length * CHARACTER_WIDTH > width;
        return (
          <View
            key={index}
            style={[styles.badge, isSplit && styles.splitBadge, { backgroundColor: tint }]}
          >
            {!isSplit && <BadgeLabel segment={segment} width={width} color={text} />}
            <Text
              variant="grid"
              weight={isSplit ? 'semibold' : 'medium'}
              numberOfLines={1}
              style={[styles.time, isTight && styles.tightTime, { color: text }]}
            >
              {startTime}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexGrow: 1, gap: 1 },
  badge: { flexGrow: 1, borderRadius: RADII.badge, alignItems: 'center', justifyContent: 'center' },
  splitBadge: { borderRadius: 5 },
  label: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  labelText: { flexShrink: 1 },
  time: { lineHeight: 13, letterSpacing: -0.3 },
  tightTime: { fontSize: 10, fontVariant: ['proportional-nums'] },
});
