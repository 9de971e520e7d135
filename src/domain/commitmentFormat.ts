import { getCommitmentDurationMin, isWeekly } from './commitments';
import { formatUnambiguousDate, getShortWeekdayName } from './dateFormat';
import { countDaysBetween, listWeekdays } from './dates';
import { formatCount } from './textFormat';
import { formatDuration, formatSegmentTimes, formatTime } from './timeFormat';
import { MINUTES_PER_DAY, splitDateTime } from './times';
import type { Commitment, LocalDate, Settings } from './types';

/** "1 h 30 min" or "2 days 4 h", in wall-clock time. */
export function formatCommitmentLength(commitment: Pick<Commitment, 'start' | 'end'>): string {
  const durationMin = getCommitmentDurationMin(commitment);
  if (durationMin <= MINUTES_PER_DAY) return formatDuration(durationMin);
  const days = formatCount(Math.floor(durationMin / MINUTES_PER_DAY), 'day');
  const remainderMin = durationMin % MINUTES_PER_DAY;
  return remainderMin === 0 ? days : `${days} ${formatDuration(remainderMin)}`;
}

function formatWeekdays(weekdays: readonly number[], weekStart: Settings['weekStart']): string {
  if (weekdays.length === 7) return 'Every day';
  const names = listWeekdays(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map(getShortWeekdayName);
  return `Every ${names.join(', ')}`;
}

/** "Thu 12 Mar · 10:00–11:00" or "Every Mon, Wed · 18:00–19:00 · until Wed 1 Jul". */
export function formatCommitmentTimes(
  commitment: Commitment,
  today: LocalDate,
  { weekStart, hour24 }: Settings,
): string {
  const start = splitDateTime(commitment.start);
  const end = splitDateTime(commitment.end);
  const daySpan = countDaysBetween(start.date, end.date);
  const formatDate = (date: LocalDate) => formatUnambiguousDate(date, today);
  const startTime = formatTime(start.time, hour24);
  const times =
    daySpan <= 1
      ? formatSegmentTimes({ start: start.time, end: end.time, overnight: daySpan === 1 }, hour24)
      : `${startTime} for ${formatCommitmentLength(commitment)}`;

  if (!isWeekly(commitment)) {
    return daySpan <= 1
      ? `${formatDate(start.date)} · ${times}`
      : `${formatDate(start.date)} ${startTime} – ${formatDate(end.date)} ${formatTime(end.time, hour24)}`;
  }
  const parts = [formatWeekdays(commitment.repeatWeekdays, weekStart), times];
  if (start.date > today) parts.push(`from ${formatDate(start.date)}`);
  if (commitment.untilDate !== null) parts.push(`until ${formatDate(commitment.untilDate)}`);
  return parts.join(' · ');
}
