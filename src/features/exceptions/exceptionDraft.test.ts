import { extractCycle } from '../../domain/cycles';
import {
  buildOneDayException,
  buildRotation,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { copyActiveCycle } from './exceptionDraft';

const BASE = buildRotation([DAY_SHIFT, DAY_SHIFT, DAY_OFF, DAY_OFF]);
const PERIOD = { effectiveFrom: '2026-03-10', effectiveUntil: '2026-03-20' };

describe('copyActiveCycle', () => {
  test.each([
    ['leave', buildRotation([DAY_OFF], PERIOD)],
    ['a one-day change', buildOneDayException('2026-03-12', NIGHT_SHIFT)],
  ])('copies the rotation under %s', (_description, exception) => {
    expect(copyActiveCycle([BASE, exception], '2026-03-12')).toEqual(extractCycle(BASE));
  });

  test('copies a temporary rotation', () => {
    const exception = buildRotation([NIGHT_SHIFT, DAY_OFF], PERIOD);

    expect(copyActiveCycle([BASE, exception], '2026-03-12')).toEqual(extractCycle(exception));
  });

  test('returns a blank week for a profile with one-day exceptions only', () => {
    const rotations = [buildOneDayException('2026-03-12', NIGHT_SHIFT)];

    expect(copyActiveCycle(rotations, '2026-03-12').days).toEqual(Array(7).fill(DAY_OFF));
  });
});
