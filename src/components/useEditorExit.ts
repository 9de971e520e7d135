import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useStackNavigation } from '../navigation/routes';
import type { Services } from '../platform/services';
import { useServices } from '../store/plannerContext';

export async function confirmDiscard(showDialog: Services['showDialog']): Promise<boolean> {
  const actionId = await showDialog({
    title: 'Discard changes?',
    message: 'What you entered here has not been saved.',
    actions: [{ id: 'discard', label: 'Discard', isDestructive: true }],
    cancelLabel: 'Keep editing',
  });
  return actionId === 'discard';
}

/**
 * Asks before the screen is left in any way while `hasUnsavedChanges` is true. Returns the function
 * that leaves without asking, for use after a save; by default it goes back one screen.
 */
export function useEditorExit(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const navigation = useStackNavigation();
  const { showDialog } = useServices();
  const hasExitedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (hasExitedRef.current || (await confirmDiscard(showDialog)))
      navigation.dispatch(data.action);
  });

  return (navigate = () => navigation.goBack()) => {
    if (hasExitedRef.current) return;
    hasExitedRef.current = true;
    navigate();
  };
}
