import { compareStrings } from '../../domain/collections';
import { getRotationDay, isException, isTemporaryException } from '../../domain/rotations';
import type { LocalDate, Rotation, RotationException } from '../../domain/types';

export interface ExceptionPartition {
  /** In force on `today` or later, earliest first. */
  current: RotationException[];
  /** Ended, or replaced by a later permanent exception, latest first. */
  past: RotationException[];
}

export function partitionExceptions(
  rotations: readonly Rotation[],
  today: LocalDate,
): ExceptionPartition {
  const repeatingRotations = rotations.filter((rotation) => !isTemporaryException(rotation));
  const activeId = getRotationDay(repeatingRotations, today).rotation?.id;
  const isPast = ({ id, effectiveFrom, effectiveUntil }: RotationException) =>
    effectiveUntil === null ? effectiveFrom <= today && id !== activeId : effectiveUntil < today;

  const exceptions = rotations
    .filter(isException)
    .sort((first, second) => compareStrings(first.effectiveFrom, second.effectiveFrom));
  return {
    current: exceptions.filter((exception) => !isPast(exception)),
    past: exceptions.filter(isPast).reverse(),
  };
}
