import type { CommitmentOccurrence } from '../../domain/commitments';
import { hasOverlap } from '../../domain/intervals';
import { formatCompactTime } from '../../domain/timeFormat';
import { getDayInterval, getLocalTime } from '../../domain/timeZones';
import type { Interval, LocalDate, LocalTime, SegmentDefinition } from '../../domain/types';
import type { MonthContent } from '../monthContent';
import { convertToSingleLine } from '../plainText';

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
  const { profile, days, occurrences, notes, hasRepeatingShifts } = content;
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
      hasNote: notes.some((note) => note.date === date),
      isChanged: hasRepeatingShifts && hasTemporaryException,
      isUnknown: status === 'unknown',
    };
  });
}
