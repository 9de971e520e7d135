import { type } from 'arktype';

import { MAX_LABEL_LENGTH, MAX_SEGMENTS_PER_DAY } from '../limits';
import { getSegmentEndMinute } from '../segments';
import { getMinuteOfDay } from '../times';
import { PALETTE_NAMES, type SegmentDefinition, type ShiftSegment, type ShiftType } from '../types';
import { createValidator, type FieldErrors } from './createValidator';
import {
  BOOLEAN_MESSAGE,
  createTextType,
  ID_MESSAGE,
  IdType,
  removeUnstorableCharacters,
  TIME_MESSAGE,
  TimeType,
} from './fieldTypes';

const SegmentInput = type({
  '+': 'reject',
  id: IdType,
  rotationId: IdType,
  cycleDay: 'number.integer >= 0',
  start: TimeType,
  end: TimeType,
  overnight: 'boolean',
  label: createTextType(MAX_LABEL_LENGTH),
  'color?': type.enumerated(...PALETTE_NAMES, null),
});

export const segmentValidator = createValidator<typeof SegmentInput.infer, ShiftSegment>({
  schema: SegmentInput,
  normalize: (input) => ({
    ...input,
    label: removeUnstorableCharacters(input.label),
    color: input.color ?? null,
  }),
  messages: {
    id: ID_MESSAGE,
    rotationId: ID_MESSAGE,
    cycleDay: 'It must be a whole number from 0',
    start: TIME_MESSAGE,
    end: TIME_MESSAGE,
    overnight: BOOLEAN_MESSAGE,
    label: `A shift name can have up to ${MAX_LABEL_LENGTH} characters`,
    color: `The colour must be one of ${PALETTE_NAMES.join(', ')}`,
  },
  findRuleErrors: ({ start, end, overnight }) =>
    !overnight && end <= start ? { end: 'A shift must end after it starts, or the next day' } : {},
});

/** Validates a segment that an editor has not yet put in a rotation. */
export function findDefinitionErrors(
  definition: SegmentDefinition,
): FieldErrors<SegmentDefinition> {
  return segmentValidator.findErrors({
    id: 'draft',
    rotationId: 'draft',
    cycleDay: 0,
    ...definition,
  });
}

/** Checks the segments of one day against each other, in any order. Null when they are valid. */
export function findShiftTypeError(shiftType: ShiftType): string | null {
  if (shiftType.length > MAX_SEGMENTS_PER_DAY) {
    return `A day can have up to ${MAX_SEGMENTS_PER_DAY} shifts`;
  }
  const hasOverlappingPair = shiftType.some((first, index) =>
    shiftType
      .slice(index + 1)
      .some(
        (second) =>
          getMinuteOfDay(first.start) < getSegmentEndMinute(second) &&
          getMinuteOfDay(second.start) < getSegmentEndMinute(first),
      ),
  );
  return hasOverlappingPair ? 'Shifts on the same day cannot overlap' : null;
}
