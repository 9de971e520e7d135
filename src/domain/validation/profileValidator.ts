import { type } from 'arktype';

import { MAX_NAME_LENGTH, MAX_RECOVERY_SLEEP_MIN, MAX_TRAVEL_MIN } from '../limits';
import { resolveTimeZoneName } from '../timeZoneNames';
import type { Profile } from '../types';
import { createValidator } from './createValidator';
import {
  BOOLEAN_MESSAGE,
  createRequiredTextType,
  ID_MESSAGE,
  IdType,
  removeUnstorableCharacters,
  TIME_MESSAGE,
  TIMESTAMP_MESSAGE,
  TimestampType,
  TimeType,
} from './fieldTypes';

const ProfileInput = type({
  '+': 'reject',
  id: IdType,
  name: createRequiredTextType(MAX_NAME_LENGTH),
  color: /^#[0-9A-Fa-f]{6}$/,
  timeZone: type.string.narrow((timeZone) => resolveTimeZoneName(timeZone) !== null),
  sortOrder: '-1000000000 <= number.integer <= 1000000000',
  sleepStart: TimeType,
  sleepEnd: TimeType,
  travelBeforeMin: `0 <= number.integer <= ${MAX_TRAVEL_MIN}`,
  travelAfterMin: `0 <= number.integer <= ${MAX_TRAVEL_MIN}`,
  'isPrivate?': 'boolean | null',
  'recoverySleepMin?': `0 <= number.integer <= ${MAX_RECOVERY_SLEEP_MIN} | null`,
  createdAt: TimestampType,
  updatedAt: TimestampType,
});

const TRAVEL_MESSAGE = `Travel can take 0 to ${MAX_TRAVEL_MIN} minutes`;

export const profileValidator = createValidator<typeof ProfileInput.infer, Profile>({
  schema: ProfileInput,
  normalize: (input) => ({
    ...input,
    name: removeUnstorableCharacters(input.name),
    timeZone: resolveTimeZoneName(input.timeZone) ?? input.timeZone,
    isPrivate: input.isPrivate ?? false,
    recoverySleepMin: input.recoverySleepMin ?? null,
  }),
  messages: {
    id: ID_MESSAGE,
    name: `Enter a name of 1 to ${MAX_NAME_LENGTH} characters`,
    color: 'Pick a colour such as #4F5BD5',
    timeZone: 'Pick a time zone that this phone knows',
    sortOrder: 'It must be a whole number',
    sleepStart: TIME_MESSAGE,
    sleepEnd: TIME_MESSAGE,
    travelBeforeMin: TRAVEL_MESSAGE,
    travelAfterMin: TRAVEL_MESSAGE,
    isPrivate: BOOLEAN_MESSAGE,
    recoverySleepMin: `Sleep after a night shift can last 0 to ${MAX_RECOVERY_SLEEP_MIN / 60} hours`,
    createdAt: TIMESTAMP_MESSAGE,
    updatedAt: TIMESTAMP_MESSAGE,
  },
  findRuleErrors: ({ sleepStart, sleepEnd }) =>
    sleepStart === sleepEnd ? { sleepEnd: 'Sleep must start and end at different times' } : {},
});
