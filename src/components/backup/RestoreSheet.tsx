import { formatCount, formatList } from '../../domain/textFormat';
import type { PlannerData, Schedule } from '../../domain/types';
import { useCommands, useSchedules } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { useConfirmation } from '../useConfirmation';
import { useSubmit } from '../useSubmit';
import { waitForNextFrame } from '../waitForNextFrame';
import { RecordCountTable } from './RecordCountTable';
import { useBackupExport } from './useBackupExport';

const MAX_LISTED_NAME_COUNT = 4;

function describeProfiles(schedules: readonly Schedule[]): string {
  if (schedules.length === 0) return 'The file holds no profiles';
  const names = schedules.slice(0, MAX_LISTED_NAME_COUNT).map(({ profile }) => profile.name);
  const otherCount = schedules.length - names.length;
  return formatList(otherCount > 0 ? [...names, formatCount(otherCount, 'other')] : names);
}

/** Previews a parsed backup and replaces all data with it once the user confirms. */
export function RestoreSheet({ backup, onClose }: { backup: PlannerData; onClose(): void }) {
  const schedules = useSchedules();
  const { replaceData } = useCommands();
  const confirmAction = useConfirmation();
  const { exportBackup, isExporting } = useBackupExport();
  const { submit, isSubmitting } = useSubmit();
  const hasData = schedules.length > 0;

  function confirmReplacement(): Promise<boolean> {
    return confirmAction({
      title: 'Replace everything on this phone?',
      message: `This removes ${formatCount(schedules.length, 'profile')} with all shifts, commitments and notes, and cannot be undone.`,
      actions: [{ id: 'replace', label: 'Replace', isDestructive: true }],
    });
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
      <RecordCountTable fileSchedules={backup.schedules} currentSchedules={schedules} />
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
