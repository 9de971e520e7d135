import Blend from 'lucide-react-native/icons/blend';

import { NoProfilesScreen } from '../../components/NoProfilesScreen';
import type { TabScreenProps } from '../../navigation/routes';
import { useSchedules } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { CompareView } from './CompareView';
import { useCompareInputs } from './useCompareInputs';

export function CompareScreen({ navigation, route }: TabScreenProps<'Compare'>) {
  const profileCount = useSchedules().length;
  const inputs = useCompareInputs(route.params);

  if (profileCount === 0) return <NoProfilesScreen />;
  if (profileCount > 1) return <CompareView inputs={inputs} />;
  return (
    <Screen isInTabs header={<TabHeader title="Compare" />}>
      <EmptyState
        icon={Blend}
        title="Add someone to compare with"
        message="Compare needs at least 2 profiles. Add a partner, relative or friend to see when you are both free."
      >
        <Button label="Add a profile" onPress={() => navigation.navigate('ProfileEditor')} />
      </EmptyState>
    </Screen>
  );
}
