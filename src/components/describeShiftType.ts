import { getSegmentLabel } from '../domain/segments';
import { describeSegmentTimes } from '../domain/timeFormat';
import type { ShiftType } from '../domain/types';

/** "Night, 19:00 to 07:00 next day" or "Off", for screen readers. */
export function describeShiftType(shiftType: ShiftType, hour24: boolean): string {
  if (shiftType.length === 0) return 'Off';
  return shiftType
    .map((segment) => `${getSegmentLabel(segment)}, ${describeSegmentTimes(segment, hour24)}`)
    .join(', ');
}
