import { type } from 'arktype';

import { groupByKey } from '../collections';
import { MAX_CYCLE_LENGTH } from '../limits';
import { extractRotationRecord, type RotationRecord } from '../records';
import type { Rotation } from '../types';
import { createValidator, type FieldErrors } from './createValidator';
import { BOOLEAN_MESSAGE, DATE_MESSAGE, DateType, ID_MESSAGE, IdType } from './fieldTypes';
import { normalizeOptionalNote, NOTE_LENGTH_MESSAGE, OptionalNoteType } from './noteValidator';
import { findShiftTypeError } from './segmentValidator';

const RotationInput = type({
  '+': 'reject',
  id: IdType,
  profileId: IdType,
  anchorDate: DateType,
  cycleLength: `1 <= number.integer <= ${MAX_CYCLE_LENGTH}`,
  'effectiveFrom?': DateType.or('null'),
  'effectiveUntil?': DateType.or('null'),
  'note?': OptionalNoteType,
  isBase: 'boolean',
});

function findPeriodErrors(rotation: RotationRecord): FieldErrors<RotationRecord> {
  const { isBase, effectiveFrom, effectiveUntil } = rotation;
  if (isBase) {
    if (effectiveFrom !== null) return { effectiveFrom: 'The main rotation has no start date' };
    return effectiveUntil === null ? {} : { effectiveUntil: 'The main rotation has no end date' };
  }
  if (effectiveFrom === null) return { effectiveFrom: 'An exception needs a start date' };
  return effectiveUntil !== null && effectiveUntil < effectiveFrom
    ? { effectiveUntil: 'The last day cannot be before the first day' }
    : {};
}

export const rotationRecordValidator = createValidator<typeof RotationInput.infer, RotationRecord>({
  schema: RotationInput,
  normalize: (input) => ({
    ...input,
    effectiveFrom: input.effectiveFrom ?? null,
    effectiveUntil: input.effectiveUntil ?? null,
    note: normalizeOptionalNote(input.note),
  }),
  messages: {
    id: ID_MESSAGE,
    profileId: ID_MESSAGE,
    anchorDate: DATE_MESSAGE,
    cycleLength: `A rotation can be 1 to ${MAX_CYCLE_LENGTH} days long`,
    effectiveFrom: DATE_MESSAGE,
    effectiveUntil: DATE_MESSAGE,
    note: NOTE_LENGTH_MESSAGE,
    isBase: BOOLEAN_MESSAGE,
  },
  findRuleErrors: findPeriodErrors,
});

/** Checks valid segments against the cycle and each other. Null when they fit. */
export function findCycleError({ cycleLength, segments }: Rotation): string | null {
  for (const [cycleDay, daySegments] of groupByKey(segments, (segment) => segment.cycleDay)) {
    if (cycleDay >= cycleLength) {
      return `A shift is on day ${cycleDay + 1}, but the rotation ends on day ${cycleLength}`;
    }
    const message = findShiftTypeError(daySegments);
    if (message !== null) return `${message} (day ${cycleDay + 1})`;
  }
  return null;
}

export function findRotationErrors(rotation: Rotation): FieldErrors<Rotation> {
  const errors = rotationRecordValidator.findErrors(extractRotationRecord(rotation));
  const cycleError = findCycleError(rotation);
  return cycleError === null ? errors : { ...errors, segments: cycleError };
}
