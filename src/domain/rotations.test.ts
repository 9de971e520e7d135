import {
  buildOneDayException,
  buildRotation,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../testing/builders';
import { getCycleDay, getLastKnownDate, getRotationDay } from './rotations';

const buildException = (effectiveFrom, effectiveUntil = null) =>
  buildRotation([DAY_OFF], { effectiveFrom, effectiveUntil });

test.each([
  ['2026-03-02', 0],
  ['2026-03-07', 1],
  ['2026-03-01', 3],
  ['2026-02-26', 0],
])('%s is day %i of a 4-day cycle anchored on 2 March', (date, expected) => {
  expect(getCycleDay({ anchorDate: '2026-03-02', cycleLength: 4 }, date)).toBe(expected);
});

test.each([
  ['a permanent exception over the base', buildException('2026-03-12'), buildRotation([DAY_SHIFT])],
  ['the later permanent exception', buildException('2026-03-10'), buildException('2026-03-01')],
  [
    'a temporary exception over a later permanent one',
    buildException('2026-03-01', '2026-03-12'),
    buildException('2026-03-10'),
  ],
  [
    'the temporary exception that starts later',
    buildException('2026-03-11', '2026-03-20'),
    buildException('2026-03-10', '2026-03-12'),
  ],
  [
    'the temporary exception that ends earlier',
    buildException('2026-03-10', '2026-03-12'),
    buildException('2026-03-10', '2026-03-20'),
  ],
])('12 March follows %s', (_, expected, other) => {
  expect(getRotationDay([other, expected], '2026-03-12').rotation).toBe(expected);
});

test('no rotation is active before the first exception of a profile without a base', () => {
  expect(getRotationDay([buildException('2026-03-13')], '2026-03-12').rotation).toBeNull();
});

describe('getLastKnownDate', () => {
  const oneShift = buildOneDayException('2026-03-12', NIGHT_SHIFT);

  test.each([
    ['no rotation', [], null],
    ['only days off', [buildException('2026-03-10', '2026-03-12')], null],
    ['a repeating shift', [oneShift, buildRotation([DAY_SHIFT])], null],
    ['only one-day shifts', [oneShift], '2026-03-12'],
    ['a base without shifts', [oneShift, buildRotation([DAY_OFF])], '2026-03-12'],
    [
      'days off after the last shift',
      [buildException('2026-03-13', '2026-03-15'), oneShift],
      '2026-03-15',
    ],
  ])('with %s', (_, rotations, expected) => {
    expect(getLastKnownDate(rotations)).toBe(expected);
  });
});
