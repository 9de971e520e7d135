import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Blend from 'lucide-react-native/icons/blend';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import type { TabParams } from '../navigation/routes';
import { Icon, type IconGlyph } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TABS: readonly { name: keyof TabParams; glyph: IconGlyph }[] = [
  { name: 'Calendar', glyph: CalendarDays },
  { name: 'Agenda', glyph: List },
  { name: 'Compare', glyph: Blend },
  { name: 'Profiles', glyph: Users },
  { name: 'Settings', glyph: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, glyph }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'accent' : 'secondaryText';
        const selectTab = () => {
          navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name, route?.params);
        };
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon glyph={glyph} size={24} color={color} />
            <Text variant="grid" weight="semibold" color={color}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 7, paddingBottom: 3 },
}));
