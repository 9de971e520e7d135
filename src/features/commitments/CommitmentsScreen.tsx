import { FlashList } from '@shopify/flash-list';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { match } from 'ts-pattern';

import { PastToggle } from '../../components/PastToggle';
import type { Commitment, Schedule } from '../../domain/types';
import type { StackScreenProps } from '../../navigation/routes';
import { useSchedule, useTodayInZone } from '../../store/plannerContext';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { ListCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ModalHeader } from '../../ui/ModalHeader';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { CommitmentRow } from './CommitmentRow';
import { groupCommitments } from './groupCommitments';

type ListItem =
  | { kind: 'heading'; title: string; footer?: string }
  | { kind: 'pastToggle' }
  | { kind: 'commitment'; commitment: Commitment; isFirst: boolean; isLast: boolean };

function createRowItems(commitments: readonly Commitment[]): ListItem[] {
  return commitments.map((commitment, index) => ({
    kind: 'commitment',
    commitment,
    isFirst: index === 0,
    isLast: index === commitments.length - 1,
  }));
}

function getItemKey(item: ListItem, index: number): string {
  return item.kind === 'commitment' ? `commitment/${item.commitment.id}` : `${item.kind}/${index}`;
}

function CommitmentList({ schedule: { profile, commitments } }: { schedule: Schedule }) {
  const today = useTodayInZone(profile.timeZone);
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const { weekly, upcoming, past } = useMemo(
    () => groupCommitments(commitments, today),
    [commitments, today],
  );

  const items: ListItem[] = [];
  if (weekly.length > 0) {
    items.push({ kind: 'heading', title: `${profile.name} · Weekly` }, ...createRowItems(weekly));
  }
  if (upcoming.length > 0 || weekly.length === 0) {
    const title = weekly.length > 0 ? 'Coming up' : `${profile.name} · Coming up`;
    const footer = upcoming.length === 0 ? 'Nothing is planned from today on.' : undefined;
    items.push({ kind: 'heading', title, footer }, ...createRowItems(upcoming));
  }
  if (past.length > 0) {
    items.push({ kind: 'pastToggle' }, ...createRowItems(isPastExpanded ? past : []));
  }

  const renderItem = ({ item }: { item: ListItem }) =>
    match(item)
      .with({ kind: 'heading' }, ({ title, footer }) => (
        <View style={styles.heading}>
          <Section title={title} footer={footer} />
        </View>
      ))
      .with({ kind: 'pastToggle' }, () => (
        <PastToggle
          pastCount={past.length}
          isExpanded={isPastExpanded}
          onPress={() => setIsPastExpanded(!isPastExpanded)}
        />
      ))
      .with({ kind: 'commitment' }, ({ commitment, isFirst, isLast }) => (
        <View style={[styles.row, isLast && styles.lastRow]}>
          <ListCardItem isFirst={isFirst} isLast={isLast}>
            <CommitmentRow commitment={commitment} today={today} />
          </ListCardItem>
        </View>
      ))
      .exhaustive();

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={({ kind }) => kind}
      // A commitment added before the first row must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={renderItem}
    />
  );
}

export function CommitmentsScreen({ navigation, route }: StackScreenProps<'Commitments'>) {
  const { profileId } = route.params;
  const schedule = useSchedule(profileId);
  if (!schedule) return null;
  const isEmpty = schedule.commitments.length === 0;

  return (
    <Screen
      isScrollable={isEmpty}
      header={
        <ModalHeader title="Commitments" closeLabel="Back" onClose={() => navigation.goBack()} />
      }
      footer={
        <Button
          icon={Plus}
          label="Add commitment"
          onPress={() => navigation.navigate('CommitmentEditor', { profileId })}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={CalendarClock}
          title="No commitments"
          message="Add an appointment, a class or the school run, and it will not count as free time."
        />
      ) : (
        <CommitmentList schedule={schedule} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  row: { paddingHorizontal: SCREEN_MARGIN },
  lastRow: { paddingBottom: 12 },
});
