import { useCallback, useState } from 'react';

import { SAVE_FAILURE_TITLE } from '../../components/useSubmit';
import { assignShift, listRemovedNotes, revertDayToRotation } from '../../domain/exceptionEdits';
import type { LocalDate, Schedule, ShiftType } from '../../domain/types';
import type { Toast } from '../../platform/services';
import { useCommands, useServices } from '../../store/plannerContext';
import { createEditHistory } from './createEditHistory';

const FAILURE_TOAST: Toast = { kind: 'error', title: SAVE_FAILURE_TITLE };
const REMOVED_NOTE_TOAST: Toast = { kind: 'success', title: 'Note removed. Undo restores it.' };

/** A null `shiftType` takes the dates back to the rotation. Each call is one undoable write. */
export function useShiftAssignment(profileId: string) {
  const { updateSchedule } = useCommands();
  const { generateId, showToast } = useServices();
  const [history] = useState(() => createEditHistory((edit) => updateSchedule(profileId, edit)));
  const [undoableCount, setUndoableCount] = useState(0);

  // `useSubmit` would drop a tap that arrives while the previous one is being written.
  const assignDates = useCallback(
    async (dates: readonly LocalDate[], shiftType: ShiftType | null) => {
      const editDate = (schedule: Schedule, date: LocalDate) =>
        shiftType === null
          ? revertDayToRotation(schedule, date, generateId)
          : assignShift(schedule, date, shiftType, generateId);
      let hasRemovedNote = false;
      try {
        const editCount = await history.applyEdit((schedule) => {
          const edited = dates.reduce(editDate, schedule);
          hasRemovedNote = listRemovedNotes(schedule, edited).length > 0;
          return edited;
        });
        setUndoableCount(editCount);
        if (hasRemovedNote) showToast(REMOVED_NOTE_TOAST);
      } catch {
        showToast(FAILURE_TOAST);
      }
    },
    [history, generateId, showToast],
  );

  async function undoAssignment() {
    try {
      setUndoableCount(await history.undoEdit());
    } catch {
      showToast(FAILURE_TOAST);
    }
  }

  return { assignDates, undoAssignment, canUndo: undoableCount > 0 };
}
