import { formatDateRange, formatUnambiguousDate } from './dateFormat';
import { countDaysBetween, getYear } from './dates';
import { getEffectiveRange } from './exceptionEdits';
import { getRotationDay, isTemporaryException } from './rotations';
import { getShiftTypeLabel } from './shiftTypes';
import { formatCount } from './textFormat';
import { formatShiftTypeTimes } from './timeFormat';
import type { LocalDate, RotationException, ShiftType } from './types';

/** Null for a permanent exception. */
export function countEffectiveDays({ effectiveFrom, effectiveUntil }: RotationException) {
  return effectiveUntil === null ? null : countDaysBetween(effectiveFrom, effectiveUntil) + 1;
}

/** Leave is not stored as such: it is days off with a note, or several days off in a row. */
export function isLeave(exception: RotationException): boolean {
  return (
    isTemporaryException(exception) &&
    exception.segments.length === 0 &&
    (exception.note !== null || exception.effectiveFrom < exception.effectiveUntil)
  );
}

/** Returns the shifts of a one-day exception, and null for any other exception. */
export function getOneDayShiftType(exception: RotationException): ShiftType | null {
  if (exception.effectiveFrom !== exception.effectiveUntil) return null;
  return getRotationDay([exception], exception.effectiveFrom).segments;
}

/** "Tue 24 Mar", "18–21 Mar" or "From Mon 4 May". */
export function formatExceptionPeriod(exception: RotationException, today: LocalDate): string {
  const firstDate = formatUnambiguousDate(exception.effectiveFrom, today);
  if (!isTemporaryException(exception)) return `From ${firstDate}`;
  if (exception.effectiveFrom === exception.effectiveUntil) return firstDate;
  return formatDateRange(getEffectiveRange(exception), getYear(today));
}

/** "Off", "Night 19:00–07:00 next day", "4 days off" or "10-day rotation". */
export function formatExceptionContent(exception: RotationException, hour24: boolean): string {
  const shiftType = getOneDayShiftType(exception);
  if (shiftType) {
    return `${getShiftTypeLabel(shiftType)} ${formatShiftTypeTimes(shiftType, hour24)}`.trim();
  }
  if (exception.segments.length > 0) return `${exception.cycleLength}-day rotation`;
  const dayCount = countEffectiveDays(exception);
  return dayCount === null ? 'Every day off' : `${formatCount(dayCount, 'day')} off`;
}
