import { removeById } from '../../domain/collections';
import { formatUnambiguousDate } from '../../domain/dateFormat';
import { addDays, countDaysBetween } from '../../domain/dates';
import { getEffectiveRange, saveRotation } from '../../domain/exceptionEdits';
import { getSegmentLabel } from '../../domain/segments';
import { expandShifts, findFirstShift } from '../../domain/shifts';
import { formatCount } from '../../domain/textFormat';
import { formatTime } from '../../domain/timeFormat';
import type { Schedule, TemporaryException } from '../../domain/types';
import type { FormatOptions } from './saveConfirmation';

/** Counting the shifts of a longer range would delay each keystroke. */
const MAX_COUNTED_DAYS = 366;

interface LeaveSummary {
  /** "7 days off, instead of 4 shifts". */
  length: string;
  /** "Back on Thu 19 Mar: Night, 18:00". */
  nextShift: string;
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
  };
}
