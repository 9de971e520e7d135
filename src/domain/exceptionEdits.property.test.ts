import fc from 'fast-check';

import { generateTestId } from '../testing/builders';
import { getReferenceSegments } from '../testing/referenceEngine';
import {
  createDateArbitrary,
  createRotationArbitrary,
  createScheduleArbitrary,
  PROPERTY_SEED,
  shiftTypeArbitrary,
} from '../testing/scheduleArbitraries';
import { listDates } from './dates';
import { assignShift, revertDayToRotation, saveRotation, swapDays } from './exceptionEdits';
import { getEffectivePeriodKey, getLastKnownDate, isTemporaryException } from './rotations';
import { extractSegmentDefinition } from './segments';

const CENTER_DATE = '2026-03-12';
const DATES = listDates({ from: '2026-03-03', to: '2026-03-30' });
const OPTIONS = { seed: PROPERTY_SEED, numRuns: 300 };

const scheduleArbitrary = createScheduleArbitrary(CENTER_DATE, ['UTC']);
const dateArbitrary = createDateArbitrary(CENTER_DATE);
const rotationArbitrary = createRotationArbitrary(CENTER_DATE);
const temporaryArbitrary = rotationArbitrary.filter(isTemporaryException);

/** The model: the shift type of each date. */
function readDays(rotations, dates = DATES) {
  return Object.fromEntries(
    dates.map((date) => [
      date,
      getReferenceSegments(rotations, date).map(extractSegmentDefinition),
    ]),
  );
}

function readCoveredDays(exception) {
  const dates = listDates({ from: exception.effectiveFrom, to: exception.effectiveUntil });
  return readDays([exception], dates);
}

function omitTemporaryExceptions(rotations) {
  return rotations.filter((rotation) => !isTemporaryException(rotation));
}

test('saving a temporary exception changes exactly its dates', () => {
  fc.assert(
    fc.property(scheduleArbitrary, temporaryArbitrary, (schedule, exception) => {
      const expected = { ...readDays(schedule.rotations), ...readCoveredDays(exception) };

      expect(readDays(saveRotation(schedule, exception).rotations)).toEqual(expected);
    }),
    OPTIONS,
  );
});

test('moving a temporary exception equals deleting it and saving the new one', () => {
  fc.assert(
    fc.property(scheduleArbitrary, temporaryArbitrary, (schedule, exception) => {
      const moved = schedule.rotations.find(isTemporaryException);
      fc.pre(moved !== undefined);
      const others = schedule.rotations.filter((rotation) => rotation !== moved);

      const actual = saveRotation(schedule, { ...exception, id: moved.id });

      expect(readDays(actual.rotations)).toEqual({
        ...readDays(others),
        ...readCoveredDays(exception),
      });
    }),
    OPTIONS,
  );
});

test('saving a permanent exception leaves earlier dates unchanged', () => {
  const permanentArbitrary = rotationArbitrary.filter(
    (rotation) => !rotation.isBase && !isTemporaryException(rotation),
  );
  fc.assert(
    fc.property(scheduleArbitrary, permanentArbitrary, (schedule, exception) => {
      const earlierDates = DATES.filter((date) => date < exception.effectiveFrom);

      const actual = saveRotation(schedule, exception);

      expect(readDays(actual.rotations, earlierDates)).toEqual(
        readDays(schedule.rotations, earlierDates),
      );
    }),
    OPTIONS,
  );
});

test('assignShift changes exactly its date', () => {
  fc.assert(
    fc.property(scheduleArbitrary, dateArbitrary, shiftTypeArbitrary, (schedule, date, type) => {
      const actual = assignShift(schedule, date, type, generateTestId);

      expect(readDays(actual.rotations)).toEqual({ ...readDays(schedule.rotations), [date]: type });
    }),
    OPTIONS,
  );
});

test('assignShift makes its date known', () => {
  fc.assert(
    fc.property(scheduleArbitrary, dateArbitrary, shiftTypeArbitrary, (schedule, date, type) => {
      const { rotations } = assignShift(schedule, date, type, generateTestId);

      expect((getLastKnownDate(rotations) ?? date) >= date).toBe(true);
    }),
    OPTIONS,
  );
});

test('swapDays exchanges exactly its two dates', () => {
  fc.assert(
    fc.property(scheduleArbitrary, dateArbitrary, dateArbitrary, (schedule, first, second) => {
      const days = readDays(schedule.rotations);

      const actual = swapDays(schedule, first, second, generateTestId);

      expect(readDays(actual.rotations)).toEqual({
        ...days,
        [first]: days[second],
        [second]: days[first],
      });
    }),
    OPTIONS,
  );
});

test('revertDayToRotation gives exactly its date back to the rotation', () => {
  fc.assert(
    fc.property(scheduleArbitrary, dateArbitrary, (schedule, date) => {
      const actual = revertDayToRotation(schedule, date, generateTestId);

      expect(readDays(actual.rotations)).toEqual({
        ...readDays(schedule.rotations),
        ...readDays(omitTemporaryExceptions(schedule.rotations), [date]),
      });
    }),
    OPTIONS,
  );
});

describe('after any sequence of edits', () => {
  const editArbitrary = fc.oneof(
    rotationArbitrary.map((rotation) => (schedule) => saveRotation(schedule, rotation)),
    fc
      .tuple(dateArbitrary, shiftTypeArbitrary)
      .map((args) => (schedule) => assignShift(schedule, ...args, generateTestId)),
    fc
      .tuple(dateArbitrary, dateArbitrary)
      .map((dates) => (schedule) => swapDays(schedule, ...dates, generateTestId)),
    dateArbitrary.map((date) => (schedule) => revertDayToRotation(schedule, date, generateTestId)),
  );
  const rotationsArbitrary = fc
    .tuple(scheduleArbitrary, fc.array(editArbitrary))
    .map(([schedule, edits]) => edits.reduce((edited, edit) => edit(edited), schedule).rotations);

  test.each([
    ['rotations share a period', (rotations) => rotations.map(getEffectivePeriodKey)],
    [
      'records share an id',
      (rotations) => rotations.flatMap((item) => [item, ...item.segments]).map(({ id }) => id),
    ],
  ])('no two %s', (_, listKeys) => {
    fc.assert(
      fc.property(rotationsArbitrary, (rotations) => {
        const keys = listKeys(rotations);

        expect(new Set(keys).size).toBe(keys.length);
      }),
      OPTIONS,
    );
  });
});
