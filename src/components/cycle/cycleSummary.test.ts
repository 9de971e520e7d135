import { buildSegment, DAY_OFF, DAY_SHIFT, NIGHT_SHIFT } from '../../testing/builders';
import { findOverlapNotice, getAverageWeeklyMin, listRunPositions } from './cycleSummary';

const EARLY_SHIFT = [buildSegment('06:00', '14:00')];

describe('getAverageWeeklyMin', () => {
  test('counts the part of the last shift that runs into the next cycle', () => {
    expect(getAverageWeeklyMin([DAY_OFF, NIGHT_SHIFT])).toBe(42 * 60);
  });

  test('counts overlapping time once', () => {
    const days = [[buildSegment('08:00', '10:00', { overnight: true })]];

    expect(getAverageWeeklyMin(days)).toBe(168 * 60);
  });
});

describe('findOverlapNotice', () => {
  test('is null when shifts only touch', () => {
    expect(findOverlapNotice([NIGHT_SHIFT, DAY_SHIFT])).toBeNull();
  });

  test('names the last and the first day for an overlap across the end of the cycle', () => {
    expect(findOverlapNotice([EARLY_SHIFT, DAY_OFF, NIGHT_SHIFT])).toMatch(
      /^Day 3 runs into the shift on day 1\./,
    );
  });

  test('names each of a few days', () => {
    expect(findOverlapNotice([NIGHT_SHIFT, EARLY_SHIFT, NIGHT_SHIFT, EARLY_SHIFT])).toMatch(
      /^Days 1 and 3 run into/,
    );
  });

  test('counts many days', () => {
    const days = Array.from({ length: 5 }, () => [NIGHT_SHIFT, EARLY_SHIFT]).flat();

    expect(findOverlapNotice(days)).toMatch(/^5 days run into/);
  });
});

test('listRunPositions numbers equal days in a row', () => {
  const days = [DAY_SHIFT, DAY_SHIFT, NIGHT_SHIFT, DAY_OFF, DAY_OFF];

  expect(listRunPositions(days)).toEqual(['1 of 2', '2 of 2', '', '1 of 2', '2 of 2']);
});
