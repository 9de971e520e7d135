import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { capitalizeText } from '../../domain/textFormat';
import { PALETTE_NAMES, type PaletteName } from '../../domain/types';
import { getReadableTextColor } from '../../theme/colorMath';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface PaletteColorPickerProps {
  /** Null is the automatic colour. */
  value: PaletteName | null;
  /** The colour that the segment's times give. */
  automaticName: PaletteName;
  onChange(value: PaletteName | null): void;
}

export function PaletteColorPicker({ value, automaticName, onChange }: PaletteColorPickerProps) {
  const { palette } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.picker}>
      <View style={styles.header}>
        <Text>Colour</Text>
        <Chip
          role="radio"
          label="Automatic"
          icon={value === null ? Check : undefined}
          swatch={palette[automaticName]}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </View>
      <View style={styles.swatches}>
        {[PALETTE_NAMES.slice(0, 4), PALETTE_NAMES.slice(4)].map((names, groupIndex) => (
          <View key={groupIndex} style={styles.swatchGroup}>
            {names.map((name) => (
              <Touchable
                key={name}
                role="radio"
                aria-label={capitalizeText(name)}
                aria-checked={name === value}
                onPress={() => onChange(name)}
                style={styles.target}
              >
                <View style={[styles.swatch, { backgroundColor: palette[name].bar }]}>
                  {name === value && (
                    <Icon glyph={Check} tintColor={getReadableTextColor(palette[name].bar)} />
                  )}
                </View>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(() => ({
  picker: { paddingVertical: 4 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // Two groups of four, so that a narrow screen wraps them into equal rows.
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -12 },
  swatchGroup: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 32,
    height: 32,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
