import { useCallback } from 'react';

import { DELETE_FAILURE_TITLE, useSubmit } from '../../components/useSubmit';
import { formatCount, formatList } from '../../domain/textFormat';
import type { Schedule } from '../../domain/types';
import { useCommands, useServices } from '../../store/plannerContext';
import { listScheduleCounts } from './listScheduleCounts';

function describeDeletion(schedule: Schedule): string {
  const counts = formatList([
    ...listScheduleCounts(schedule),
    formatCount(schedule.notes.length, 'note'),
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
        failureTitle: DELETE_FAILURE_TITLE,
      });
    },
    [showDialog, deleteProfile, submit],
  );
}
