import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

const TONES = {
  info: { glyph: Info, foreground: 'accent', background: 'accentTint' },
  warning: { glyph: CircleAlert, foreground: 'noticeText', background: 'noticeTint' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  /** An action under the message. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'warning', children }: NoticeProps) {
  const { colors } = useTheme();
  const { glyph, foreground, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon glyph={glyph} size={17} color={foreground} />
      <View style={styles.content}>
        <Text aria-live="polite" variant="caption" weight="medium" color={foreground}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADII.button },
  content: { flex: 1 },
});
