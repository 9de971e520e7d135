import { assembleSchedules, type ScheduleRecords } from '../domain/records';
import { getEffectivePeriodKey } from '../domain/rotations';
import type { Schedule } from '../domain/types';
import { commitmentValidator } from '../domain/validation/commitmentValidator';
import type { Validator } from '../domain/validation/createValidator';
import { DATE_MESSAGE, DATE_TIME_MESSAGE, TIME_MESSAGE } from '../domain/validation/fieldTypes';
import { noteValidator } from '../domain/validation/noteValidator';
import { profileValidator } from '../domain/validation/profileValidator';
import { findCycleError, rotationRecordValidator } from '../domain/validation/rotationValidator';
import { segmentValidator } from '../domain/validation/segmentValidator';
import { createFileError, formatFieldName, type FileResult } from './fileFormat';

type RecordLists = Record<keyof ScheduleRecords, unknown>;

/** An editor has pickers for these values. In a file, the usual cause is how one is written. */
const FILE_MESSAGES_BY_EDITOR_MESSAGE = new Map([
  [DATE_MESSAGE, 'It must be a real date from 1980 to 2100, written as 2026-03-31'],
  [
    DATE_TIME_MESSAGE,
    'It must be a real date and time from 1980 to 2100, written as 2026-03-31T19:00',
  ],
  [TIME_MESSAGE, 'It must be a time from 00:00 to 23:59, written as 07:00'],
]);

/** `subject` names the record for the user, such as "Profile 2". */
export function parseRecord<Entity>(
  input: unknown,
  validator: Validator<Entity>,
  subject: string,
): FileResult<Entity> {
  const result = validator.parse(input);
  if (result.ok) return { ok: true, data: result.value };
  const location = result.field === '' ? subject : `${subject}, ${formatFieldName(result.field)}`;
  const message = FILE_MESSAGES_BY_EDITOR_MESSAGE.get(result.message) ?? result.message;
  return createFileError('invalidData', `${location}: ${message}.`);
}

function parseRecordList<Entity extends { id: string }>(
  inputs: unknown,
  validator: Validator<Entity>,
  entityName: string,
  findParentError: (entity: Entity) => string | null,
): FileResult<Entity[]> {
  if (!Array.isArray(inputs)) {
    return createFileError('invalidData', `The ${entityName.toLowerCase()}s are not a list.`);
  }
  const entitiesById = new Map<string, Entity>();
  for (const input of inputs) {
    const subject = `${entityName} ${entitiesById.size + 1}`;
    const result = parseRecord(input, validator, subject);
    if (!result.ok) return result;
    if (entitiesById.has(result.data.id)) {
      return createFileError('invalidData', `${subject} has the same id as an earlier one.`);
    }
    const parentError = findParentError(result.data);
    if (parentError !== null) return createFileError('invalidData', `${subject} ${parentError}.`);
    entitiesById.set(result.data.id, result.data);
  }
  return { ok: true, data: [...entitiesById.values()] };
}

function parseRecords(lists: RecordLists): FileResult<ScheduleRecords> {
  const profiles = parseRecordList(lists.profiles, profileValidator, 'Profile', () => null);
  if (!profiles.ok) return profiles;
  const profileIds = new Set(profiles.data.map(({ id }) => id));
  const findProfileError = ({ profileId }: { profileId: string }) =>
    profileIds.has(profileId) ? null : 'belongs to a profile that is not in the file';

  const rotations = parseRecordList(
    lists.rotations,
    rotationRecordValidator,
    'Rotation',
    findProfileError,
  );
  if (!rotations.ok) return rotations;
  const rotationIds = new Set(rotations.data.map(({ id }) => id));

  const segments = parseRecordList(lists.segments, segmentValidator, 'Shift', ({ rotationId }) =>
    rotationIds.has(rotationId) ? null : 'belongs to a rotation that is not in the file',
  );
  if (!segments.ok) return segments;
  const commitments = parseRecordList(
    lists.commitments,
    commitmentValidator,
    'Commitment',
    findProfileError,
  );
  if (!commitments.ok) return commitments;
  const notes = parseRecordList(lists.notes, noteValidator, 'Note', findProfileError);
  if (!notes.ok) return notes;

  return {
    ok: true,
    data: {
      profiles: profiles.data,
      rotations: rotations.data,
      segments: segments.data,
      commitments: commitments.data,
      notes: notes.data,
    },
  };
}

function findScheduleError({ profile, rotations }: Schedule): string | null {
  const periodKeys = new Set<string>();
  for (const rotation of rotations) {
    const name = rotation.isBase ? 'main rotation' : `exception from ${rotation.effectiveFrom}`;
    const periodKey = getEffectivePeriodKey(rotation);
    if (periodKeys.has(periodKey)) return `${profile.name} has a second ${name}.`;
    periodKeys.add(periodKey);
    const cycleError = findCycleError(rotation);
    if (cycleError !== null) return `${profile.name}, ${name}: ${cycleError}.`;
  }
  return null;
}

/** Validates every record, id and reference of a file, and returns the schedules or the first error. */
export function parseSchedules(lists: RecordLists): FileResult<Schedule[]> {
  const records = parseRecords(lists);
  if (!records.ok) return records;
  const schedules = assembleSchedules(records.data);
  for (const schedule of schedules) {
    const errorMessage = findScheduleError(schedule);
    if (errorMessage !== null) return createFileError('invalidData', errorMessage);
  }
  return { ok: true, data: schedules };
}
