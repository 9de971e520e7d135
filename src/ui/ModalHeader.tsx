import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../theme/metrics';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface ModalHeaderProps {
  title: string;
  onClose(): void;
  /** "Cancel" by default; "Back" or "Close" suits a screen with nothing to discard. */
  closeLabel?: string;
  onConfirm?(): void;
  confirmLabel?: string;
  /** Shows a spinner in place of the confirm label and disables both actions. */
  isBusy?: boolean;
}

const MAX_FONT_SCALE = 1.25;

export function ModalHeader(props: ModalHeaderProps) {
  const { title, onClose, closeLabel = 'Cancel', onConfirm, confirmLabel = 'Save', isBusy } = props;
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <Touchable disabled={isBusy} onPress={onClose} style={styles.action}>
          <Text variant="large" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {closeLabel}
          </Text>
        </Touchable>
      </View>
      <Text
        role="heading"
        variant="large"
        weight="semibold"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>
        {onConfirm && (
          <Touchable
            aria-label={confirmLabel}
            aria-busy={isBusy}
            disabled={isBusy}
            onPress={onConfirm}
            style={styles.action}
          >
            {isBusy ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Text
                variant="large"
                weight="semibold"
                color="accent"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {confirmLabel}
              </Text>
            )}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  side: { flexGrow: 1, flexBasis: 86, flexShrink: 0, alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN,
    justifyContent: 'center',
  },
  title: { flexShrink: 1 },
});
