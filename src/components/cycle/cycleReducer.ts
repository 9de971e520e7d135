import { match } from 'ts-pattern';

import { isSameShiftType, listDistinctShiftTypes } from '../../domain/shiftTypes';
import type { Cycle, LocalDate, ShiftType } from '../../domain/types';
import { createSegment } from './shiftForm';

export interface CycleState extends Cycle {
  /** The worked shift types on offer. One stays on offer after its last day is reassigned. */
  shiftTypes: readonly ShiftType[];
  /** What a tap on a day assigns. Null makes a tap open that day's form. */
  selectedShiftType: ShiftType | null;
}

export type CycleAction =
  | { type: 'replaceCycle'; cycle: Cycle }
  | { type: 'setAnchorDate'; anchorDate: LocalDate }
  | { type: 'setCycleLength'; cycleLength: number }
  | { type: 'selectShiftType'; shiftType: ShiftType | null }
  | { type: 'addShiftType'; shiftType: ShiftType }
  | { type: 'replaceShiftType'; previous: ShiftType; shiftType: ShiftType }
  | { type: 'assignShift'; cycleDays: readonly number[]; shiftType: ShiftType };

/** Offered to a profile that has no shift yet. */
const DEFAULT_SHIFT_TYPES: readonly ShiftType[] = [
  [createSegment('09:00', '17:00', 'Day')],
  [createSegment('22:00', '06:00', 'Night')],
];

/** A cycle without shifts offers `fallbackShiftTypes`, so that their times need no retyping. */
export function createCycleState(
  { anchorDate, days }: Cycle,
  fallbackShiftTypes: readonly ShiftType[] = [],
): CycleState {
  const shiftTypes =
    [listDistinctShiftTypes(days), fallbackShiftTypes].find(({ length }) => length > 0) ??
    DEFAULT_SHIFT_TYPES;
  return { anchorDate, days, shiftTypes, selectedShiftType: shiftTypes[0] ?? null };
}

export function reduceCycle(state: CycleState, action: CycleAction): CycleState {
  return match(action)
    .with({ type: 'replaceCycle' }, ({ cycle }) => createCycleState(cycle, state.shiftTypes))
    .with({ type: 'setAnchorDate' }, ({ anchorDate }) => ({ ...state, anchorDate }))
    .with({ type: 'setCycleLength' }, ({ cycleLength }) => ({
      ...state,
      days: Array.from({ length: cycleLength }, (_, cycleDay) => state.days[cycleDay] ?? []),
    }))
    .with({ type: 'selectShiftType' }, ({ shiftType }) => ({
      ...state,
      selectedShiftType: shiftType,
    }))
    .with({ type: 'addShiftType' }, ({ shiftType }) => ({
      ...state,
      shiftTypes: listDistinctShiftTypes([...state.shiftTypes, shiftType]),
      selectedShiftType: shiftType,
    }))
    .with({ type: 'replaceShiftType' }, ({ previous, shiftType }) => {
      const replaceMatch = (day: ShiftType) => (isSameShiftType(day, previous) ? shiftType : day);
      return {
        ...state,
        days: state.days.map(replaceMatch),
        shiftTypes: listDistinctShiftTypes(state.shiftTypes.map(replaceMatch)),
        selectedShiftType: shiftType,
      };
    })
    .with({ type: 'assignShift' }, ({ cycleDays, shiftType }) => ({
      ...state,
      days: state.days.map((day, cycleDay) => (cycleDays.includes(cycleDay) ? shiftType : day)),
      shiftTypes: listDistinctShiftTypes([...state.shiftTypes, shiftType]),
    }))
    .exhaustive();
}
