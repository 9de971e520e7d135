import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../theme/metrics';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createStylesHook, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress(): void;
  /** "radio" for one of several and "checkbox" for any of several. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconGlyph;
  dotColor?: string;
  /** Fixed colours. Selection then shows as a ring instead of inverting the chip. */
  swatch?: { text: string; tint: string };
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps) {
  const { label, onPress, role = 'button', isSelected = false, icon, dotColor, swatch } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const { text, tint } =
    swatch ??
    (isSelected
      ? { text: colors.background, tint: colors.text }
      : { text: colors.text, tint: colors.surface });

  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: tint }]}>
        {swatch && isSelected && <View style={styles.ring} />}
        {dotColor !== undefined && (
          <View
            style={[styles.dot, { backgroundColor: dotColor }, isSelected && styles.selectedDot]}
          />
        )}
        {icon && <Icon glyph={icon} size={16} tintColor={text} />}
        <Text weight="semibold" maxFontSizeMultiplier={1.6} style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  /** Keeps one line that scrolls to the screen's edges. Requires a parent with the screen margin. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', isScrollable, children }: ChipGroupProps) {
  const styles = useStyles();
  const group = (
    <View role={role} aria-label={label} style={[styles.group, !isScrollable && styles.wrapped]}>
      {children}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 34,
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: RADII.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1, fontSize: 14 },
  ring: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    left: -4,
    right: -4,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  dot: { width: 10, height: 10, borderRadius: RADII.round },
  selectedDot: {
    width: 12,
    height: 12,
    margin: -1,
    borderWidth: 1.5,
    borderColor: colors.background,
  },
  group: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  wrapped: { flexWrap: 'wrap' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { paddingHorizontal: SCREEN_MARGIN },
}));
