import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown opposite the title. */
  detail?: string;
  /** Shown under the content. */
  footer?: string;
  children?: ReactNode;
}

export function Section({ title, detail, footer, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="secondaryText"
          style={styles.title}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" weight="semibold" color="secondaryText">
            {detail}
          </Text>
        )}
      </View>
      {children}
      {footer !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 4,
    paddingTop: 4,
  },
  title: { flexShrink: 1 },
  footer: { paddingHorizontal: 4 },
});
