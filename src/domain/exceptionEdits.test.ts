import {
  buildOneDayException,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
  generateTestId,
  NIGHT_SHIFT,
} from '../testing/builders';
import { assignShift, revertDayToRotation, saveRotation } from './exceptionEdits';
import { getLastKnownDate, getRotationDay, isTemporaryException } from './rotations';

const BASE = buildRotation([DAY_SHIFT]);

const buildLeave = (effectiveFrom, effectiveUntil) =>
  buildRotation([DAY_OFF], { effectiveFrom, effectiveUntil, note: 'Leave' });

function applyAssignments(rotations, ...assignments) {
  return assignments.reduce(
    (schedule, [date, shiftType]) => assignShift(schedule, date, shiftType, generateTestId),
    buildSchedule({ rotations }),
  );
}

function listPeriods({ rotations }) {
  return rotations
    .filter(isTemporaryException)
    .map(({ effectiveFrom, effectiveUntil }) => `${effectiveFrom}/${effectiveUntil}`);
}

test('leave removes the changed days inside it', () => {
  const schedule = applyAssignments([BASE], ['2026-03-12', NIGHT_SHIFT]);

  const actual = saveRotation(schedule, buildLeave('2026-03-10', '2026-03-14'));

  expect(listPeriods(actual)).toEqual(['2026-03-10/2026-03-14']);
});

test('leave trims an exception that starts inside it', () => {
  const schedule = buildSchedule({ rotations: [buildLeave('2026-03-12', '2026-03-20')] });

  const actual = saveRotation(schedule, buildLeave('2026-03-10', '2026-03-14'));

  expect(listPeriods(actual)).toEqual(['2026-03-15/2026-03-20', '2026-03-10/2026-03-14']);
});

test('editing only the note of leave keeps the changed days inside it', () => {
  const leave = buildLeave('2026-03-10', '2026-03-14');
  const schedule = applyAssignments([BASE, leave], ['2026-03-12', NIGHT_SHIFT]);

  const actual = saveRotation(schedule, { ...leave, note: 'Spain' });

  expect(listPeriods(actual)).toEqual(['2026-03-10/2026-03-14', '2026-03-12/2026-03-12']);
});

test('a permanent exception replaces the one with its start date', () => {
  const schedule = buildSchedule({ rotations: [buildLeave('2026-03-12', null)] });
  const exception = buildRotation([NIGHT_SHIFT], { effectiveFrom: '2026-03-12' });

  expect(saveRotation(schedule, exception).rotations).toEqual([exception]);
});

test('assigning the shift that a date already has returns the same schedule', () => {
  const schedule = buildSchedule({ rotations: [BASE] });

  expect(assignShift(schedule, '2026-03-12', DAY_SHIFT, generateTestId)).toBe(schedule);
});

test("assigning the rotation's own shift removes the one-day exception", () => {
  const actual = applyAssignments([BASE], ['2026-03-12', DAY_OFF], ['2026-03-12', DAY_SHIFT]);

  expect(listPeriods(actual)).toEqual([]);
});

test("assigning the rotation's own shift inside leave is stored", () => {
  const leave = buildLeave('2026-03-10', '2026-03-14');

  const actual = applyAssignments([BASE, leave], ['2026-03-12', DAY_SHIFT]);

  expect(listPeriods(actual)).toEqual(['2026-03-10/2026-03-14', '2026-03-12/2026-03-12']);
});

test('a one-day exception with a longer cycle keeps the segment id of its date', () => {
  const period = { effectiveFrom: '2026-03-12', effectiveUntil: '2026-03-12' };
  const exception = buildRotation([DAY_OFF, DAY_SHIFT], { ...period, anchorDate: '2026-03-11' });

  const { rotations } = applyAssignments([exception], ['2026-03-12', NIGHT_SHIFT]);

  expect(getRotationDay(rotations, '2026-03-12').segments[0].id).toBe(exception.segments[0].id);
});

test('reverting a day inside leave splits the leave and keeps its note', () => {
  const schedule = buildSchedule({ rotations: [buildLeave('2026-03-10', '2026-03-14')] });

  expect(revertDayToRotation(schedule, '2026-03-12', generateTestId).rotations).toMatchObject([
    { effectiveFrom: '2026-03-10', effectiveUntil: '2026-03-11', note: 'Leave' },
    { effectiveFrom: '2026-03-13', effectiveUntil: '2026-03-14', note: 'Leave' },
  ]);
});

describe('without a repeating shift', () => {
  const onlyShift = buildOneDayException('2026-03-12', DAY_SHIFT);

  test('a day off extends the known dates', () => {
    const { rotations } = applyAssignments([onlyShift], ['2026-03-15', DAY_OFF]);

    expect(getLastKnownDate(rotations)).toBe('2026-03-15');
  });

  test('a day off entered before the first shift counts once there is a shift', () => {
    const { rotations } = applyAssignments([], ['2026-03-15', DAY_OFF], ['2026-03-12', DAY_SHIFT]);

    expect(getLastKnownDate(rotations)).toBe('2026-03-15');
  });

  test('a day off over the only shift is stored', () => {
    const actual = applyAssignments([onlyShift], ['2026-03-12', DAY_OFF]);

    expect(actual.rotations).toMatchObject([{ effectiveUntil: '2026-03-12', segments: [] }]);
  });
});
