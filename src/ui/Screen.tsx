import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../theme/metrics';
import { DeferredContent } from './DeferredContent';
import { createStylesHook } from './theme';

interface ScreenProps {
  /** A `TabHeader` or a `ModalHeader`. */
  header?: ReactNode;
  /** Stays under the content, for the main action. */
  footer?: ReactNode;
  /** False hands the content area, without margins, to a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Ends the content area above the keyboard, for a list under a search field. */
  isAvoidingKeyboard?: boolean;
  /** True when the tab bar already covers the bottom inset. */
  isInTabs?: boolean;
  /** True when the screen can replace the splash screen, so that its content is in the first frame. */
  isLaunchScreen?: boolean;
  children: ReactNode;
}

/** Room between the focused field and the keyboard, for the field's error. */
const KEYBOARD_OFFSET = 64;

export function Screen(props: ScreenProps) {
  const { header, footer, isScrollable = true, isAvoidingKeyboard, isInTabs, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isInTabs ? 0 : insets.bottom;

  const fixedContent = isAvoidingKeyboard ? (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  ) : (
    <View style={styles.fill}>{children}</View>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <DeferredContent isDisabled={props.isLaunchScreen}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: SCREEN_MARGIN + (footer ? 0 : bottomInset) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          fixedContent
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: Math.max(10, bottomInset) }]}>
            {footer}
          </View>
        ) : null}
      </DeferredContent>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
