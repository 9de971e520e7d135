import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PastToggle } from '../../components/PastToggle';
import { RecoverySleepPrompt } from '../../components/RecoverySleepPrompt';
import { isLeave } from '../../domain/exceptionSummary';
import type { RotationException, Schedule } from '../../domain/types';
import type { StackScreenProps } from '../../navigation/routes';
import { useSchedule, useSettings, useTodayInZone } from '../../store/plannerContext';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ModalHeader } from '../../ui/ModalHeader';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ExceptionRow } from './ExceptionRow';
import { partitionExceptions } from './partitionExceptions';
import { useExceptionActions } from './useExceptionActions';

type ScreenProps = StackScreenProps<'Exceptions'>;
type ListItem = RotationException | 'pastToggle';

function ExceptionList({ schedule, navigation }: ScreenProps & { schedule: Schedule }) {
  const { profile, rotations } = schedule;
  const profileId = profile.id;
  const { hour24 } = useSettings();
  const today = useTodayInZone(profile.timeZone);
  const { deleteException } = useExceptionActions(schedule);
  const [isPastExpanded, setIsPastExpanded] = useState(false);

  const { current, past } = useMemo(
    () => partitionExceptions(rotations, today),
    [rotations, today],
  );
  const items = useMemo<ListItem[]>(
    () =>
      past.length === 0 ? current : [...current, 'pastToggle', ...(isPastExpanded ? past : [])],
    [current, past, isPastExpanded],
  );
  const editException = useCallback(
    (exception: RotationException) =>
      navigation.navigate(isLeave(exception) ? 'Leave' : 'ExceptionEditor', {
        profileId,
        rotationId: exception.id,
      }),
    [navigation, profileId],
  );

  const header = (
    <ModalHeader title="Exceptions" closeLabel="Back" onClose={() => navigation.goBack()} />
  );
  const addButtons = (
    <View style={styles.addButtons}>
      <Button
        variant="secondary"
        icon={TreePalm}
        label="Add leave"
        style={styles.addButton}
        onPress={() => navigation.navigate('Leave', { profileId })}
      />
      <Button
        icon={Plus}
        label="Add exception"
        style={styles.addButton}
        onPress={() => navigation.navigate('ExceptionEditor', { profileId })}
      />
    </View>
  );

  if (items.length === 0) {
    return (
      <Screen header={header} footer={addButtons}>
        <EmptyState
          icon={CalendarSync}
          title="No exceptions"
          message="Book leave, or change the rotation from a date. Earlier days stay as they are."
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={addButtons} isScrollable={false}>
      <FlashList
        data={items}
        keyExtractor={(item) => (item === 'pastToggle' ? item : `exception/${item.id}`)}
        getItemType={(item) => (item === 'pastToggle' ? item : 'exception')}
        // An exception added before the first row must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <Section
              title={`${profile.name} · Now and ahead`}
              footer={current.length === 0 ? 'Nothing is changed from today on.' : undefined}
            />
          </View>
        }
        renderItem={({ item }) =>
          item === 'pastToggle' ? (
            <PastToggle
              pastCount={past.length}
              isExpanded={isPastExpanded}
              onPress={() => setIsPastExpanded(!isPastExpanded)}
            />
          ) : (
            <ExceptionRow
              exception={item}
              today={today}
              hour24={hour24}
              onEdit={editException}
              onDelete={deleteException}
            />
          )
        }
      />
    </Screen>
  );
}

export function ExceptionsScreen(props: ScreenProps) {
  const schedule = useSchedule(props.route.params.profileId);
  const isFocused = useIsFocused();
  if (!schedule) return null;
  return (
    <>
      <ExceptionList {...props} schedule={schedule} />
      <RecoverySleepPrompt profileId={schedule.profile.id} isVisible={isFocused} />
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  addButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  addButton: { flexGrow: 1 },
});
