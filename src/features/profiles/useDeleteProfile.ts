import { useCallback } from 'react';

import { useDeletion } from '../../components/useDeletion';
import { formatCount, formatList } from '../../domain/textFormat';
import type { Schedule } from '../../domain/types';
import { useCommands } from '../../store/plannerContext';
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
  const { deleteProfile } = useCommands();
  const requestDeletion = useDeletion();

  return useCallback(
    (schedule) =>
      requestDeletion(() => deleteProfile(schedule.profile.id), {
        title: `Delete ${schedule.profile.name}?`,
        message: describeDeletion(schedule),
        successTitle: 'Profile deleted',
      }),
    [requestDeletion, deleteProfile],
  );
}
