import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';

import { useStackNavigation } from '../../navigation/routes';
import { useSchedules } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { Text } from '../../ui/Text';
import { ProfileList } from './ProfileList';
import { useProfileImport } from './useProfileImport';

export function ProfilesScreen() {
  const navigation = useStackNavigation();
  const schedules = useSchedules();
  const openNewProfile = () => navigation.navigate('ProfileEditor');
  const { startImport, isPicking, importPreview } = useProfileImport();
  const importButton = (
    <Button
      variant="secondary"
      icon={Download}
      label="Import a profile"
      isBusy={isPicking}
      onPress={startImport}
    />
  );

  return (
    <Screen
      isInTabs
      isScrollable={schedules.length === 0}
      header={
        <TabHeader title="Profiles">
          <IconButton icon={Plus} label="Add profile" onPress={openNewProfile} />
        </TabHeader>
      }
    >
      {schedules.length === 0 ? (
        <EmptyState
          icon={Users}
          title="No profiles yet"
          message="A profile holds one person’s shifts, sleep and commitments. Start with your own."
        >
          <Button label="Create profile" onPress={openNewProfile} />
          {importButton}
        </EmptyState>
      ) : (
        <ProfileList schedules={schedules}>
          <Text variant="caption" color="secondaryText" isCentered>
            {schedules.length === 1
              ? 'Add a partner or a friend to see when you are both free.'
              : 'Drag to reorder. Swipe left to delete.'}
          </Text>
          {importButton}
        </ProfileList>
      )}
      {importPreview}
    </Screen>
  );
}
