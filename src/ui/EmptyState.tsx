import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '../theme/metrics';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  /** The next step, as one or two buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.tile}>
        <Icon glyph={icon} size={28} color="accent" />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 32,
  },
  tile: {
    alignSelf: 'center',
    marginBottom: 8,
    padding: 18,
    borderRadius: RADII.card,
    backgroundColor: colors.accentTint,
  },
  actions: { gap: 8, paddingTop: 16 },
}));
