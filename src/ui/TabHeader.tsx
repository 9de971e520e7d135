import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../theme/metrics';
import { Text } from './Text';

interface TabHeaderProps {
  /** A string is set as the large title. */
  title: ReactNode;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="title">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingLeft: SCREEN_MARGIN,
    // An icon button's target is 3 points wider than its circle on each side.
    paddingRight: SCREEN_MARGIN - 3,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
});
