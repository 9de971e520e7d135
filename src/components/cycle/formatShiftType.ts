import { getShiftTypeDurationMin } from '../../domain/shiftTypes';
import { formatDuration, formatShiftTypeTimes } from '../../domain/timeFormat';
import type { ShiftType } from '../../domain/types';

/** "19:00–07:00 next day · 12 h". */
export function formatShiftTypeSummary(shiftType: ShiftType, hour24: boolean): string {
  const duration = formatDuration(getShiftTypeDurationMin(shiftType));
  return `${formatShiftTypeTimes(shiftType, hour24)} · ${duration}`;
}
