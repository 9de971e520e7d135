import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, TEXT_VARIANTS } from '../theme/metrics';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { useTheme } from './theme';
import { useTextInputColors } from './useTextInputColors';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  /** Shows the text as a heading, with `label` for assistive technology only. */
  isProminent?: boolean;
  /** Shows a counter near the limit. Longer text is kept, so that a paste loses nothing. */
  lengthLimit?: number;
  error?: string | null;
}

const COUNTER_THRESHOLD_RATIO = 0.8;

/** Sits inside a card, which supplies the horizontal padding. */
export function TextField({ label, isProminent, lengthLimit, error, ...props }: TextFieldProps) {
  const { colors } = useTheme();
  const inputColors = useTextInputColors();
  const length = [...(props.value ?? '')].length;
  const hasCounter = lengthLimit !== undefined && length >= lengthLimit * COUNTER_THRESHOLD_RATIO;

  return (
    <View>
      {!isProminent && (
        <Text
          aria-hidden
          variant="caption"
          weight="semibold"
          color="secondaryText"
          style={styles.label}
        >
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        {...inputColors}
        maxFontSizeMultiplier={2}
        returnKeyType={props.multiline ? 'default' : 'done'}
        {...props}
        style={[
          styles.input,
          isProminent && styles.prominent,
          props.multiline && styles.multiline,
          { color: colors.text },
        ]}
      />
      {hasCounter && (
        <Text
          variant="caption"
          color={length > lengthLimit ? 'danger' : 'secondaryText'}
          style={styles.counter}
        >
          {length} / {lengthLimit}
        </Text>
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 12, marginBottom: -4 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontSize: TEXT_VARIANTS.large.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  prominent: { fontSize: TEXT_VARIANTS.heading.fontSize, fontWeight: '700' },
  multiline: { minHeight: 96, marginTop: 8, paddingTop: 2, textAlignVertical: 'top' },
  counter: { textAlign: 'right', paddingBottom: 8 },
});
