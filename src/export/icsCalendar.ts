import {
  escape,
  ICalAlarmType,
  ICalCalendar,
  ICalEventTransparency,
  type ICalEventData,
} from 'ical-generator';

import { addDays, convertDateToWallMs } from '../domain/dates';
import type { Interval, LocalDate } from '../domain/types';
import { convertToSingleLine, normalizeText } from './plainText';

export interface CalendarEvent {
  /** Stable across exports, so that importing a later file updates the event. */
  id: string;
  summary: string;
  description?: string | null;
  /** A date makes an all-day event that does not block time. */
  time: Interval | LocalDate;
  /** Minutes before the start at which the calendar app gives a reminder. */
  alarmLeadMin?: number | null;
}

const UID_DOMAIN = 'rotating-shift-scheduler';
const PRODUCT_ID = '//Rotating Shift Scheduler//Export//EN';
const SEQUENCE_EPOCH_UTC = Date.UTC(2020, 0, 1);
/** RFC 5545 limits an INTEGER to 32 signed bits, which the seconds reach in 2088. */
const MAX_SEQUENCE = 2 ** 31 - 1;

/** Grows with time, so that a later file supersedes an earlier one without stored state. */
function getSequence(exportedAtUtc: number): number {
  const seconds = Math.floor((exportedAtUtc - SEQUENCE_EPOCH_UTC) / 1000);
  return Math.min(MAX_SEQUENCE, Math.max(0, seconds));
}

/** ical-generator writes the UTC fields of a `Date` when no zone is set. */
function convertEventTime(time: CalendarEvent['time']): ICalEventData {
  if (typeof time !== 'string') {
    return { start: new Date(time.startUtc), end: new Date(time.endUtc) };
  }
  return {
    start: new Date(convertDateToWallMs(time)),
    end: new Date(convertDateToWallMs(addDays(time, 1))),
    allDay: true,
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}

/**
 * Returns an RFC 5545 calendar. ical-generator escapes and folds the text, but it keeps control
 * characters and omits the final CRLF.
 */
export function serializeCalendar(
  events: readonly CalendarEvent[],
  exportedAtUtc: number,
  calendarName?: string,
): string {
  // ical-generator escapes the text of events, but not the name of the calendar.
  const name = calendarName ? escape(convertToSingleLine(calendarName), false) : null;
  const calendar = new ICalCalendar({ prodId: PRODUCT_ID, name });
  for (const { id, summary, description, time, alarmLeadMin = null } of events) {
    const event = calendar.createEvent({
      ...convertEventTime(time),
      id: `${id}@${UID_DOMAIN}`,
      sequence: getSequence(exportedAtUtc),
      stamp: new Date(exportedAtUtc),
      summary: normalizeText(summary),
      description: description ? normalizeText(description) : null,
    });
    if (alarmLeadMin !== null) {
      event.createAlarm({ type: ICalAlarmType.display, triggerBefore: alarmLeadMin * 60 });
    }
  }
  return `${calendar.toString()}\r\n`;
}
