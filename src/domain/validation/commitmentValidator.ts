import { type } from 'arktype';

import { getCommitmentDurationMin, isWeekly } from '../commitments';
import {
  MAX_ONE_OFF_COMMITMENT_DAYS,
  MAX_TITLE_LENGTH,
  MAX_WEEKLY_COMMITMENT_DAYS,
} from '../limits';
import { MINUTES_PER_DAY, splitDateTime } from '../times';
import type { Commitment } from '../types';
import { createValidator, type FieldErrors } from './createValidator';
import {
  BOOLEAN_MESSAGE,
  createRequiredTextType,
  DATE_MESSAGE,
  DATE_TIME_MESSAGE,
  DateTimeType,
  DateType,
  ID_MESSAGE,
  IdType,
  removeUnstorableCharacters,
} from './fieldTypes';
import { normalizeOptionalNote, NOTE_LENGTH_MESSAGE, OptionalNoteType } from './noteValidator';

const CommitmentInput = type({
  '+': 'reject',
  id: IdType,
  profileId: IdType,
  title: createRequiredTextType(MAX_TITLE_LENGTH),
  start: DateTimeType,
  end: DateTimeType,
  repeatWeekdays: type('0 <= number.integer <= 6')
    .array()
    .narrow((weekdays) => new Set(weekdays).size === weekdays.length),
  'untilDate?': DateType.or('null'),
  'note?': OptionalNoteType,
  isPrivate: 'boolean',
});

function findRuleErrors(commitment: Commitment): FieldErrors<Commitment> {
  const errors: FieldErrors<Commitment> = {};
  const durationMin = getCommitmentDurationMin(commitment);
  const [kindName, maxDayCount] = isWeekly(commitment)
    ? ['weekly', MAX_WEEKLY_COMMITMENT_DAYS]
    : ['one-off', MAX_ONE_OFF_COMMITMENT_DAYS];

  if (durationMin <= 0) {
    errors.end = 'The end must be after the start';
  } else if (durationMin > maxDayCount * MINUTES_PER_DAY) {
    errors.end = `A ${kindName} commitment can last up to ${maxDayCount} days`;
  }
  if (
    commitment.untilDate !== null &&
    commitment.untilDate < splitDateTime(commitment.start).date
  ) {
    errors.untilDate = 'The last date cannot be before the start';
  }
  return errors;
}

export const commitmentValidator = createValidator<typeof CommitmentInput.infer, Commitment>({
  schema: CommitmentInput,
  normalize: (input) => ({
    ...input,
    title: removeUnstorableCharacters(input.title),
    untilDate: input.untilDate ?? null,
    note: normalizeOptionalNote(input.note),
  }),
  messages: {
    id: ID_MESSAGE,
    profileId: ID_MESSAGE,
    title: `Enter a title of 1 to ${MAX_TITLE_LENGTH} characters`,
    start: DATE_TIME_MESSAGE,
    end: DATE_TIME_MESSAGE,
    repeatWeekdays: 'Weekdays are 0 (Sunday) to 6 (Saturday), each at most once',
    untilDate: DATE_MESSAGE,
    note: NOTE_LENGTH_MESSAGE,
    isPrivate: BOOLEAN_MESSAGE,
  },
  findRuleErrors,
});
