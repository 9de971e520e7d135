import { useCallback } from 'react';

import { useSubmit } from '../../components/useSubmit';
import { isException } from '../../domain/rotations';
import { formatCount, formatList } from '../../domain/textFormat';
import type { Schedule } from '../../domain/types';
import { useCommands, useServices } from '../../store/plannerContext';

function describeDeletion({ rotations, commitments, notes }: Schedule): string {
  const counts = formatList([
    formatCount(rotations.flatMap(({ segments }) => segments).length, 'shift'),
    formatCount(rotations.filter(isException).length, 'exception'),
    formatCount(commitments.length, 'commitment'),
    formatCount(notes.length, 'note'),
  ]);
  return `This also removes ${counts}. It cannot be undone.`;
}

/** Returns a function that asks, deletes, and resolves to true when the profile is gone. */
export function useDeleteProfile(): (schedule: Schedule) => Promise<boolean> {
  const { showDialog } = useServices();
  const { deleteProfile } = useCommands();
  const { submit } = useSubmit();

  return useCallback(
    async (schedule) => {
      const actionId = await showDialog({
        title: `Delete ${schedule.profile.name}?`,
        message: describeDeletion(schedule),
        actions: [{ id: 'delete', label: 'Delete', isDestructive: true }],
      });
      if (actionId === null) return false;
      return submit(() => deleteProfile(schedule.profile.id), {
        successTitle: 'Profile deleted',
        failureTitle: 'Could not delete. Nothing was changed.',
      });
    },
    [showDialog, deleteProfile, submit],
  );
}
