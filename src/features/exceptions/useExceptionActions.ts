import { useCallback } from 'react';

import { useConfirmation } from '../../components/useConfirmation';
import { useDeletion } from '../../components/useDeletion';
import { useSubmit } from '../../components/useSubmit';
import { isLeave } from '../../domain/exceptionSummary';
import type { RotationException, Schedule } from '../../domain/types';
import { findRotationErrors } from '../../domain/validation/rotationValidator';
import { useCommands, useServices, useSettings, useTodayInZone } from '../../store/plannerContext';
import { buildSaveConfirmation, describeException } from './saveConfirmation';

/** Both actions ask first where needed, and resolve to true once the change is stored. */
export function useExceptionActions({ profile, rotations }: Schedule) {
  const { showToast } = useServices();
  const commands = useCommands();
  const { hour24 } = useSettings();
  const today = useTodayInZone(profile.timeZone);
  const { submit, isSubmitting } = useSubmit();
  const requestConfirmation = useConfirmation();
  const requestDeletion = useDeletion();

  async function saveException(exception: RotationException, successTitle: string) {
    const [errorMessage] = Object.values(findRotationErrors(exception));
    if (errorMessage !== undefined) {
      // The invalid field shows the same message, but it may be off screen.
      showToast({ kind: 'error', title: errorMessage });
      return false;
    }
    const confirmation = buildSaveConfirmation(rotations, exception, { today, hour24 });
    if (confirmation && !(await requestConfirmation(confirmation))) return false;
    return submit(() => commands.saveRotation(exception), { successTitle });
  }

  const deleteException = useCallback(
    (exception: RotationException) => {
      const noun = isLeave(exception) ? 'Leave' : 'Exception';
      return requestDeletion(() => commands.deleteRotation(exception), {
        title: `Delete this ${noun.toLowerCase()}?`,
        message: `${describeException(exception, { today, hour24 })}\n\nIts days go back to what they were without it.`,
        successTitle: `${noun} deleted`,
      });
    },
    [requestDeletion, commands, today, hour24],
  );

  return { saveException, deleteException, isSubmitting };
}
