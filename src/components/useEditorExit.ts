import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useStackNavigation } from '../navigation/routes';
import type { Dialog } from '../platform/services';
import { useConfirmation } from './useConfirmation';

export const DISCARD_DIALOG: Dialog<'discard'> = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  actions: [{ id: 'discard', label: 'Discard', isDestructive: true }],
  cancelLabel: 'Keep editing',
};

/**
 * Asks before the screen is left in any way while `hasUnsavedChanges` is true. Returns the function
 * that leaves without asking, for use after a save; by default it goes back one screen.
 */
export function useEditorExit(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const navigation = useStackNavigation();
  const confirmAction = useConfirmation();
  const hasExitedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (hasExitedRef.current || (await confirmAction(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = () => navigation.goBack()) => {
    if (hasExitedRef.current) return;
    hasExitedRef.current = true;
    navigate();
  };
}
