import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import { describeShiftType } from '../../components/describeShiftType';
import { getSegmentPaletteName } from '../../domain/segments';
import { getShiftTypeLabel } from '../../domain/shiftTypes';
import { formatTimeRange } from '../../domain/timeFormat';
import type { ShiftType } from '../../domain/types';
import { useSettings } from '../../store/plannerContext';
import { RADII } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** A null `shiftType` is not known yet. */
function ShiftBlock({ shiftType }: { shiftType: ShiftType | null }) {
  const { colors, palette } = useTheme();
  const { hour24 } = useSettings();
  const firstSegment = shiftType?.[0];
  const { text, tint } = firstSegment
    ? palette[getSegmentPaletteName(firstSegment)]
    : { text: colors.secondaryText, tint: colors.background };

  return (
    <View style={[styles.block, { backgroundColor: tint }]}>
      <Text weight="semibold" isCentered maxFontSizeMultiplier={1.5} style={{ color: text }}>
        {shiftType ? getShiftTypeLabel(shiftType) : '?'}
      </Text>
      {shiftType?.map(({ start, end }) => (
        <Text
          key={start}
          variant="caption"
          isCentered
          maxFontSizeMultiplier={1.5}
          style={{ color: text }}
        >
          {formatTimeRange(start, end, hour24)}
        </Text>
      ))}
    </View>
  );
}

interface SwapDayRowProps {
  title: string;
  /** Null until the other day is picked, and for an unknown date. */
  before: ShiftType | null;
  after: ShiftType | null;
}

export function SwapDayRow({ title, before, after }: SwapDayRowProps) {
  const { hour24 } = useSettings();
  const descriptions = [
    title,
    before && `Now: ${describeShiftType(before, hour24)}`,
    after && `After the swap: ${describeShiftType(after, hour24)}`,
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={descriptions.filter(Boolean).join('. ')}
      style={styles.row}
    >
      <Text weight="semibold" color={before ? 'text' : 'accent'}>
        {title}
      </Text>
      <View style={styles.blocks}>
        <ShiftBlock shiftType={before} />
        <View style={styles.arrow}>
          <Icon glyph={ArrowRight} />
        </View>
        <ShiftBlock shiftType={after} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 12 },
  blocks: { flexDirection: 'row', gap: 8 },
  arrow: { justifyContent: 'center' },
  block: { flex: 1, minHeight: 48, padding: 4, borderRadius: RADII.cell, justifyContent: 'center' },
});
