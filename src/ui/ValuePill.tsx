import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { Text } from './Text';
import { createStylesHook } from './theme';

/** The appearance of an editable value, padded to a full touch target. The caller handles presses. */
export function ValuePill({ text, isInvalid = false }: { text: string; isInvalid?: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.pill, isInvalid && styles.invalid]}>
        <Text weight="medium" maxFontSizeMultiplier={1.6}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  invalid: { borderColor: colors.danger },
}));
