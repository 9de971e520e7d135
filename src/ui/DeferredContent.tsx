import { useDeferredValue, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from './theme';

/** Runs on the UI thread, so the spinner appears only if rendering takes noticeably long. */
const DELAYED_FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: 100,
  animationDuration: 100,
  animationFillMode: 'backwards',
} as const;

interface DeferredContentProps {
  isDisabled?: boolean;
  children: ReactNode;
}

/** Mounts `children` after the first frame, so that a screen opens without waiting for them. */
export function DeferredContent({ isDisabled = false, children }: DeferredContentProps) {
  const { colors } = useTheme();
  const isReady = useDeferredValue(true, isDisabled);
  if (isReady) return children;
  return (
    <Animated.View style={[styles.placeholder, DELAYED_FADE_IN]}>
      <ActivityIndicator aria-label="Loading" color={colors.secondaryText} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ placeholder: { flex: 1, justifyContent: 'center' } });
