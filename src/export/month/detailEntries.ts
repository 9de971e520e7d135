import { groupByKey } from '../../domain/collections';
import type { CommitmentOccurrence } from '../../domain/commitments';
import { formatDateRange } from '../../domain/dateFormat';
import { isLeave } from '../../domain/exceptionSummary';
import { isException } from '../../domain/rotations';
import { formatInterval } from '../../domain/timeFormat';
import type { LocalDate, Profile, Rotation } from '../../domain/types';
import type { MonthContent } from '../monthContent';

/** One row of the list that follows the grid. */
export interface DetailEntry {
  profile: Profile;
  date: LocalDate;
  heading: string;
  times: string | null;
  note: string | null;
}

function describeRotation(rotation: Rotation): Pick<DetailEntry, 'heading' | 'times'> {
  if (!isException(rotation)) return { heading: 'Rotation', times: null };
  const { effectiveFrom: from, effectiveUntil: to } = rotation;
  const dates = formatDateRange({ from, to: to ?? from });
  return {
    heading: isLeave(rotation) ? 'Leave' : 'Exception',
    times: to === null ? `from ${dates}` : dates,
  };
}

/** Lists the note of each rotation that is active in the month, on its first active date. */
function listRotationEntries({ profile, rotationDays }: MonthContent): DetailEntry[] {
  const daysByRotation = groupByKey(rotationDays, ({ rotation }) => rotation);
  return [...daysByRotation].flatMap(([rotation, [firstDay]]) => {
    if (!rotation?.note || !firstDay) return [];
    return { profile, date: firstDay.date, ...describeRotation(rotation), note: rotation.note };
  });
}

/** Lists the occurrences that overflowed, and each commitment's note once. */
function listCommitmentEntries(
  { profile, occurrences }: MonthContent,
  overflowOccurrences: ReadonlySet<CommitmentOccurrence>,
  hour24: boolean,
): DetailEntry[] {
  const seenIds = new Set<string>();
  return occurrences.flatMap((occurrence) => {
    const { date, commitment } = occurrence;
    const note = seenIds.has(commitment.id) ? null : commitment.note;
    seenIds.add(commitment.id);
    if (!note && !overflowOccurrences.has(occurrence)) return [];
    const times = formatInterval(occurrence, profile.timeZone, hour24, 'date');
    return { profile, date, heading: commitment.title, times, note };
  });
}

function listNoteEntries({ profile, notes }: MonthContent): DetailEntry[] {
  return notes.map(({ date, text }) => ({
    profile,
    date,
    heading: 'Note',
    times: null,
    note: text,
  }));
}

/** Returns one entry per note of any kind and per occurrence in `overflowOccurrences`. */
export function listDetailEntries(
  content: MonthContent,
  hour24: boolean,
  overflowOccurrences: ReadonlySet<CommitmentOccurrence> = new Set(),
): DetailEntry[] {
  return [
    ...listRotationEntries(content),
    ...listCommitmentEntries(content, overflowOccurrences, hour24),
    ...listNoteEntries(content),
  ];
}
