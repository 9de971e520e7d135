import { NoProfilesScreen } from '../../components/NoProfilesScreen';

export function CompareScreen() {
  return <NoProfilesScreen />;
}
