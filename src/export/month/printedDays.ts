import type { CommitmentOccurrence } from '../../domain/commitments';
import { getLaterDate } from '../../domain/dates';
import { hasOverlap } from '../../domain/intervals';
import { formatCompactTime } from '../../domain/timeFormat';
import { getDayInterval, getLocalTime } from '../../domain/timeZones';
import type { Interval, LocalDate, LocalTime, SegmentDefinition } from '../../domain/types';
import type { MonthContent } from '../monthContent';
import { convertToSingleLine } from '../plainText';
import { listDetailEntries } from './detailEntries';

export interface PrintedCommitment {
  occurrence: CommitmentOccurrence;
  title: string;
  /** The part of the occurrence that falls on this day. */
  times: string;
}

/** One profile's cell in the monthly PDF. */
export interface PrintedDay {
  date: LocalDate;
  segments: SegmentDefinition[];
  commitments: PrintedCommitment[];
  /** The list after the grid has a day, commitment or exception note for this date. */
  hasNote: boolean;
  /** A temporary exception replaces the rotation on this date. */
  isChanged: boolean;
  /** The date is after the last one entered, so it is not known to be a day off. */
  isUnknown: boolean;
}

/** "07:00–19:00" or "7am–7pm". */
export function formatCompactTimeRange(start: LocalTime, end: LocalTime, hour24: boolean): string {
  return `${formatCompactTime(start, hour24)}–${formatCompactTime(end, hour24)}`;
}

function formatTimesWithinDay(
  { startUtc, endUtc }: Interval,
  day: Interval,
  timeZone: string,
  hour24: boolean,
): string {
  const start = getLocalTime(startUtc, timeZone);
  const end = getLocalTime(endUtc, timeZone);
  if (startUtc <= day.startUtc && endUtc >= day.endUtc) return 'All day';
  if (startUtc < day.startUtc) return `Until ${formatCompactTime(end, hour24)}`;
  if (endUtc > day.endUtc) return `From ${formatCompactTime(start, hour24)}`;
  return formatCompactTimeRange(start, end, hour24);
}

/** Returns one entry per date of the month. A commitment appears on every date that it overlaps. */
export function listPrintedDays(content: MonthContent, hour24: boolean): PrintedDay[] {
  const { profile, days, occurrences, hasRepeatingShifts } = content;
  // A commitment that runs in from the previous month has its entry on an earlier date.
  const noteDates = new Set(
    listDetailEntries(content, hour24).map(({ date }) => getLaterDate(date, content.range.from)),
  );
  return days.map(({ date, status, shifts, hasTemporaryException }) => {
    const day = getDayInterval(date, profile.timeZone);
    return {
      date,
      segments: shifts.map(({ segment }) => segment),
      commitments: occurrences
        .filter((occurrence) => hasOverlap(occurrence, day))
        .map((occurrence) => ({
          occurrence,
          title: convertToSingleLine(occurrence.commitment.title),
          times: formatTimesWithinDay(occurrence, day, profile.timeZone, hour24),
        })),
      hasNote: noteDates.has(date),
      isChanged: hasRepeatingShifts && hasTemporaryException,
      isUnknown: status === 'unknown',
    };
  });
}
