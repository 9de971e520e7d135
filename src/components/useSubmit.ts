import { useCallback, useRef, useState } from 'react';

import { useServices } from '../store/plannerContext';

interface SubmitOptions {
  /** Shown as a toast after `action` resolves. */
  successTitle?: string;
  failureTitle?: string;
}

export const SAVE_FAILURE_TITLE = 'Could not save. Nothing was changed.';
/** For a form whose invalid field can be scrolled out of view. */
export const INVALID_FORM_TITLE = 'Check the marked field';

/**
 * `submit` runs one action at a time and reports its outcome in a toast. It resolves to true on
 * success, and to false on failure or when another action is still running.
 */
export function useSubmit() {
  const { showToast } = useServices();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State lags a render behind, which would let the second tap of a double tap through.
  const isRunningRef = useRef(false);

  const submit = useCallback(
    async (action: () => Promise<unknown>, options: SubmitOptions = {}): Promise<boolean> => {
      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      setIsSubmitting(true);
      try {
        await action();
        if (options.successTitle) showToast({ kind: 'success', title: options.successTitle });
        return true;
      } catch {
        showToast({ kind: 'error', title: options.failureTitle ?? SAVE_FAILURE_TITLE });
        return false;
      } finally {
        isRunningRef.current = false;
        setIsSubmitting(false);
      }
    },
    [showToast],
  );

  return { submit, isSubmitting };
}
