import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface StepperProps {
  valueText: string;
  decrementLabel: string;
  incrementLabel: string;
  /** Absent at the lower limit. */
  onDecrement?(): void;
  /** Absent at the upper limit. */
  onIncrement?(): void;
  /** Makes the value a button, for a range too wide to step through. */
  valueButton?: { label: string; onPress(): void };
}

export function Stepper(props: StepperProps) {
  const { valueText, decrementLabel, incrementLabel, onDecrement, onIncrement } = props;
  const { valueButton } = props;
  const styles = useStyles();
  useAnnouncement(valueText);
  const value = (
    <Text
      aria-live="polite"
      weight="medium"
      color={valueButton ? 'accent' : 'text'}
      isCentered
      maxFontSizeMultiplier={1.6}
      style={styles.value}
    >
      {valueText}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <View style={styles.background} />
      <IconButton
        icon={Minus}
        label={decrementLabel}
        color="text"
        isPlain
        isDisabled={!onDecrement}
        onPress={() => onDecrement?.()}
      />
      {valueButton ? (
        <Touchable
          aria-label={`${valueButton.label}, ${valueText}`}
          onPress={valueButton.onPress}
          style={styles.valueButton}
        >
          {value}
        </Touchable>
      ) : (
        value
      )}
      <IconButton
        icon={Plus}
        label={incrementLabel}
        color="text"
        isPlain
        isDisabled={!onIncrement}
        onPress={() => onIncrement?.()}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  background: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: 9,
    backgroundColor: colors.fill,
  },
  value: { minWidth: 56 },
  valueButton: { alignSelf: 'stretch', justifyContent: 'center' },
}));
