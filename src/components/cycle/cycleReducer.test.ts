import { buildSegment, DAY_OFF, DAY_SHIFT, NIGHT_SHIFT } from '../../testing/builders';
import { createCycleState, reduceCycle } from './cycleReducer';

const LATE_SHIFT = [buildSegment('14:00', '22:00', { label: 'Late' })];
const STATE = createCycleState({
  anchorDate: '2026-03-02',
  days: [DAY_SHIFT, NIGHT_SHIFT, DAY_SHIFT, DAY_OFF],
});

test('offers the shift types of the cycle and selects the earliest', () => {
  expect(STATE).toMatchObject({
    shiftTypes: [DAY_SHIFT, NIGHT_SHIFT],
    selectedShiftType: DAY_SHIFT,
  });
});

test('offers a day and a night shift for a cycle without shifts', () => {
  const { shiftTypes } = createCycleState({ anchorDate: '2026-03-02', days: [DAY_OFF] });

  expect(shiftTypes.flat().map(({ label }) => label)).toEqual(['Day', 'Night']);
});

test('lengthens the cycle with days off', () => {
  const { days } = reduceCycle(STATE, { type: 'setCycleLength', cycleLength: 6 });

  expect(days).toEqual([...STATE.days, DAY_OFF, DAY_OFF]);
});

test('replaces a shift type on every day that uses it', () => {
  const action = { type: 'replaceShiftType', previous: DAY_SHIFT, shiftType: LATE_SHIFT } as const;

  expect(reduceCycle(STATE, action).days).toEqual([LATE_SHIFT, NIGHT_SHIFT, LATE_SHIFT, DAY_OFF]);
});

test('merges two shift types that an edit makes equal', () => {
  const action = { type: 'replaceShiftType', previous: DAY_SHIFT, shiftType: NIGHT_SHIFT } as const;

  expect(reduceCycle(STATE, action).shiftTypes).toEqual([NIGHT_SHIFT]);
});

test('keeps offering a shift type after its last day is reassigned', () => {
  const action = { type: 'assignShift', cycleDays: [1], shiftType: DAY_OFF } as const;

  expect(reduceCycle(STATE, action).shiftTypes).toEqual([DAY_SHIFT, NIGHT_SHIFT]);
});

test('offers the shift type of a day that was edited on its own', () => {
  const action = { type: 'assignShift', cycleDays: [3], shiftType: LATE_SHIFT } as const;

  expect(reduceCycle(STATE, action).shiftTypes).toEqual([DAY_SHIFT, LATE_SHIFT, NIGHT_SHIFT]);
});

test("offers the profile's shift types for a cycle without shifts", () => {
  const state = createCycleState({ anchorDate: '2026-03-02', days: [DAY_OFF] }, [LATE_SHIFT]);

  expect(state.shiftTypes).toEqual([LATE_SHIFT]);
});

test('keeps offering the shift types after a blank cycle replaces the days', () => {
  const cycle = { anchorDate: '2026-03-02', days: [DAY_OFF] } as const;

  expect(reduceCycle(STATE, { type: 'replaceCycle', cycle }).shiftTypes).toEqual([
    DAY_SHIFT,
    NIGHT_SHIFT,
  ]);
});
