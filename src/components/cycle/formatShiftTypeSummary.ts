import { getSegmentDurationMin } from '../../domain/segments';
import { formatDuration, formatSegmentTimes } from '../../domain/timeFormat';
import type { ShiftType } from '../../domain/types';

/** "19:00–07:00 next day · 12 h", on one line per segment. */
export function formatShiftTypeSummary(shiftType: ShiftType, hour24: boolean): string {
  return shiftType
    .map(
      (segment) =>
        `${formatSegmentTimes(segment, hour24)} · ${formatDuration(getSegmentDurationMin(segment))}`,
    )
    .join('\n');
}
