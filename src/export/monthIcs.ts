import { getSegmentLabel } from '../domain/segments';
import { formatList, truncateMiddle } from '../domain/textFormat';
import type { Schedule } from '../domain/types';
import { serializeCalendar, type CalendarEvent } from './icsCalendar';
import { collectMonthContents, type MonthContent, type MonthSelection } from './monthContent';
import { convertToSingleLine } from './plainText';

export interface MonthIcsOptions extends MonthSelection {
  exportedAtUtc: number;
  /** Minutes before setting off for each shift. Null or absent writes no alarm. */
  reminderLeadMin?: number | null;
}

const MAX_NOTE_SUMMARY_LENGTH = 80;

// Each event id starts with its kind, because ids are unique only among records of one kind.

function listShiftEvents(
  { profile, rotationDays, shifts }: MonthContent,
  reminderLeadMin: number | null,
): CalendarEvent[] {
  const exceptionNotesByDate = new Map(
    rotationDays.map(({ date, rotation }) => [date, rotation?.note]),
  );
  return shifts.map(({ date, segment, startUtc, endUtc }) => ({
    id: `shift-${segment.id}-${date}`,
    summary: getSegmentLabel(segment),
    description: exceptionNotesByDate.get(date),
    time: { startUtc, endUtc },
    alarmLeadMin: reminderLeadMin === null ? null : reminderLeadMin + profile.travelBeforeMin,
  }));
}

function listCommitmentEvents({ occurrences }: MonthContent): CalendarEvent[] {
  return occurrences.map(({ date, commitment, startUtc, endUtc }) => ({
    id: `commitment-${commitment.id}-${date}`,
    summary: commitment.title,
    description: commitment.note,
    time: { startUtc, endUtc },
  }));
}

function listNoteEvents({ notes }: MonthContent): CalendarEvent[] {
  return notes.map(({ id, date, text }) => ({
    id: `note-${id}-${date}`,
    summary: truncateMiddle(convertToSingleLine(text), MAX_NOTE_SUMMARY_LENGTH) || 'Note',
    description: text,
    time: date,
  }));
}

/**
 * Returns one event per shift, commitment occurrence and day note of the month. RFC 5545 requires
 * at least one, so check `countMonthItems` before sharing the result.
 */
export function buildMonthIcs(schedules: readonly Schedule[], options: MonthIcsOptions): string {
  const { exportedAtUtc, reminderLeadMin = null } = options;
  const events = collectMonthContents(schedules, options).flatMap((content) => {
    const summaryPrefix = schedules.length > 1 ? `${content.profile.name}: ` : '';
    return [
      ...listShiftEvents(content, reminderLeadMin),
      ...listCommitmentEvents(content),
      ...listNoteEvents(content),
    ].map((event) => ({ ...event, summary: summaryPrefix + event.summary }));
  });
  const names = formatList(schedules.map(({ profile }) => profile.name));
  return serializeCalendar(events, exportedAtUtc, `Shifts for ${names}`);
}
