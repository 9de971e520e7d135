import type { FreeWindow } from '../domain/freeWindows';
import type { Availability } from './availability';
import { formatAvailabilityTitle } from './availabilityText';
import { serializeCalendar } from './icsCalendar';

/** A 32-bit polynomial hash in base 36. It keeps a UID short; it is not a security measure. */
function hashText(text: string): string {
  let hash = 0;
  for (const character of text) hash = (hash * 31 + (character.codePointAt(0) ?? 0)) % 2 ** 32;
  return hash.toString(36);
}

/** Returns a calendar with one event. The same window for the same names keeps its UID. */
export function buildWindowIcs(
  availability: Availability,
  { startUtc, endUtc }: FreeWindow,
  exportedAtUtc: number,
): string {
  const summary = formatAvailabilityTitle(availability);
  const id = `window-${startUtc}-${endUtc}-${hashText(summary)}`;
  return serializeCalendar([{ id, summary, time: { startUtc, endUtc } }], exportedAtUtc);
}
