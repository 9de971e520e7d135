import { useCallback, useState } from 'react';

import { SAVE_FAILURE_TITLE } from '../../components/useSubmit';
import { assignShift, revertDayToRotation } from '../../domain/exceptionEdits';
import type { LocalDate, Schedule, ShiftType } from '../../domain/types';
import { useCommands, useServices } from '../../store/plannerContext';
import { createEditHistory } from './createEditHistory';

/** A null `shiftType` takes the dates back to the rotation. Each call is one undoable write. */
export function useShiftAssignment(profileId: string) {
  const { updateSchedule } = useCommands();
  const { generateId, showToast } = useServices();
  const [history] = useState(() => createEditHistory((edit) => updateSchedule(profileId, edit)));
  const [undoableCount, setUndoableCount] = useState(0);

  // `useSubmit` would drop a tap that arrives while the previous one is being written.
  const reportOutcome = useCallback(
    (operation: Promise<number>) =>
      operation.then(setUndoableCount, () =>
        showToast({ kind: 'error', title: SAVE_FAILURE_TITLE }),
      ),
    [showToast],
  );

  const assignDates = useCallback(
    (dates: readonly LocalDate[], shiftType: ShiftType | null) => {
      const editDate = (schedule: Schedule, date: LocalDate) =>
        shiftType === null
          ? revertDayToRotation(schedule, date, generateId)
          : assignShift(schedule, date, shiftType, generateId);
      return reportOutcome(history.applyEdit((schedule) => dates.reduce(editDate, schedule)));
    },
    [history, generateId, reportOutcome],
  );

  return {
    assignDates,
    undoAssignment: () => reportOutcome(history.undoEdit()),
    canUndo: undoableCount > 0,
  };
}
