import { useSubmit } from '../../components/useSubmit';
import { listRemovedNotes } from '../../domain/exceptionEdits';
import { formatList } from '../../domain/textFormat';
import type { Schedule } from '../../domain/types';
import { useCommands, useServices } from '../../store/plannerContext';

/** Returns the function that saves a one-tap edit, asking first if it deletes an exception's note. */
export function useDayChange(schedule: Schedule) {
  const { updateSchedule } = useCommands();
  const { showDialog, triggerHaptic } = useServices();
  const { submit } = useSubmit();

  return async function applyChange(edit: (schedule: Schedule) => Schedule, successTitle: string) {
    const preview = edit(schedule);
    if (preview === schedule) return;

    const removedNotes = listRemovedNotes(schedule, preview);
    if (removedNotes.length > 0) {
      const actionId = await showDialog({
        title: 'Remove the note too?',
        message: `This also removes ${formatList(removedNotes.map((note) => `“${note}”`))}.`,
        actions: [{ id: 'remove', label: 'Remove', isDestructive: true }],
      });
      if (actionId === null) return;
    }
    triggerHaptic('selection');
    await submit(() => updateSchedule(schedule.profile.id, edit), { successTitle });
  };
}
