import { useState } from 'react';

import { isSameShiftType } from '../../domain/shiftTypes';
import type { ShiftType } from '../../domain/types';
import { useServices } from '../../store/plannerContext';
import { appendSegment, findShiftFormError, normalizeShiftType } from './shiftForm';

/** Holds the state of a `ShiftTypeForm`. An empty `initialShiftType` starts with one segment. */
export function useShiftForm(initialShiftType: ShiftType) {
  const { showToast } = useServices();
  const [uneditedShiftType] = useState(() =>
    initialShiftType.length > 0 ? initialShiftType : appendSegment([]),
  );
  const [shiftType, setShiftType] = useState(uneditedShiftType);

  /** Returns the value to save, or null after a toast, since the invalid field may be off screen. */
  function validateShiftType(): ShiftType | null {
    const message = findShiftFormError(shiftType);
    if (message === null) return normalizeShiftType(shiftType);
    showToast({ kind: 'error', title: message });
    return null;
  }

  const hasChanges = !isSameShiftType(shiftType, uneditedShiftType);
  return { shiftType, setShiftType, hasChanges, validateShiftType };
}
