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

/** A record in the list of one parent with the id of another would load under the other. */
function assertParentId(recordId: string, actualId: string, expectedId: string): void {
  if (actualId === expectedId) return;
  throw new RangeError(
    `Record ${recordId} must have parent id ${expectedId}, received ${actualId}`,
  );
}

function parseRotation(rotation: Rotation): Rotation {
  for (const { id, rotationId } of rotation.segments) assertParentId(id, rotationId, rotation.id);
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
function prepareItems<Item extends { id: string; profileId: string }>(
  profileId: string,
  previousItems: Item[],
  nextItems: Item[],
  parseItem: (item: Item) => Item,
): Item[] {
  if (nextItems === previousItems) return previousItems;
  const prepareItem = (item: Item) => {
    assertParentId(item.id, item.profileId, profileId);
    return parseItem(item);
  };
  const remainingById = new Map(nextItems.map((item) => [item.id, item]));
  const items: Item[] = [];
  for (const previousItem of previousItems) {
    const item = remainingById.get(previousItem.id);
    if (item) items.push(item === previousItem ? item : prepareItem(item));
    remainingById.delete(previousItem.id);
  }
  return [...items, ...[...remainingById.values()].map(prepareItem)];
}

function prepareSchedule(previous: Schedule | undefined, next: Schedule): Schedule {
  if (next === previous) return next;
  const { id } = next.profile;
  const rotations = prepareItems(id, previous?.rotations ?? [], next.rotations, parseRotation);
  const hasDuplicatePeriod =
    rotations !== previous?.rotations &&
    new Set(rotations.map(getEffectivePeriodKey)).size < rotations.length;
  if (hasDuplicatePeriod) {
    throw new RangeError(`Profile ${id} has two rotations with one effective period`);
  }
  return {
    profile: parseOrThrow(next.profile, profileValidator),
    rotations,
    commitments: prepareItems(id, previous?.commitments ?? [], next.commitments, (commitment) =>
      parseOrThrow(commitment, commitmentValidator),
    ),
    notes: prepareItems(id, previous?.notes ?? [], next.notes, (note) =>
      parseOrThrow(note, noteValidator),
    ),
  };
}

/**
 * Returns `next` exactly as the database will hold it. Throws if a changed record is invalid, so
 * that nothing can be stored which a backup could not restore.
 */
export function prepareSchedules(previous: Schedule[], next: Schedule[]): Schedule[] {
  if (next === previous) return next;
  const previousById = new Map(previous.map((schedule) => [schedule.profile.id, schedule]));
  return next.map((schedule) => prepareSchedule(previousById.get(schedule.profile.id), schedule));
}
