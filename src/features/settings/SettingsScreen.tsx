import { NoProfilesScreen } from '../../components/NoProfilesScreen';

export function SettingsScreen() {
  return <NoProfilesScreen />;
}
