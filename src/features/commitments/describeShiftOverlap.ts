import { expandCommitments, isWeekly } from '../../domain/commitments';
import { formatUnambiguousDate } from '../../domain/dateFormat';
import { addDays, createDateRange, getLaterDate } from '../../domain/dates';
import { hasOverlap } from '../../domain/intervals';
import { MAX_CYCLE_LENGTH } from '../../domain/limits';
import { getSegmentLabel } from '../../domain/segments';
import { expandShifts, MAX_SHIFT_DAY_SPAN } from '../../domain/shifts';
import { formatCount } from '../../domain/textFormat';
import { formatSegmentTimes } from '../../domain/timeFormat';
import { splitDateTime } from '../../domain/times';
import type { Commitment, LocalDate, Schedule } from '../../domain/types';

const SEARCHED_WEEK_COUNT = MAX_CYCLE_LENGTH / 7;

/**
 * Names the first shift that `commitment` overlaps and counts the others, or returns null. A weekly
 * commitment is checked from today or its later start. Its dates must be valid.
 */
export function describeShiftOverlap(
  schedule: Schedule,
  commitment: Commitment,
  today: LocalDate,
  hour24: boolean,
): string | null {
  const startDate = splitDateTime(commitment.start).date;
  const range = isWeekly(commitment)
    ? createDateRange(getLaterDate(startDate, today), SEARCHED_WEEK_COUNT * 7)
    : { from: startDate, to: splitDateTime(commitment.end).date };
  const occurrences = expandCommitments({ ...schedule, commitments: [commitment] }, range);
  const [firstShift, ...otherShifts] = expandShifts(schedule, {
    from: addDays(range.from, -MAX_SHIFT_DAY_SPAN),
    to: range.to,
  }).filter((shift) => occurrences.some((occurrence) => hasOverlap(shift, occurrence)));
  if (!firstShift) return null;

  const { segment, date } = firstShift;
  const overlap = `Overlaps ${getSegmentLabel(segment)} on ${formatUnambiguousDate(date, today)} (${formatSegmentTimes(segment, hour24)})`;
  if (otherShifts.length === 0) return `${overlap}.`;
  const period = isWeekly(commitment) ? ` within ${SEARCHED_WEEK_COUNT} weeks` : '';
  return `${overlap} and ${formatCount(otherShifts.length, 'more shift')}${period}.`;
}
