import { compareStrings } from '../../domain/collections';
import { isWeekly } from '../../domain/commitments';
import { addDays, countDaysBetween } from '../../domain/dates';
import { joinDateTime, splitDateTime } from '../../domain/times';
import type { Commitment, LocalDate } from '../../domain/types';

interface CommitmentGroups {
  weekly: Commitment[];
  /** One-off commitments from today on, earliest first. */
  upcoming: Commitment[];
  /** Latest first. */
  past: Commitment[];
}

function isPast(commitment: Commitment, today: LocalDate): boolean {
  if (!isWeekly(commitment)) return commitment.end <= joinDateTime(today, '00:00');
  if (commitment.untilDate === null) return false;
  const { start, end, untilDate } = commitment;
  const daySpan = countDaysBetween(splitDateTime(start).date, splitDateTime(end).date);
  return addDays(untilDate, daySpan) < today;
}

/** `today` is in the profile's zone. */
export function groupCommitments(
  commitments: readonly Commitment[],
  today: LocalDate,
): CommitmentGroups {
  const ordered = [...commitments].sort((first, second) =>
    compareStrings(first.start, second.start),
  );
  const current = ordered.filter((commitment) => !isPast(commitment, today));
  return {
    weekly: current.filter(isWeekly),
    upcoming: current.filter((commitment) => !isWeekly(commitment)),
    past: ordered.filter((commitment) => isPast(commitment, today)).reverse(),
  };
}
