import fc from 'fast-check';

import { compareStrings } from '../../domain/collections';
import { addDays } from '../../domain/dates';
import { assignShift, revertDayToRotation } from '../../domain/exceptionEdits';
import { getRotationDay } from '../../domain/rotations';
import { getShiftTypeLabel } from '../../domain/shiftTypes';
import {
  buildPlannerData,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
  generateTestId,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { openTestPlanner } from '../../testing/openTestPlanner';
import { PROPERTY_SEED } from '../../testing/scheduleArbitraries';
import { createEditHistory } from './createEditHistory';

const SCHEDULE = buildSchedule({
  rotations: [
    buildRotation([DAY_SHIFT]),
    buildRotation([DAY_OFF], {
      effectiveFrom: '2026-03-10',
      effectiveUntil: '2026-03-14',
      note: 'Holiday',
    }),
    buildRotation([NIGHT_SHIFT], {
      effectiveFrom: '2026-03-12',
      effectiveUntil: '2026-03-12',
      note: 'Cover',
    }),
  ],
});

async function openHistory() {
  const planner = await openTestPlanner(buildPlannerData([SCHEDULE]));
  const history = createEditHistory((edit) =>
    planner.commands.updateSchedule(SCHEDULE.profile.id, edit),
  );
  const readRotations = async () => (await planner.readStoredData()).schedules[0].rotations;
  const readLabel = async (date) =>
    getShiftTypeLabel(getRotationDay(await readRotations(), date).segments);
  return { ...history, planner, readRotations, readLabel };
}

function createEdit(date, shiftType) {
  return (schedule) =>
    shiftType === null
      ? revertDayToRotation(schedule, date, generateTestId)
      : assignShift(schedule, date, shiftType, generateTestId);
}

function sortById(rotations) {
  return [...rotations].sort((first, second) => compareStrings(first.id, second.id));
}

test('undoing every edit restores the rotations with their ids and notes', async () => {
  const editArbitrary = fc.tuple(
    fc.integer({ min: 0, max: 6 }).map((dayOffset) => addDays('2026-03-09', dayOffset)),
    fc.constantFrom(DAY_SHIFT, NIGHT_SHIFT, DAY_OFF, null),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { minLength: 1, maxLength: 8 }), async (edits) => {
      const history = await openHistory();
      for (const [date, shiftType] of edits) await history.applyEdit(createEdit(date, shiftType));

      await Promise.all(edits.map(() => history.undoEdit()));

      expect(sortById(await history.readRotations())).toEqual(sortById(SCHEDULE.rotations));
    }),
    { seed: PROPERTY_SEED, numRuns: 25 },
  );
});

test('applies overlapping edits in call order', async () => {
  const history = await openHistory();

  await Promise.all([
    history.applyEdit(createEdit('2026-03-03', DAY_OFF)),
    history.applyEdit(createEdit('2026-03-03', NIGHT_SHIFT)),
  ]);

  expect(await history.readLabel('2026-03-03')).toBe('Night');
});

test('an undo reverts the edit that is still being written', async () => {
  const history = await openHistory();
  await history.applyEdit(createEdit('2026-03-03', NIGHT_SHIFT));

  await Promise.all([history.applyEdit(createEdit('2026-03-03', DAY_OFF)), history.undoEdit()]);

  expect(await history.readLabel('2026-03-03')).toBe('Night');
});

test('an undo keeps a later change from outside the history', async () => {
  const history = await openHistory();
  await history.applyEdit(createEdit('2026-03-03', NIGHT_SHIFT));
  await history.planner.commands.assignShift(SCHEDULE.profile.id, ['2026-03-04'], DAY_OFF);

  await history.undoEdit();

  expect(await history.readLabel('2026-03-03')).toBe('Day');
  expect(await history.readLabel('2026-03-04')).toBe('Off');
});

test('does not record an edit that changes nothing', async () => {
  const history = await openHistory();

  expect(await history.applyEdit(createEdit('2026-03-03', DAY_SHIFT))).toBe(0);
});
