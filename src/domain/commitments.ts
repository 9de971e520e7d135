import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getWeekday,
  listDates,
} from './dates';
import { compareByStart, hasOverlap } from './intervals';
import { MAX_WEEKLY_COMMITMENT_DAYS } from './limits';
import { getMinuteOfDay, MINUTES_PER_DAY, splitDateTime } from './times';
import { convertWallSpanToInterval, getRangeInterval } from './timeZones';
import type { Commitment, DateRange, Interval, LocalDate, Schedule } from './types';

export interface CommitmentOccurrence extends Interval {
  /** Start date in the profile's zone. It precedes the queried range if the occurrence runs in. */
  date: LocalDate;
  commitment: Commitment;
}

export function isWeekly({ repeatWeekdays }: Pick<Commitment, 'repeatWeekdays'>): boolean {
  return repeatWeekdays.length > 0;
}

/** Returns the wall-clock length of one occurrence. */
export function getCommitmentDurationMin(commitment: Pick<Commitment, 'start' | 'end'>): number {
  const start = splitDateTime(commitment.start);
  const end = splitDateTime(commitment.end);
  const daySpan = countDaysBetween(start.date, end.date);
  return daySpan * MINUTES_PER_DAY + getMinuteOfDay(end.time) - getMinuteOfDay(start.time);
}

/** Returns the start dates of the occurrences that can overlap `range`. */
function listStartDates(commitment: Commitment, range: DateRange): LocalDate[] {
  const firstDate = splitDateTime(commitment.start).date;
  if (!isWeekly(commitment)) return [firstDate];
  const daySpan = countDaysBetween(firstDate, splitDateTime(commitment.end).date);
  return listDates({
    from: getLaterDate(firstDate, addDays(range.from, -daySpan)),
    to: getEarlierDate(commitment.untilDate ?? range.to, range.to),
  }).filter((date) => commitment.repeatWeekdays.includes(getWeekday(date)));
}

/** Returns the occurrences that overlap the dates of `range` in the profile's zone, by start. */
export function expandCommitments(
  { profile, commitments }: Pick<Schedule, 'profile' | 'commitments'>,
  range: DateRange,
): CommitmentOccurrence[] {
  const bounds = getRangeInterval(range, profile.timeZone);
  const dateAfterRange = addDays(range.to, 1);
  const earliestUntilDate = addDays(range.from, -MAX_WEEKLY_COMMITMENT_DAYS);
  // Comparing strings discards years of history without converting any of it.
  const candidates = commitments.filter(({ start, end, repeatWeekdays, untilDate }) =>
    repeatWeekdays.length > 0
      ? start < dateAfterRange && (untilDate === null || untilDate >= earliestUntilDate)
      : end > range.from && start < dateAfterRange,
  );

  return candidates
    .flatMap((commitment) => {
      const startMinute = getMinuteOfDay(splitDateTime(commitment.start).time);
      const endMinute = startMinute + getCommitmentDurationMin(commitment);
      return listStartDates(commitment, range).map((date) => ({
        date,
        commitment,
        ...convertWallSpanToInterval(date, startMinute, endMinute, profile.timeZone),
      }));
    })
    .filter((occurrence) => occurrence.startUtc < occurrence.endUtc)
    .filter((occurrence) => hasOverlap(occurrence, bounds))
    .sort(compareByStart);
}
