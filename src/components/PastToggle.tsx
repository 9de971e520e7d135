import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PastToggleProps {
  pastCount: number;
  isExpanded: boolean;
  onPress(): void;
}

/** Shows or hides the past items of a list that has no horizontal margin. */
export function PastToggle({ pastCount, isExpanded, onPress }: PastToggleProps) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.pastToggle}>
      <Text weight="semibold" color="accent">
        Past ({pastCount})
      </Text>
      <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="accent" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pastToggle: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_MARGIN + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
