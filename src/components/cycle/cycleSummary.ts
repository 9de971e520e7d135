import { clipIntervals, mergeIntervals, sumDurationsMin } from '../../domain/intervals';
import { getSegmentEndMinute } from '../../domain/segments';
import { isSameShiftType } from '../../domain/shiftTypes';
import { formatList } from '../../domain/textFormat';
import { getMinuteOfDay, MINUTES_PER_DAY, MS_PER_MINUTE } from '../../domain/times';
import type { Cycle, ShiftType } from '../../domain/types';
import { hasNextDayOverlap } from './shiftForm';

const MAX_NAMED_OVERLAP_COUNT = 4;

/** Returns wall-clock minutes. Time that two shifts cover counts once. */
export function getAverageWeeklyMin(days: Cycle['days']): number {
  const convertToMs = (cycleDay: number, minute: number) =>
    (cycleDay * MINUTES_PER_DAY + minute) * MS_PER_MINUTE;
  // The last day also precedes the first, at index -1.
  const intervals = [days.at(-1) ?? [], ...days].flatMap((day, index) =>
    day.map((segment) => ({
      startUtc: convertToMs(index - 1, getMinuteOfDay(segment.start)),
      endUtc: convertToMs(index - 1, getSegmentEndMinute(segment)),
    })),
  );
  const bounds = { startUtc: 0, endUtc: convertToMs(days.length, 0) };
  return (sumDurationsMin(clipIntervals(mergeIntervals(intervals), bounds)) * 7) / days.length;
}

/** Returns the notice for days that overlap the next one, the last with the first included. */
export function findOverlapNotice(days: Cycle['days']): string | null {
  const dayNumbers = days.flatMap((day, cycleDay) =>
    hasNextDayOverlap(day, days[(cycleDay + 1) % days.length] ?? []) ? [cycleDay + 1] : [],
  );
  const [firstNumber] = dayNumbers;
  if (firstNumber === undefined) return null;

  const consequence = 'The shared hours count once.';
  if (dayNumbers.length === 1) {
    const nextNumber = (firstNumber % days.length) + 1;
    return `Day ${firstNumber} runs into the shift on day ${nextNumber}. ${consequence}`;
  }
  const subject =
    dayNumbers.length > MAX_NAMED_OVERLAP_COUNT
      ? `${dayNumbers.length} days`
      : `Days ${formatList(dayNumbers.map(String))}`;
  return `${subject} run into the next day’s shift. ${consequence}`;
}

/** Returns "2 of 4" for the second of four equal days in a row, and "" for a day on its own. */
export function listRunPositions(days: readonly ShiftType[]): string[] {
  const runLengths: number[] = [];
  days.forEach((day, cycleDay) => {
    const previousDay = days[cycleDay - 1];
    const isContinued = previousDay !== undefined && isSameShiftType(day, previousDay);
    runLengths.push(isContinued ? (runLengths.pop() ?? 0) + 1 : 1);
  });
  return runLengths.flatMap((length) =>
    Array.from({ length }, (_, index) => (length === 1 ? '' : `${index + 1} of ${length}`)),
  );
}
