import { useCallback, useRef } from 'react';

import type { Dialog } from '../platform/services';
import { useServices } from '../store/plannerContext';

/**
 * Returns a function that shows a dialog with one action and resolves to true when it is chosen. It
 * resolves to false while the previous dialog is open, since a double tap would queue a second one.
 */
export function useConfirmation(): (dialog: Dialog<string>) => Promise<boolean> {
  const { showDialog } = useServices();
  const isDialogOpenRef = useRef(false);

  return useCallback(
    async (dialog) => {
      if (isDialogOpenRef.current) return false;
      isDialogOpenRef.current = true;
      const actionId = await showDialog(dialog);
      isDialogOpenRef.current = false;
      return actionId !== null;
    },
    [showDialog],
  );
}
