import { compareByEffectiveFrom, findRepeatingRotation, isException } from '../../domain/rotations';
import type { LocalDate, Rotation, RotationException } from '../../domain/types';

interface ExceptionPartition {
  /** In force on `today` or later, earliest first. */
  current: RotationException[];
  /** Ended, or replaced by a later permanent exception, latest first. */
  past: RotationException[];
}

export function partitionExceptions(
  rotations: readonly Rotation[],
  today: LocalDate,
): ExceptionPartition {
  const activeId = findRepeatingRotation(rotations, today)?.id;
  const isPast = ({ id, effectiveFrom, effectiveUntil }: RotationException) =>
    effectiveUntil === null ? effectiveFrom <= today && id !== activeId : effectiveUntil < today;

  const exceptions = rotations.filter(isException).sort(compareByEffectiveFrom);
  return {
    current: exceptions.filter((exception) => !isPast(exception)),
    past: exceptions.filter(isPast).reverse(),
  };
}
