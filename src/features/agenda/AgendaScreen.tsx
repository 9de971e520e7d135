import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoProfilesScreen } from '../../components/NoProfilesScreen';
import { ProfileCheckboxChips } from '../../components/ProfileChips';
import { useDeviceTimeZone, useNowUtc, useSchedules } from '../../store/plannerContext';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { AgendaDayRow } from './AgendaDayRow';
import { buildAgenda } from './buildAgenda';

export function AgendaScreen() {
  const schedules = useSchedules();
  const nowUtc = useNowUtc();
  const deviceTimeZone = useDeviceTimeZone();
  // Storing the hidden profiles makes a new profile visible.
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  const visibleSchedules = useMemo(
    () => schedules.filter(({ profile }) => !hiddenIds.includes(profile.id)),
    [schedules, hiddenIds],
  );
  const days = useMemo(
    () => buildAgenda(visibleSchedules, nowUtc, deviceTimeZone),
    [visibleSchedules, nowUtc, deviceTimeZone],
  );
  if (schedules.length === 0) return <NoProfilesScreen />;

  const visibleIds = visibleSchedules.map(({ profile }) => profile.id);
  const onlyProfileId = visibleIds.length === 1 ? (visibleIds[0] ?? null) : null;
  const selectProfiles = (selectedIds: string[]) =>
    setHiddenIds(
      schedules.map(({ profile }) => profile.id).filter((id) => !selectedIds.includes(id)),
    );

  return (
    <Screen isInTabs isScrollable={false} header={<TabHeader title="Agenda" />}>
      <View style={styles.chips}>
        <ProfileCheckboxChips
          schedules={schedules}
          selectedIds={visibleIds}
          onChange={selectProfiles}
        />
      </View>
      {visibleIds.length === 0 ? (
        <EmptyState
          icon={Users}
          title="No one selected"
          message="Pick a name above to see their next 60 days."
        >
          <Button variant="secondary" label="Show everyone" onPress={() => setHiddenIds([])} />
        </EmptyState>
      ) : (
        <FlashList
          data={days}
          extraData={onlyProfileId}
          keyExtractor={({ date }) => date}
          getItemType={({ entries }) => (entries.length > 0 ? 'entries' : 'empty')}
          renderItem={({ item }) => <AgendaDayRow day={item} profileId={onlyProfileId} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 } });
