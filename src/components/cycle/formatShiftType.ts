import { getShiftTypeDurationMin } from '../../domain/shiftTypes';
import { formatDuration, formatSegmentTimes } from '../../domain/timeFormat';
import type { ShiftType } from '../../domain/types';

/** "06:00–10:00, 14:00–17:00". Empty for a day off. */
export function formatShiftTypeTimes(shiftType: ShiftType, hour24: boolean): string {
  return shiftType.map((segment) => formatSegmentTimes(segment, hour24)).join(', ');
}

/** "19:00–07:00 next day · 12 h". */
export function formatShiftTypeSummary(shiftType: ShiftType, hour24: boolean): string {
  const duration = formatDuration(getShiftTypeDurationMin(shiftType));
  return `${formatShiftTypeTimes(shiftType, hour24)} · ${duration}`;
}
