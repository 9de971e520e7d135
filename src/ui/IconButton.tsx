import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { Icon, type IconGlyph } from './Icon';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Omits the circle behind the icon. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isPlain = false,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={!isPlain && styles.circle}>
        <Icon glyph={icon} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { padding: 9, borderRadius: RADII.round, backgroundColor: colors.surface },
}));
