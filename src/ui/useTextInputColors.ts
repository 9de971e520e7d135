import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from './theme';

/** 30%, as the alpha suffix of a hex colour. */
const HIGHLIGHT_ALPHA = '4D';

/** Returns the colour props that every `TextInput` shares. */
export function useTextInputColors(): TextInputProps {
  const { colors, scheme } = useTheme();
  return {
    placeholderTextColor: colors.secondaryText,
    // iOS lightens the highlight itself. Android uses the colour as given, behind the text.
    selectionColor: Platform.OS === 'android' ? colors.accent + HIGHLIGHT_ALPHA : colors.accent,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    keyboardAppearance: scheme,
  };
}
