import { addDays } from './dates';
import { isSameShiftType, listCycleDays, replaceCycleDays } from './shiftTypes';
import type { Cycle, IdGenerator, LocalDate, Rotation } from './types';

const BLANK_CYCLE_LENGTH = 7;

export function createBlankCycle(anchorDate: LocalDate): Cycle {
  return { anchorDate, days: Array.from({ length: BLANK_CYCLE_LENGTH }, () => []) };
}

export function extractCycle(rotation: Rotation): Cycle {
  return { anchorDate: rotation.anchorDate, days: listCycleDays(rotation) };
}

/** Returns `rotation` with `cycle`. Segments that remain keep their ids. */
export function applyCycle<Target extends Rotation>(
  rotation: Target,
  { anchorDate, days }: Cycle,
  generateId: IdGenerator,
): Target {
  return replaceCycleDays({ ...rotation, anchorDate }, days, generateId);
}

/** For a rotation that is drawn or validated and never stored. */
export function generatePreviewId(): string {
  return 'preview';
}

export function hasSameDays(first: Cycle['days'], second: Cycle['days']): boolean {
  return (
    first.length === second.length &&
    first.every((day, cycleDay) => isSameShiftType(day, second[cycleDay] ?? []))
  );
}

export function isSameCycle(first: Cycle, second: Cycle): boolean {
  return first.anchorDate === second.anchorDate && hasSameDays(first.days, second.days);
}

/** Returns the anchor date that makes `date` the day with index `cycleDay`. */
export function getAnchorDate(date: LocalDate, cycleDay: number): LocalDate {
  return addDays(date, -cycleDay);
}
