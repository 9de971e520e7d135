import { removeById, upsertById } from './collections';
import { extractCycle, isSameCycle } from './cycles';
import { addDays } from './dates';
import {
  comparePrecedence,
  getEffectivePeriodKey,
  getRotationDay,
  hasRepeatingShifts,
  isTemporaryException,
  listCandidateRotations,
  listTemporaryExceptions,
} from './rotations';
import { copyRotation, isSameShiftType, replaceCycleDays } from './shiftTypes';
import type {
  DateRange,
  IdGenerator,
  LocalDate,
  Rotation,
  Schedule,
  ShiftType,
  TemporaryException,
} from './types';

export function getEffectiveRange(exception: TemporaryException): DateRange {
  return { from: exception.effectiveFrom, to: exception.effectiveUntil };
}

/** Returns a temporary exception in which every date of `range` is a day off. */
export function createDaysOffException(
  profileId: string,
  range: DateRange,
  generateId: IdGenerator,
): TemporaryException {
  return {
    id: generateId(),
    profileId,
    anchorDate: range.from,
    cycleLength: 1,
    effectiveFrom: range.from,
    effectiveUntil: range.to,
    note: null,
    isBase: false,
    segments: [],
  };
}

/** Returns the other rotation with the effective period of `rotation`, which saving replaces. */
export function findRotationWithSamePeriod(
  rotations: readonly Rotation[],
  { id, effectiveFrom, effectiveUntil }: Rotation,
): Rotation | undefined {
  return rotations.find(
    (other) =>
      other.effectiveFrom === effectiveFrom &&
      other.effectiveUntil === effectiveUntil &&
      other.id !== id,
  );
}

/** True when `rotations` holds a version of `rotation` with the same effective period and cycle. */
export function isNoteOnlyEdit(rotations: readonly Rotation[], rotation: Rotation): boolean {
  const previous = rotations.find(({ id }) => id === rotation.id);
  return (
    previous !== undefined &&
    getEffectivePeriodKey(previous) === getEffectivePeriodKey(rotation) &&
    isSameCycle(extractCycle(previous), extractCycle(rotation))
  );
}

/** Returns the other temporary exceptions that saving `exception` trims or removes. */
export function findOverriddenExceptions(
  rotations: readonly Rotation[],
  exception: TemporaryException,
): TemporaryException[] {
  return listTemporaryExceptions(rotations, getEffectiveRange(exception)).filter(
    (other) => other.id !== exception.id && comparePrecedence(other, exception) >= 0,
  );
}

/**
 * Returns the part of `exception` after `date`, or null when nothing of it would show. The part
 * starts on the first date on which `exception` is active, because a later start raises its
 * precedence and would otherwise hide a shorter exception that wins today.
 */
function getRemainderAfter(
  rotations: readonly Rotation[],
  exception: TemporaryException,
  date: LocalDate,
): TemporaryException | null {
  let effectiveFrom = addDays(date, 1);
  while (effectiveFrom <= exception.effectiveUntil) {
    const active = getRotationDay(rotations, effectiveFrom).rotation;
    if (!active || active.id === exception.id) return { ...exception, effectiveFrom };
    effectiveFrom = addDays(effectiveFrom, 1);
  }
  return null;
}

/**
 * Inserts or updates `rotation` so that it takes effect: a rotation with the same effective period
 * is replaced, and temporary exceptions that would hide a temporary one are trimmed or removed.
 * An edit of the note alone leaves the other rotations unchanged.
 */
export function saveRotation(schedule: Schedule, rotation: Rotation): Schedule {
  const replacedId = findRotationWithSamePeriod(schedule.rotations, rotation)?.id;
  let rotations = schedule.rotations.filter(({ id }) => id !== replacedId);

  if (isTemporaryException(rotation) && !isNoteOnlyEdit(rotations, rotation)) {
    const others = rotations.filter(({ id }) => id !== rotation.id);
    const overridden = findOverriddenExceptions(others, rotation);
    const remaindersById = new Map(
      overridden.map((other) => [
        other.id,
        getRemainderAfter(others, other, rotation.effectiveUntil),
      ]),
    );
    rotations = rotations.flatMap((other) =>
      remaindersById.has(other.id) ? (remaindersById.get(other.id) ?? []) : other,
    );
  }
  return { ...schedule, rotations: upsertById(rotations, rotation) };
}

