import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProfileUpdate } from '../../backup/profileUpdate';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { formatCommitmentTimes } from '../../domain/commitmentFormat';
import type { Commitment } from '../../domain/types';
import { useSettings, useTodayInZone } from '../../store/plannerContext';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { ListCard, ListCardItem } from '../../ui/Card';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { ModalHeader } from '../../ui/ModalHeader';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { describeProfileUpdate, type UpdateEntry } from './describeProfileUpdate';
import { MissingCommitmentRow, UpdateEntryRow } from './ProfileUpdateRows';

type RowContent = UpdateEntry | Commitment;

interface ListItem {
  content: RowContent;
  /** Set on the first row of a section. */
  heading?: { title: string; detail: string };
  isLast: boolean;
}

function createSectionItems(title: string, contents: readonly RowContent[]): ListItem[] {
  return contents.map((content, index) => ({
    content,
    heading: index === 0 ? { title, detail: String(contents.length) } : undefined,
    isLast: index === contents.length - 1,
  }));
}

interface ProfileUpdatePreviewProps {
  update: ProfileUpdate;
  /** True when the stored profile was changed later than the one in the file. */
  isFileOlder: boolean;
  isBusy: boolean;
  onUpdate(removedCommitmentIds: ReadonlySet<string>): void;
  onAddAsNew(): void;
  onClose(): void;
}

export function ProfileUpdatePreview(props: ProfileUpdatePreviewProps) {
  const { update, isFileOlder, isBusy, onUpdate, onAddAsNew, onClose } = props;
  const { profile } = update.stored;
  const settings = useSettings();
  const today = useTodayInZone(profile.timeZone);
  const [removedIds, setRemovedIds] = useState<ReadonlySet<string>>(new Set());

  const { items, hasChanges } = useMemo(() => {
    const entries = describeProfileUpdate(update, { today, settings });
    const selectEntries = (action: UpdateEntry['action']) =>
      entries.filter((entry) => entry.action === action);
    return {
      hasChanges: entries.length > 0,
      items: [
        ...createSectionItems('Will be removed', selectEntries('removed')),
        ...createSectionItems('Will change', selectEntries('changed')),
        ...createSectionItems('Will be added', selectEntries('added')),
        ...createSectionItems('Not in the file. Untick to remove', update.commitments.missing),
      ],
    };
  }, [update, today, settings]);
  const hasDetachedNotes = [
    ...update.rotations.missing,
    ...update.commitments.missing.filter(({ id }) => removedIds.has(id)),
  ].some(({ note }) => note);

  function toggleCommitment(commitmentId: string) {
    const nextIds = new Set(removedIds);
    if (!nextIds.delete(commitmentId)) nextIds.add(commitmentId);
    setRemovedIds(nextIds);
  }

  const renderItem = ({ item: { content, heading, isLast } }: { item: ListItem }) => (
    <View style={heading && styles.firstRow}>
      {heading && <Section {...heading} />}
      <ListCardItem isFirst={heading !== undefined} isLast={isLast}>
        {'action' in content ? (
          <UpdateEntryRow entry={content} />
        ) : (
          <MissingCommitmentRow
            title={content.title}
            times={formatCommitmentTimes(content, today, settings)}
            isKept={!removedIds.has(content.id)}
            onToggle={() => toggleCommitment(content.id)}
          />
        )}
      </ListCardItem>
    </View>
  );

  return (
    <FullScreenModal label="Import a profile" onClose={onClose}>
      <Screen
        isScrollable={false}
        header={<ModalHeader title="Import a profile" isBusy={isBusy} onClose={onClose} />}
        footer={
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label="Add as new"
              isDisabled={isBusy}
              style={styles.action}
              onPress={onAddAsNew}
            />
            <Button
              label="Update"
              isBusy={isBusy}
              style={styles.action}
              onPress={() => onUpdate(removedIds)}
            />
          </View>
        }
      >
        <FlashList
          data={items}
          renderItem={renderItem}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.summary}>
              <ListCard>
                <Row
                  leading={<ProfileAvatar profile={profile} />}
                  title={`“${profile.name}” is already on this phone`}
                  subtitle="Update keeps the name, colour, privacy, notes and private titles that you have here."
                />
              </ListCard>
              {!hasChanges && <Notice tone="info" message="The file has nothing new." />}
              {hasChanges && isFileOlder && (
                <Notice message="Your copy was changed more recently than the one in the file." />
              )}
            </View>
          }
          ListFooterComponent={
            hasDetachedNotes ? (
              <View style={styles.firstRow}>
                <Notice
                  tone="info"
                  message="A note on something removed is kept as a note on its first day."
                />
              </View>
            ) : null
          }
        />
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  summary: { gap: 12, paddingTop: 4 },
  firstRow: { gap: 8, paddingTop: 12 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
