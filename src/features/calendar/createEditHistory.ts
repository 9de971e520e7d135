import type { Rotation, Schedule } from '../../domain/types';

export type ScheduleEdit = (schedule: Schedule) => Schedule;

/** A rotation that an edit modified is in both lists. */
interface RotationChange {
  removed: Rotation[];
  addedIds: Set<string>;
}

function diffRotations(before: readonly Rotation[], after: readonly Rotation[]): RotationChange {
  const beforeSet = new Set(before);
  const afterSet = new Set(after);
  return {
    removed: before.filter((rotation) => !afterSet.has(rotation)),
    addedIds: new Set(after.filter((rotation) => !beforeSet.has(rotation)).map(({ id }) => id)),
  };
}

function revertChange(schedule: Schedule, { removed, addedIds }: RotationChange): Schedule {
  const untouched = schedule.rotations.filter(({ id }) => !addedIds.has(id));
  return { ...schedule, rotations: [...untouched, ...removed] };
}

/**
 * Applies edits to one schedule's rotations and undoes them, latest first. An undo touches only the
 * rotations that its edit changed. Both operations resolve to the number of edits left to undo,
 * and a rejected one leaves the history as it was.
 */
export function createEditHistory(updateSchedule: (edit: ScheduleEdit) => Promise<void>) {
  const changes: RotationChange[] = [];
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** An undo must see the outcome of every earlier edit, including one still being written. */
  function enqueueOperation(operation: () => Promise<void>): Promise<number> {
    const result = lastOperation.then(operation).then(() => changes.length);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return {
    applyEdit: (edit: ScheduleEdit) =>
      enqueueOperation(async () => {
        let change: RotationChange | undefined;
        await updateSchedule((schedule) => {
          const edited = edit(schedule);
          if (edited !== schedule) change = diffRotations(schedule.rotations, edited.rotations);
          return edited;
        });
        if (change) changes.push(change);
      }),

    undoEdit: () =>
      enqueueOperation(async () => {
        const change = changes.at(-1);
        if (!change) return;
        await updateSchedule((schedule) => revertChange(schedule, change));
        changes.pop();
      }),
  };
}
