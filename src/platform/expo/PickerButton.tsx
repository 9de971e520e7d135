import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { DatePickerProps } from '../services';

export type PickerAppearance = Pick<DatePickerProps, 'label' | 'valueText' | 'children'>;

/** The field that opens a native picker. */
export function PickerButton(props: PickerAppearance & { onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      aria-valuetext={props.valueText}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={() => {
        Keyboard.dismiss();
        props.onPress();
      }}
    >
      {props.children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
