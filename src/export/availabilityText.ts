import { formatDateRange, formatShortDate, formatShortDateWithYear } from '../domain/dateFormat';
import type { FreeWindow } from '../domain/freeWindows';
import { formatList } from '../domain/textFormat';
import { formatDuration, formatInterval } from '../domain/timeFormat';
import { getLocalDate } from '../domain/timeZones';
import {
  describeNoWindows,
  formatUnknownNotice,
  formatZoneNotice,
  type Availability,
} from './availability';

export function formatAvailabilityTitle({ names }: Availability): string {
  return `Free together: ${formatList(names)}`;
}

/** "Sat 14 Mar, 14:00–23:00 (9 h)". */
function formatWindowLine(
  { timeZone, hour24 }: Availability,
  freeWindow: FreeWindow,
  formatDate = formatShortDate,
): string {
  const date = formatDate(getLocalDate(freeWindow.startUtc, timeZone));
  const times = formatInterval(freeWindow, timeZone, hour24);
  return `${date}, ${times} (${formatDuration(freeWindow.durationMin)})`;
}

/** Returns every window as a message, one a line. */
export function buildAvailabilityText(availability: Availability): string {
  const windowLines = availability.windows.map((freeWindow) =>
    formatWindowLine(availability, freeWindow),
  );
  return [
    formatAvailabilityTitle(availability),
    formatDateRange(availability.range),
    '',
    ...(windowLines.length > 0
      ? windowLines
      : [describeNoWindows(availability.lastKnownDate !== null)]),
    '',
    formatUnknownNotice(availability),
    formatZoneNotice(availability),
  ]
    .filter((line) => line !== null)
    .join('\n');
}

/** Returns one window as a message. */
export function buildWindowText(availability: Availability, freeWindow: FreeWindow): string {
  return [
    formatAvailabilityTitle(availability),
    formatWindowLine(availability, freeWindow, formatShortDateWithYear),
    formatZoneNotice(availability),
  ].join('\n');
}
