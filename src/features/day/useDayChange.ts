import { useNoteRemovalConfirmation } from '../../components/useNoteRemovalConfirmation';
import { useSubmit } from '../../components/useSubmit';
import { assignShift, revertDayToRotation } from '../../domain/exceptionEdits';
import { hasRepeatingShifts } from '../../domain/rotations';
import { getShiftTypeLabel } from '../../domain/shiftTypes';
import type { LocalDate, Schedule, ShiftType } from '../../domain/types';
import { useCommands, useServices } from '../../store/plannerContext';

/** Returns the one-tap edits of `date`. Each asks first if it deletes an exception's note. */
export function useDayChange(schedule: Schedule, date: LocalDate) {
  const commands = useCommands();
  const { generateId, triggerHaptic } = useServices();
  const { submit } = useSubmit();
  const confirmNoteRemoval = useNoteRemovalConfirmation(schedule);
  const profileId = schedule.profile.id;

  /** `editedSchedule` is what `command` will store. */
  async function applyChange(
    editedSchedule: Schedule,
    command: () => Promise<void>,
    successTitle: string,
  ) {
    if (editedSchedule === schedule || !(await confirmNoteRemoval(editedSchedule))) return;
    triggerHaptic('selection');
    await submit(command, { successTitle });
  }

  return {
    selectShiftType: (shiftType: ShiftType) =>
      applyChange(
        assignShift(schedule, date, shiftType, generateId),
        () => commands.assignShift(profileId, [date], shiftType),
        `Changed to ${getShiftTypeLabel(shiftType)}`,
      ),
    revertDay: () =>
      applyChange(
        revertDayToRotation(schedule, date, generateId),
        () => commands.revertDayToRotation(profileId, date),
        hasRepeatingShifts(schedule.rotations) ? 'Back on the rotation' : 'Day cleared',
      ),
  };
}
