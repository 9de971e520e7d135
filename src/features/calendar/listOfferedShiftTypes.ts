import { createSegment } from '../../components/cycle/shiftForm';
import { getMonthRange } from '../../domain/dates';
import { hasRepeatingShifts, listRotationDays } from '../../domain/rotations';
import {
  getShiftTypeLabel,
  isSameShiftType,
  listDistinctShiftTypes,
  listShiftTypes,
} from '../../domain/shiftTypes';
import type { Rotation, ShiftType, YearMonth } from '../../domain/types';

const TYPICAL_SHIFT_TYPES: readonly ShiftType[] = [
  [createSegment('07:00', '19:00', 'Day')],
  [createSegment('19:00', '07:00', 'Night')],
  [createSegment('06:00', '14:00', 'Early')],
  [createSegment('14:00', '22:00', 'Late')],
];

/**
 * Returns the profile's shift types, those of `month` first. A profile without a rotation also gets
 * the typical ones whose labels it does not use yet.
 */
export function listOfferedShiftTypes(
  rotations: readonly Rotation[],
  month: YearMonth,
): ShiftType[] {
  const monthDays = listRotationDays(rotations, getMonthRange(month));
  const monthTypes = listDistinctShiftTypes(monthDays.map(({ segments }) => segments));
  const otherTypes = listShiftTypes(rotations).filter(
    (shiftType) => !monthTypes.some((monthType) => isSameShiftType(monthType, shiftType)),
  );
  const ownTypes = [...monthTypes, ...otherTypes];
  if (hasRepeatingShifts(rotations)) return ownTypes;

  const ownLabels = new Set(ownTypes.map(getShiftTypeLabel));
  return [
    ...ownTypes,
    ...TYPICAL_SHIFT_TYPES.filter((shiftType) => !ownLabels.has(getShiftTypeLabel(shiftType))),
  ];
}
