import type { CommitmentOccurrence } from '../../domain/commitments';
import { getLaterDate } from '../../domain/dates';
import { hasOverlap } from '../../domain/intervals';
import { capitalizeText } from '../../domain/textFormat';
import { formatCompactTime, formatIntervalWithinDay } from '../../domain/timeFormat';
import { getDayInterval } from '../../domain/timeZones';
import type { LocalDate, SegmentDefinition } from '../../domain/types';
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
          times: capitalizeText(
            formatIntervalWithinDay(occurrence, day, profile.timeZone, (time) =>
              formatCompactTime(time, hour24),
            ),
          ),
        })),
      hasNote: noteDates.has(date),
      isChanged: hasRepeatingShifts && hasTemporaryException,
      isUnknown: status === 'unknown',
    };
  });
}
