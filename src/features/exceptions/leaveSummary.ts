import { removeById } from '../../domain/collections';
import { formatDateRange, formatUnambiguousDate } from '../../domain/dateFormat';
import { addDays, countDaysBetween, getYear } from '../../domain/dates';
import { getEffectiveRange, saveRotation } from '../../domain/exceptionEdits';
import { getLastKnownDate } from '../../domain/rotations';
import { getSegmentLabel } from '../../domain/segments';
import { expandShifts, findFirstShift } from '../../domain/shifts';
import { formatCount } from '../../domain/textFormat';
import { formatTime } from '../../domain/timeFormat';
import type { LocalDate, Schedule, TemporaryException } from '../../domain/types';
import type { FormatOptions } from './saveConfirmation';

/** Counting the shifts of a longer range would block the screen. */
const MAX_COUNTED_DAYS = 366;

interface LeaveSummary {
  /** "7 days off, instead of 4 shifts". */
  length: string;
  /** "Back on Thu 19 Mar: Night, 18:00". */
  nextShift: string;
  /** Set when the leave turns unknown dates before it into days off. */
  notice: string | null;
}

function findUnknownDatesNotice(schedule: Schedule, leave: TemporaryException, today: LocalDate) {
  const lastKnownDate = getLastKnownDate(schedule.rotations);
  if (lastKnownDate === null) return null;
  const range = { from: addDays(lastKnownDate, 1), to: addDays(leave.effectiveFrom, -1) };
  if (range.from > range.to) return null;
  return `Nothing is entered for ${formatDateRange(range, getYear(today))}. With this leave, that time counts as free until you paint its shifts.`;
}

export function summarizeLeave(
  schedule: Schedule,
  leave: TemporaryException,
  { today, hour24 }: FormatOptions,
): LeaveSummary {
  const dayCount = countDaysBetween(leave.effectiveFrom, leave.effectiveUntil) + 1;
  const withoutLeave = { ...schedule, rotations: removeById(schedule.rotations, leave.id) };
  const shiftCount =
    dayCount > MAX_COUNTED_DAYS ? 0 : expandShifts(withoutLeave, getEffectiveRange(leave)).length;
  const dayAfter = addDays(leave.effectiveUntil, 1);
  const shift = findFirstShift(saveRotation(schedule, leave), dayAfter, () => true);

  const daysOff = `${formatCount(dayCount, 'day')} off`;
  return {
    length:
      shiftCount === 0 ? daysOff : `${daysOff}, instead of ${formatCount(shiftCount, 'shift')}`,
    nextShift: shift
      ? `Back on ${formatUnambiguousDate(shift.date, today)}: ${getSegmentLabel(shift.segment)}, ${formatTime(shift.segment.start, hour24)}`
      : 'No shift is entered after it',
    notice: findUnknownDatesNotice(schedule, leave, today),
  };
}
