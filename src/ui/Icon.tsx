import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useTheme } from './theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  /** A literal colour, such as that of a swatch. Overrides `color`. */
  tintColor?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ glyph: Glyph, size = 20, color = 'secondaryText', tintColor }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={tintColor ?? colors[color]} strokeWidth={2} />
    </View>
  );
}

interface IconTileProps {
  glyph: IconGlyph;
  /** Neutral when absent. */
  swatch?: { text: string; tint: string };
}

export function IconTile({ glyph, swatch }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: swatch?.tint ?? colors.fill }]}>
      <Icon glyph={glyph} tintColor={swatch?.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.cell,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
