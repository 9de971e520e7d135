import { NoProfilesScreen } from '../../components/NoProfilesScreen';

export function ProfilesScreen() {
  return <NoProfilesScreen />;
}
