import { type } from 'arktype';

import { isLocalDate } from '../dates';
import { MAX_DATE, MIN_DATE } from '../limits';
import { isLocalTime } from '../times';
import type { LocalDate, LocalDateTime } from '../types';

export const ID_MESSAGE = 'An id has 1 to 100 letters, digits or dashes';
export const BOOLEAN_MESSAGE = 'It must be true or false';
export const DATE_MESSAGE = 'Pick a real date from 1980 to 2100';
export const DATE_TIME_MESSAGE = 'Pick a real date and time from 1980 to 2100';
export const TIMESTAMP_MESSAGE = 'It must be a date and time written as 2026-03-12T09:41:00Z';
export const TIME_MESSAGE = 'Pick a time from 00:00 to 23:59';

export function isSupportedDate(text: string): text is LocalDate {
  return isLocalDate(text) && text >= MIN_DATE && text <= MAX_DATE;
}

function isSupportedDateTime(text: string): text is LocalDateTime {
  return text[10] === 'T' && isSupportedDate(text.slice(0, 10)) && isLocalTime(text.slice(11));
}

const UNSTORABLE_CHARACTERS = /[\0\uFEFF\p{Surrogate}]/gu;

/** Removes NUL, byte order marks and unpaired surrogates, which SQLite drivers drop or replace. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

function hasAtMostCodePoints(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= 2 * maxLength && [...text].length <= maxLength;
}

export function createTextType(maxLength: number) {
  return type.string.narrow((text) => hasAtMostCodePoints(text, maxLength));
}

export function createRequiredTextType(maxLength: number) {
  return type.string.narrow(
    (text) =>
      hasAtMostCodePoints(text, maxLength) && removeUnstorableCharacters(text).trim() !== '',
  );
}

/** Ids become part of ICS UIDs, so they hold no separators or control characters. */
export const IdType = type(/^[\w.:-]{1,100}$/);
export const DateType = type.string.narrow(isSupportedDate);
export const TimeType = type.string.narrow(isLocalTime);
export const DateTimeType = type.string.narrow(isSupportedDateTime);
export const TimestampType = type.string.narrow(
  (text) =>
    /^.{10}T[\d:.]{5,18}(Z|[+-]\d{2}:\d{2})$/.test(text) &&
    isLocalDate(text.slice(0, 10)) &&
    !Number.isNaN(Date.parse(text)),
);
