import { StyleSheet, View } from 'react-native';

import { PROFILE_COLORS } from '../../domain/profiles';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Touchable } from '../../ui/Touchable';

const COLOR_NAMES: Record<(typeof PROFILE_COLORS)[number], string> = {
  '#4F5BD5': 'Indigo',
  '#C9481C': 'Orange',
  '#0B7F72': 'Teal',
  '#C2418F': 'Pink',
  '#2472C8': 'Blue',
  '#8250DF': 'Violet',
  '#997000': 'Gold',
};

interface ProfileColorPickerProps {
  /** `#RRGGBB`. A restored profile can have a colour that is not on offer. */
  value: string;
  onChange(color: string): void;
}

export function ProfileColorPicker({ value, onChange }: ProfileColorPickerProps) {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.group}>
      {PROFILE_COLORS.map((color) => {
        const isSelected = color === value.toUpperCase();
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={COLOR_NAMES[color]}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.ring, isSelected && { borderColor: color }]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The targets extend into the card's padding, to be as wide as a narrow screen allows.
  group: { flexDirection: 'row', marginHorizontal: -8, paddingVertical: 6 },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.round },
  swatch: { width: 31, height: 31, borderRadius: RADII.round },
});
