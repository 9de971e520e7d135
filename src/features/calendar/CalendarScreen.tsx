import { NoProfilesScreen } from '../../components/NoProfilesScreen';

export function CalendarScreen() {
  return <NoProfilesScreen />;
}
