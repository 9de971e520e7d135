import { formatUnambiguousDate } from '../../domain/dateFormat';
import { findKnownLimit, type KnownLimit } from '../../domain/freeWindows';
import type { LocalDate } from '../../domain/types';
import { describeNoWindows } from '../../export/availability';
import type { Comparison } from './buildComparison';

export function describeKnownLimit(
  { profile, lastKnownDate }: KnownLimit,
  today: LocalDate,
): string {
  const date = formatUnambiguousDate(lastKnownDate, today);
  return `Shifts for ${profile.name} are entered up to ${date}, so Compare stops there. Add later days in Calendar to see further.`;
}

/** `comparison` has no window that is still to come. */
export function describeEmptyRange({ windows, days, knownLimit }: Comparison): string {
  if (windows.length > 0) return 'The shared time in this range has ended';
  if (days.length === 0) return 'These dates are not known yet';
  return describeNoWindows(knownLimit !== null);
}

/** Says why `findNextFreeWindow` found nothing. */
export function describeFailedSearch(
  { schedules, knownLimit }: Comparison,
  today: LocalDate,
): string {
  const searchLimit = findKnownLimit(schedules);
  if (searchLimit === null) {
    return 'There is none in the year ahead either. Try a shorter length, other hours or fewer people.';
  }
  const description = describeKnownLimit(searchLimit, today);
  return knownLimit ? description : `None was found later either. ${description}`;
}
