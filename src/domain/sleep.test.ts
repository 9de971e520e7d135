import {
  buildOneDayException,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../testing/builders';
import { needsRecoverySleepAnswer } from './sleep';

function needsAnswer(rotations, profile = {}) {
  return needsRecoverySleepAnswer(
    buildSchedule({ rotations, profile: { recoverySleepMin: null, ...profile } }),
  );
}

describe('with sleep from 23:00 to 07:00, needsRecoverySleepAnswer', () => {
  test.each([
    ['19:00', '03:00', true],
    ['19:00', '02:59', false],
    ['03:00', '11:00', true],
    ['07:00', '19:00', false],
  ])('for a shift from %s to %s is %s', (start, end, expected) => {
    expect(needsAnswer([buildRotation([DAY_OFF, [buildSegment(start, end)]])])).toBe(expected);
  });

  test('counts travel as work', () => {
    const rotation = buildRotation([[buildSegment('19:00', '02:30')]]);

    expect(needsAnswer([rotation], { travelAfterMin: 30 })).toBe(true);
  });

  test('adds up shifts across the wrap of the cycle', () => {
    const days = [[buildSegment('05:00', '09:00')], DAY_OFF, [buildSegment('20:00', '01:00')]];

    expect(needsAnswer([buildRotation(days)])).toBe(true);
  });

  test('finds one night among one-day exceptions', () => {
    const rotations = [
      buildOneDayException('2026-03-11', DAY_SHIFT),
      buildOneDayException('2026-03-12', NIGHT_SHIFT),
    ];

    expect(needsAnswer(rotations)).toBe(true);
  });

  test('ignores a night of a temporary exception that ends before it', () => {
    const period = { effectiveFrom: '2026-03-11', effectiveUntil: '2026-03-12' };

    expect(needsAnswer([buildRotation([DAY_SHIFT, DAY_SHIFT, NIGHT_SHIFT], period)])).toBe(false);
  });

  test('is false once the answer is None', () => {
    expect(needsAnswer([buildRotation([NIGHT_SHIFT])], { recoverySleepMin: 0 })).toBe(false);
  });
});
