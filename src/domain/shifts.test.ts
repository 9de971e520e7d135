import {
  buildOneDayException,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../testing/builders';
import { expandShifts, findCurrentOrNextShift } from './shifts';

test('an overnight shift belongs to its start date only', () => {
  const rotations = [buildOneDayException('2026-04-14', [buildSegment('20:00', '06:00')])];

  const actual = expandShifts(buildSchedule({ rotations }), {
    from: '2026-04-14',
    to: '2026-04-15',
  });

  expect(actual).toMatchObject([{ date: '2026-04-14', endUtc: Date.parse('2026-04-15T05:00Z') }]);
});

describe('findCurrentOrNextShift', () => {
  function findShiftDate(rotations, now) {
    return findCurrentOrNextShift(buildSchedule({ rotations }), Date.parse(now))?.date ?? null;
  }

  test.each([
    ['the running shift from yesterday', '2026-03-03T06:59Z', '2026-03-02'],
    ['the next shift from the minute that one ends', '2026-03-03T07:00Z', '2026-03-04'],
  ])('returns %s', (_, now, expected) => {
    expect(findShiftDate([buildRotation([NIGHT_SHIFT, DAY_OFF])], now)).toBe(expected);
  });

  test('looks past a year of leave', () => {
    const leave = buildRotation([DAY_OFF], {
      effectiveFrom: '2026-03-01',
      effectiveUntil: '2027-03-01',
    });

    expect(findShiftDate([buildRotation([DAY_SHIFT]), leave], '2026-03-12T09:00Z')).toBe(
      '2027-03-02',
    );
  });

  test('looks through the longest cycle', () => {
    const rotation = buildRotation([DAY_SHIFT, ...Array(83).fill(DAY_OFF)]);

    expect(findShiftDate([rotation], '2026-03-02T20:00Z')).toBe('2026-05-25');
  });

  test('returns null after the last shift', () => {
    const rotations = [buildOneDayException('2026-03-01', DAY_SHIFT)];

    expect(findShiftDate(rotations, '2026-03-12T09:00Z')).toBeNull();
  });
});
