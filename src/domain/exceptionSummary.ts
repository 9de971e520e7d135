import { match } from 'ts-pattern';

import { formatDateRange, formatUnambiguousDate } from './dateFormat';
import { countDaysBetween, getYear } from './dates';
import { getEffectiveRange } from './exceptionEdits';
import { getRotationDay, isOneDayException, isTemporaryException } from './rotations';
import { getShiftTypeLabel } from './shiftTypes';
import { formatCount } from './textFormat';
import { formatShiftTypeTimes } from './timeFormat';
import type { DateRange, LocalDate, RotationException, ShiftType } from './types';

type ExceptionPeriod =
  { kind: 'permanent' } | { kind: 'oneDay' } | { kind: 'multiDay'; range: DateRange };

function getExceptionPeriod(exception: RotationException): ExceptionPeriod {
  if (!isTemporaryException(exception)) return { kind: 'permanent' };
  if (isOneDayException(exception)) return { kind: 'oneDay' };
  return { kind: 'multiDay', range: getEffectiveRange(exception) };
}

/** Leave is not stored as such: it is days off with a note, or several days off in a row. */
export function isLeave(exception: RotationException): boolean {
  return (
    isTemporaryException(exception) &&
    exception.segments.length === 0 &&
    (exception.note !== null || !isOneDayException(exception))
  );
}

/** Returns the shifts of a one-day exception, and null for any other exception. */
export function getOneDayShiftType(exception: RotationException): ShiftType | null {
  if (!isOneDayException(exception)) return null;
  return getRotationDay([exception], exception.effectiveFrom).segments;
}

/** "Tue 24 Mar", "18–21 Mar" or "From Mon 4 May". */
export function formatExceptionPeriod(exception: RotationException, today: LocalDate): string {
  const firstDate = formatUnambiguousDate(exception.effectiveFrom, today);
  return match(getExceptionPeriod(exception))
    .with({ kind: 'permanent' }, () => `From ${firstDate}`)
    .with({ kind: 'oneDay' }, () => firstDate)
    .with({ kind: 'multiDay' }, ({ range }) => formatDateRange(range, getYear(today)))
    .exhaustive();
}

/** "Off", "Night 19:00–07:00 next day", "4 days off" or "10-day rotation". */
export function formatExceptionContent(exception: RotationException, hour24: boolean): string {
  const hasShifts = exception.segments.length > 0;
  const cycleText = `${exception.cycleLength}-day rotation`;
  return match(getExceptionPeriod(exception))
    .with({ kind: 'permanent' }, () => (hasShifts ? cycleText : 'Every day off'))
    .with({ kind: 'oneDay' }, () => {
      const { segments } = getRotationDay([exception], exception.effectiveFrom);
      return `${getShiftTypeLabel(segments)} ${formatShiftTypeTimes(segments, hour24)}`.trim();
    })
    .with({ kind: 'multiDay' }, ({ range: { from, to } }) =>
      hasShifts ? cycleText : `${formatCount(countDaysBetween(from, to) + 1, 'day')} off`,
    )
    .exhaustive();
}
