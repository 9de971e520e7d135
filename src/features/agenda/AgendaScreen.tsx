import { NoProfilesScreen } from '../../components/NoProfilesScreen';

export function AgendaScreen() {
  return <NoProfilesScreen />;
}