/**
 * Makes `date` a day of `shiftType` through a one-day exception. The exception is dropped when the
 * schedule gives the same day without it, and `schedule` itself is returned when nothing changes.
 */
export function assignShift(
  schedule: Schedule,
  date: LocalDate,
  shiftType: ShiftType,
  generateId: IdGenerator,
): Schedule {
  const range = { from: date, to: date };
  const { rotations } = schedule;
  const candidates = listCandidateRotations(rotations, range);
  const existing = candidates.find(
    ({ effectiveFrom, effectiveUntil }) => effectiveFrom === date && effectiveUntil === date,
  );
  const existingSegments = existing ? getRotationDay([existing], date).segments : [];
  if (existing && isSameShiftType(existingSegments, shiftType)) return schedule;

  const underlying = candidates.filter((rotation) => rotation !== existing);
  const isRedundant =
    isSameShiftType(getRotationDay(underlying, date).segments, shiftType) &&
    // Without repeating shifts, a date outside every temporary exception is not known to be off.
    (underlying.some(isTemporaryException) || hasRepeatingShifts(rotations));
  if (isRedundant) {
    return existing ? { ...schedule, rotations: removeById(rotations, existing.id) } : schedule;
  }

  const template = existing ?? createDaysOffException(schedule.profile.id, range, generateId);
  // A trimmed exception can have a longer cycle, of which only this date's segments keep their ids.
  const segments = existingSegments.map((segment) => ({ ...segment, cycleDay: 0 }));
  const exception = replaceCycleDays(
    { ...template, anchorDate: date, segments },
    [shiftType],
    generateId,
  );
  return { ...schedule, rotations: upsertById(rotations, exception) };
}

/** Exchanges the shifts of two dates. */
export function swapDays(
  schedule: Schedule,
  firstDate: LocalDate,
  secondDate: LocalDate,
  generateId: IdGenerator,
): Schedule {
  const firstSegments = getRotationDay(schedule.rotations, firstDate).segments;
  const secondSegments = getRotationDay(schedule.rotations, secondDate).segments;
  const halfSwapped = assignShift(schedule, firstDate, secondSegments, generateId);
  return assignShift(halfSwapped, secondDate, firstSegments, generateId);
}

/** Takes `date` out of every temporary exception and leaves all other dates as they are. */
export function revertDayToRotation(
  schedule: Schedule,
  date: LocalDate,
  generateId: IdGenerator,
): Schedule {
  const covering = listTemporaryExceptions(schedule.rotations, { from: date, to: date }).sort(
    (first, second) => comparePrecedence(second, first),
  );
  if (covering.length === 0) return schedule;

  const coveringIds = new Set(covering.map(({ id }) => id));
  const rotations = schedule.rotations.filter(({ id }) => !coveringIds.has(id));
  const periodKeys = new Set(rotations.map(getEffectivePeriodKey));

  for (const exception of covering) {
    const head = { ...exception, effectiveUntil: addDays(date, -1) };
    // A head with the period of an exception of higher precedence would never show.
    const hasHead = exception.effectiveFrom < date && !periodKeys.has(getEffectivePeriodKey(head));
    if (hasHead) {
      rotations.push(head);
      periodKeys.add(getEffectivePeriodKey(head));
    }
    const remainder = getRemainderAfter(schedule.rotations, exception, date);
    if (remainder) rotations.push(hasHead ? copyRotation(remainder, generateId) : remainder);
  }
  return { ...schedule, rotations };
}

/** Returns the notes of the rotations that `before` has and `after` lacks. */
export function listRemovedNotes(before: Schedule, after: Schedule): string[] {
  const remainingIds = new Set(after.rotations.map(({ id }) => id));
  return before.rotations.flatMap(({ id, note }) => (note && !remainingIds.has(id) ? note : []));
}
