import { useCallback } from 'react';

import { useConfirmation } from './useConfirmation';
import { useSubmit } from './useSubmit';

const DELETE_FAILURE_TITLE = 'Could not delete. Nothing was changed.';

interface DeletionTexts {
  /** The title of the dialog. */
  title: string;
  message?: string;
  /** The toast after the deletion. */
  successTitle: string;
}

/** Returns a function that asks, runs `command`, and resolves to true once the record is deleted. */
export function useDeletion() {
  const requestConfirmation = useConfirmation();
  const { submit } = useSubmit();

  return useCallback(
    async (command: () => Promise<void>, { successTitle, ...dialogTexts }: DeletionTexts) => {
      const isConfirmed = await requestConfirmation({
        ...dialogTexts,
        actions: [{ id: 'delete', label: 'Delete', isDestructive: true }],
      });
      return isConfirmed && submit(command, { successTitle, failureTitle: DELETE_FAILURE_TITLE });
    },
    [requestConfirmation, submit],
  );
}
