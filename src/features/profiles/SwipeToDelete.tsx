import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useServices } from '../../store/plannerContext';
import { RADII } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';

/** In points. */
const ACTION_WIDTH = 96;

interface SwipeToDeleteProps {
  /** Asks and deletes. Resolves to false when the item stays, which closes the swipe. */
  onDelete(): Promise<boolean>;
  children: ReactNode;
}

function DeleteIndicator() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.action}>
      <Icon glyph={Trash} color="surface" />
      <Text variant="caption" weight="semibold" color="surface" maxFontSizeMultiplier={1.5}>
        Delete
      </Text>
    </View>
  );
}

/** The content must offer deletion as an accessibility action too. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const { triggerHaptic } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function requestDeletion() {
    triggerHaptic('impact');
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.75}
      containerStyle={styles.container}
      renderRightActions={() => <DeleteIndicator />}
      onSwipeableWillOpen={requestDeletion}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { borderRadius: RADII.card },
  action: {
    width: ACTION_WIDTH - 8,
    marginLeft: 8,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.danger,
  },
}));
