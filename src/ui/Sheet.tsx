import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../theme/metrics';
import { IconButton } from './IconButton';
import { RegisterSheetContext } from './SheetHost';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { useBackButton } from './useBackButton';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called after the user dismisses the sheet. The parent then stops rendering it. */
  onClose(): void;
  children: ReactNode;
}

const ANIMATION = { duration: 220 };

/** Hidden from screen readers, which would activate it with a tap at its centre, on the sheet. */
function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

/** The library's own background and handle are announced as sliders. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** Opens when mounted and is as tall as its content. Text input belongs on a screen, not here. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const registerSheet = useContext(RegisterSheetContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(registerSheet, [registerSheet]);
  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const dismissSheet = () => modalRef.current?.dismiss();
  useBackButton(dismissSheet);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 8}
      animationConfigs={ANIMATION}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The library also reports the dismissal that follows an unmount.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView>
        <View
          collapsable={false}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={[styles.content, { paddingBottom: Math.max(SCREEN_MARGIN, insets.bottom) }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" color="secondaryText">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon={X} label="Close" color="secondaryText" onPress={dismissSheet} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderTopLeftRadius: 26,
    borderTopRightRadius: 26,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: { alignItems: 'center', paddingVertical: 8 },
  handleBar: { width: 38, height: 5, borderRadius: 3, backgroundColor: colors.sleep },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 4, marginRight: -3 },
  titles: { flex: 1, gap: 2 },
}));
