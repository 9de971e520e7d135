import { extractRotationRecord } from '../domain/records';
import { getEffectivePeriodKey } from '../domain/rotations';
import { compareSegments } from '../domain/segments';
import type { Rotation, Schedule } from '../domain/types';
import { commitmentValidator } from '../domain/validation/commitmentValidator';
import type { Validator } from '../domain/validation/createValidator';
import { noteValidator } from '../domain/validation/noteValidator';
import { profileValidator } from '../domain/validation/profileValidator';
import { findCycleError, rotationRecordValidator } from '../domain/validation/rotationValidator';
import { segmentValidator } from '../domain/validation/segmentValidator';

function parseOrThrow<Entity extends { id: string }>(
  entity: Entity,
  validator: Validator<Entity>,
): Entity {
  const result = validator.parse(entity);
  if (result.ok) return result.value;
  throw new RangeError(`Invalid ${result.field} in record ${entity.id}: ${result.message}`);
}

function parseRotation(rotation: Rotation): Rotation {
  const parsed = {
    ...parseOrThrow(extractRotationRecord(rotation), rotationRecordValidator),
    segments: rotation.segments
      .map((segment) => parseOrThrow(segment, segmentValidator))
      .sort(compareSegments),
  };
  const cycleError = findCycleError(parsed);
  if (cycleError === null) return parsed;
  throw new RangeError(`Invalid segments in rotation ${rotation.id}: ${cycleError}`);
}

/** Parses the changed items, and orders the list as a load would: stored items first, then new. */
function prepareItems<Item extends { id: string }>(
  previousItems: Item[],
  nextItems: Item[],
  parseItem: (item: Item) => Item,
): Item[] {
  if (nextItems === previousItems) return previousItems;
  const remainingById = new Map(nextItems.map((item) => [item.id, item]));
  const items: Item[] = [];
  for (const previousItem of previousItems) {
    const item = remainingById.get(previousItem.id);
    if (item) items.push(item === previousItem ? item : parseItem(item));
    remainingById.delete(previousItem.id);
  }
  return [...items, ...[...remainingById.values()].map(parseItem)];
}

/**
 * Returns `next` exactly as the database will hold it. Throws if a changed record is invalid, so
 * that nothing can be stored which a backup could not restore.
 */
export function prepareSchedule(previous: Schedule | undefined, next: Schedule): Schedule {
  if (next === previous) return next;
  const rotations = prepareItems(previous?.rotations ?? [], next.rotations, parseRotation);
  const hasDuplicatePeriod =
    rotations !== previous?.rotations &&
    new Set(rotations.map(getEffectivePeriodKey)).size < rotations.length;
  if (hasDuplicatePeriod) {
    throw new RangeError(`Profile ${next.profile.id} has two rotations with one effective period`);
  }
  return {
    profile: parseOrThrow(next.profile, profileValidator),
    rotations,
    commitments: prepareItems(previous?.commitments ?? [], next.commitments, (commitment) =>
      parseOrThrow(commitment, commitmentValidator),
    ),
    notes: prepareItems(previous?.notes ?? [], next.notes, (note) =>
      parseOrThrow(note, noteValidator),
    ),
  };
}
