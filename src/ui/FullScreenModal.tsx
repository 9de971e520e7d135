import { useCallback, useRef, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetHost } from './SheetHost';
import { useTheme } from './theme';
import { AddBackHandlerContext, type AddBackHandler } from './useBackButton';

interface FullScreenModalProps {
  label: string;
  /** Called for Android's back button, unless one of `children` handles it. */
  onClose(): void;
  /** A `Screen`. */
  children: ReactNode;
}

/** Opens when mounted. For a picker or form that hands a value back to the screen under it. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  // While a Modal is open, Android reports the back button to it and not to BackHandler.
  const backHandlersRef = useRef<(() => void)[]>([]);
  const addBackHandler = useCallback<AddBackHandler>((onPress) => {
    backHandlersRef.current = [...backHandlersRef.current, onPress];
    return () => {
      backHandlersRef.current = backHandlersRef.current.filter((handler) => handler !== onPress);
    };
  }, []);

  function handleBackButton() {
    const handler = backHandlersRef.current.at(-1) ?? onClose;
    handler();
  }

  return (
    <Modal
      aria-label={label}
      animationType={isMotionReduced ? 'fade' : 'slide'}
      backdropColor={colors.background}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleBackButton}
    >
      <GestureHandlerRootView>
        <AddBackHandlerContext value={addBackHandler}>
          <SheetHost>{children}</SheetHost>
        </AddBackHandlerContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
