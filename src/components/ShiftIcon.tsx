import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { match } from 'ts-pattern';

import { getSegmentPaletteName, getShiftKind, type SegmentTimes } from '../domain/segments';
import type { SegmentDefinition } from '../domain/types';
import { IconTile, type IconGlyph } from '../ui/Icon';
import { useTheme } from '../ui/theme';

export function getShiftGlyph(segment: SegmentTimes): IconGlyph {
  return match(getShiftKind(segment))
    .with('long', () => Clock)
    .with('night', () => Moon)
    .with('early', () => Sunrise)
    .with('day', () => Sun)
    .with('late', () => Sunset)
    .exhaustive();
}

export function ShiftIconTile({ segment }: { segment: SegmentDefinition }) {
  const { palette } = useTheme();
  return (
    <IconTile glyph={getShiftGlyph(segment)} swatch={palette[getSegmentPaletteName(segment)]} />
  );
}
