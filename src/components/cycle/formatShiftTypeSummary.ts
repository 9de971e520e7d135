import { getSegmentDurationMin } from '../../domain/segments';
import { formatDuration, formatSegmentTimes } from '../../domain/timeFormat';
import type { ShiftType } from '../../domain/types';

/** "19:00–07:00 next day · 12 h". A split shift has one line per segment and one for the total. */
export function formatShiftTypeSummary(shiftType: ShiftType, hour24: boolean): string {
  const times = shiftType.map((segment) => formatSegmentTimes(segment, hour24)).join('\n');
  const duration = formatDuration(
    shiftType.reduce((totalMin, segment) => totalMin + getSegmentDurationMin(segment), 0),
  );
  return shiftType.length > 1 ? `${times}\n${duration} in all` : `${times} · ${duration}`;
}
