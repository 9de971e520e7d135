import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View collapsable={false} style={[styles.segment, isSelected && styles.selected]}>
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'secondaryText'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.cell + 2, backgroundColor: colors.fill },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, padding: 4, justifyContent: 'center', borderRadius: RADII.cell - 1 },
  selected: { backgroundColor: colors.raisedFill },
}));
