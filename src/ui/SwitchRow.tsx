import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADII } from '../theme/metrics';
import { Row, type RowProps } from './Row';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'error'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the target, because a switch alone is under 44 points high. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbMotion = {
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: useReducedMotion() ? 0 : 150,
  } as const;

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <Row
        {...rowProps}
        accessory={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbMotion]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 50, padding: 2, borderRadius: RADII.round, backgroundColor: colors.sleep },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.round,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
}));
