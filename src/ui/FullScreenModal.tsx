import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetHost } from './SheetHost';

interface FullScreenModalProps {
  label: string;
  /** Called for Android's back button. */
  onClose(): void;
  /** A `Screen`. */
  children: ReactNode;
}

/** Opens when mounted. For a picker or form that hands a value back to the screen under it. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      animationType={isMotionReduced ? 'fade' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SheetHost>{children}</SheetHost>
      </GestureHandlerRootView>
    </Modal>
  );
}
