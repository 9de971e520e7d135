import { act, waitFor } from '@testing-library/react-native';

import type { Dialog } from '../platform/services';

interface PendingDialog {
  dialog: Dialog<string>;
  pressButton(label: string): void;
}

/** Dialogs that stay open until the test answers them. */
export function createFakeDialogs() {
  const pendingDialogs: PendingDialog[] = [];

  function showDialog<ActionId extends string>(dialog: Dialog<ActionId>) {
    return new Promise<ActionId | null>((resolve) => {
      function pressButton(label: string) {
        const action = dialog.actions.find((candidate) => candidate.label === label);
        if (!action && label !== (dialog.cancelLabel ?? 'Cancel')) {
          throw new Error(`No button has the label "${label}" in ${JSON.stringify(dialog)}`);
        }
        pendingDialogs.shift();
        resolve(action?.id ?? null);
      }
      pendingDialogs.push({ dialog, pressButton });
    });
  }

  function waitForPendingDialog(): Promise<PendingDialog> {
    return waitFor(() => {
      const [pendingDialog] = pendingDialogs;
      if (!pendingDialog) {
        throw new Error('No dialog is open');
      }
      return pendingDialog;
    });
  }

  return {
    showDialog,
    getOpenDialog: () => pendingDialogs[0]?.dialog ?? null,
    /** Waits until a dialog is open and returns it. */
    findDialog: async () => (await waitForPendingDialog()).dialog,
    /** Waits until a dialog is open and presses its button `label`, which may be the cancel button. */
    async answerDialog(label: string) {
      const pendingDialog = await waitForPendingDialog();
      await act(async () => pendingDialog.pressButton(label));
    },
  };
}
