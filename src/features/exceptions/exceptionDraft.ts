import { applyCycle, createBlankCycle, extractCycle } from '../../domain/cycles';
import { addDays, countDaysBetween, getEarlierDate } from '../../domain/dates';
import { createDaysOffException } from '../../domain/exceptionEdits';
import { MAX_DATE } from '../../domain/limits';
import {
  getRotationDay,
  isException,
  isOneDayException,
  isTemporaryException,
} from '../../domain/rotations';
import type {
  Cycle,
  IdGenerator,
  LocalDate,
  Rotation,
  RotationException,
} from '../../domain/types';

/** The fields of an exception other than its cycle. */
export interface ExceptionFields {
  effectiveFrom: LocalDate;
  effectiveUntil: LocalDate | null;
  note: string;
}

export function findException(rotations: readonly Rotation[], rotationId: string | undefined) {
  return rotations.filter(isException).find(({ id }) => id === rotationId);
}

/** Returns an exception with no shifts that covers `date` alone. */
export function createEmptyException(profileId: string, date: LocalDate, generateId: IdGenerator) {
  return createDaysOffException(profileId, { from: date, to: date }, generateId);
}

export function extractExceptionFields(exception: RotationException): ExceptionFields {
  const { effectiveFrom, effectiveUntil, note } = exception;
  return { effectiveFrom, effectiveUntil, note: note ?? '' };
}

export function hasSameFields(first: ExceptionFields, second: ExceptionFields): boolean {
  return (
    first.effectiveFrom === second.effectiveFrom &&
    first.effectiveUntil === second.effectiveUntil &&
    first.note === second.note
  );
}

/** Moves the last day too, keeping the length, when the first day would pass it. */
export function setEffectiveFrom(fields: ExceptionFields, date: LocalDate): ExceptionFields {
  const { effectiveFrom, effectiveUntil } = fields;
  if (effectiveUntil === null || date <= effectiveUntil) return { ...fields, effectiveFrom: date };
  const daySpan = Math.max(0, countDaysBetween(effectiveFrom, effectiveUntil));
  const lastDate = getEarlierDate(addDays(date, daySpan), MAX_DATE);
  return { ...fields, effectiveFrom: date, effectiveUntil: lastDate };
}

export function applyExceptionFields(
  exception: RotationException,
  { effectiveFrom, effectiveUntil, note }: ExceptionFields,
): RotationException {
  return { ...exception, effectiveFrom, effectiveUntil, note: note.trim() || null };
}

/** False for leave and one-day changes, whose cycle is a single repeated day. */
function hasCopyableCycle(rotation: Rotation): boolean {
  if (!isTemporaryException(rotation)) return true;
  return rotation.segments.length > 0 && !isOneDayException(rotation);
}

/**
 * Returns the cycle and anchor of the rotation that is active on `date` under any leave or one-day
 * change, or a blank week without one.
 */
export function copyActiveCycle(rotations: readonly Rotation[], date: LocalDate): Cycle {
  const { rotation } = getRotationDay(rotations.filter(hasCopyableCycle), date);
  return rotation ? extractCycle(rotation) : createBlankCycle(date);
}

export function buildException(
  exception: RotationException,
  fields: ExceptionFields,
  cycle: Cycle,
  generateId: IdGenerator,
): RotationException {
  return applyCycle(applyExceptionFields(exception, fields), cycle, generateId);
}
