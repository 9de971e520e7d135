import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '../theme/metrics';
import { useTheme } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: 'regular' | 'medium' | 'semibold' | 'bold';
  color?: ColorName;
  isCentered?: boolean;
}

/** Titles are large already, and a seven-column grid has no room to grow. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  title: 1.3,
  heading: 1.5,
  large: 2,
  body: 2,
  caption: 2,
  grid: 1.15,
};

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        styles.base,
        styles[variant],
        weight && styles[weight],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { fontVariant: ['tabular-nums'] },
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  centered: { textAlign: 'center' },
});
