import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';

import { RecoverySleepPrompt } from '../components/RecoverySleepPrompt';
import { AgendaScreen } from '../features/agenda/AgendaScreen';
import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { CompareScreen } from '../features/compare/CompareScreen';
import { ProfilesScreen } from '../features/profiles/ProfilesScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import type { TabParams } from '../navigation/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const isFocused = useIsFocused();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        // No freezeOnBlur: a quick tab change can leave the wrong tab showing
        // (https://github.com/software-mansion/react-native-screens/issues/4518).
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        <Tab.Screen name="Agenda" component={AgendaScreen} />
        <Tab.Screen name="Compare" component={CompareScreen} />
        <Tab.Screen name="Profiles" component={ProfilesScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <RecoverySleepPrompt isVisible={isFocused} />
    </>
  );
}
