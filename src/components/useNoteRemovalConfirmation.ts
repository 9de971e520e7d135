import { listRemovedNotes } from '../domain/exceptionEdits';
import { formatList } from '../domain/textFormat';
import type { Schedule } from '../domain/types';
import { useConfirmation } from './useConfirmation';

/**
 * Returns a function that asks before an edit of `schedule` deletes the note of an exception. It
 * resolves to true without asking when `editedSchedule` keeps every note.
 */
export function useNoteRemovalConfirmation(schedule: Schedule) {
  const requestConfirmation = useConfirmation();

  return async function confirmNoteRemoval(editedSchedule: Schedule): Promise<boolean> {
    const removedNotes = listRemovedNotes(schedule, editedSchedule);
    if (removedNotes.length === 0) return true;
    return requestConfirmation({
      title: 'Remove the note too?',
      message: `This also removes ${formatList(removedNotes.map((note) => `“${note}”`))}.`,
      actions: [{ id: 'remove', label: 'Remove', isDestructive: true }],
    });
  };
}
