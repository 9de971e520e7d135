import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '../theme/metrics';
import { createStylesHook } from './theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows, with a divider between its direct children. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `ListCard`, for a virtualized list that renders its rows separately. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      <View style={!isFirst && styles.divided}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: 14, borderRadius: RADII.card, backgroundColor: colors.surface },
  padded: { paddingVertical: 14 },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
