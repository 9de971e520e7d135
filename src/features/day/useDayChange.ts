import { useNoteRemovalConfirmation } from '../../components/useNoteRemovalConfirmation';
import { useSubmit } from '../../components/useSubmit';
import type { Schedule } from '../../domain/types';
import { useCommands, useServices } from '../../store/plannerContext';

/** Returns the function that saves a one-tap edit, asking first if it deletes an exception's note. */
export function useDayChange(schedule: Schedule) {
  const { updateSchedule } = useCommands();
  const { triggerHaptic } = useServices();
  const { submit } = useSubmit();
  const confirmNoteRemoval = useNoteRemovalConfirmation(schedule);

  return async function applyChange(edit: (schedule: Schedule) => Schedule, successTitle: string) {
    const editedSchedule = edit(schedule);
    if (editedSchedule === schedule || !(await confirmNoteRemoval(editedSchedule))) return;
    triggerHaptic('selection');
    await submit(() => updateSchedule(schedule.profile.id, edit), { successTitle });
  };
}
