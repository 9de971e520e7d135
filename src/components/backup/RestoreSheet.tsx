import { StyleSheet, View } from 'react-native';

import { formatCount, formatList } from '../../domain/textFormat';
import type { PlannerData, Schedule } from '../../domain/types';
import { useCommands, useSchedules, useServices } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { waitForNextFrame } from '../useShareFile';
import { useSubmit } from '../useSubmit';
import { useBackupExport } from './useBackupExport';

const MAX_LISTED_NAME_COUNT = 4;

const COUNT_ROWS: readonly { label: string; count(schedule: Schedule): number }[] = [
  { label: 'Profiles', count: () => 1 },
  {
    label: 'Shifts',
    count: ({ rotations }) => rotations.flatMap(({ segments }) => segments).length,
  },
  {
    label: 'Exceptions',
    count: ({ rotations }) => rotations.filter(({ isBase }) => !isBase).length,
  },
  { label: 'Commitments', count: ({ commitments }) => commitments.length },
  { label: 'Notes', count: ({ notes }) => notes.length },
];

function describeProfiles(schedules: readonly Schedule[]): string {
  if (schedules.length === 0) return 'The file holds no profiles';
  const names = schedules.slice(0, MAX_LISTED_NAME_COUNT).map(({ profile }) => profile.name);
  const otherCount = schedules.length - names.length;
  return formatList(otherCount > 0 ? [...names, formatCount(otherCount, 'other')] : names);
}

function CountTable({ inFile, current }: { inFile: Schedule[]; current: Schedule[] }) {
  return (
    <ListCard>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {['Now', 'In the file'].map((heading) => (
          <Text
            key={heading}
            variant="caption"
            weight="semibold"
            color="secondaryText"
            maxFontSizeMultiplier={1.4}
            style={styles.count}
          >
            {heading}
          </Text>
        ))}
      </View>
      {COUNT_ROWS.map(({ label, count }) => {
        const [currentCount, fileCount] = [current, inFile].map((schedules) =>
          schedules.reduce((total, schedule) => total + count(schedule), 0),
        );
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${currentCount} now, ${fileCount} in the file`}
            style={styles.row}
          >
            <Text maxFontSizeMultiplier={1.4} style={styles.label}>
              {label}
            </Text>
            <Text color="secondaryText" maxFontSizeMultiplier={1.4} style={styles.count}>
              {currentCount}
            </Text>
            <Text weight="semibold" maxFontSizeMultiplier={1.4} style={styles.count}>
              {fileCount}
            </Text>
          </View>
        );
      })}
    </ListCard>
  );
}

/** Previews a parsed backup and replaces all data with it once the user confirms. */
export function RestoreSheet({ backup, onClose }: { backup: PlannerData; onClose(): void }) {
  const schedules = useSchedules();
  const { replaceData } = useCommands();
  const { showDialog } = useServices();
  const { exportBackup, isExporting } = useBackupExport();
  const { submit, isSubmitting } = useSubmit();
  const hasData = schedules.length > 0;

  async function confirmReplacement(): Promise<boolean> {
    const actionId = await showDialog({
      title: 'Replace everything on this phone?',
      message: `This removes ${formatCount(schedules.length, 'profile')} with all shifts, commitments and notes, and cannot be undone.`,
      actions: [{ id: 'replace', label: 'Replace', isDestructive: true }],
    });
    return actionId === 'replace';
  }

  async function restoreBackup() {
    if (hasData && !(await confirmReplacement())) return;
    const isRestored = await submit(() => waitForNextFrame().then(() => replaceData(backup)), {
      successTitle: 'Backup restored',
      failureTitle: 'Could not restore. Nothing was changed.',
    });
    if (isRestored) onClose();
  }

  return (
    <Sheet
      title="Restore this backup?"
      subtitle={describeProfiles(backup.schedules)}
      onClose={onClose}
    >
      <CountTable inFile={backup.schedules} current={schedules} />
      {hasData && <Notice message="Restoring replaces everything that is on this phone now." />}
      {hasData && (
        <Button
          variant="secondary"
          label="Back up current data first"
          isBusy={isExporting}
          isDisabled={isSubmitting}
          onPress={exportBackup}
        />
      )}
      <Button
        label={hasData ? 'Replace all data' : 'Restore'}
        isBusy={isSubmitting}
        isDisabled={isExporting}
        onPress={restoreBackup}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 10 },
  label: { flex: 2 },
  count: { flex: 1, textAlign: 'right' },
});
