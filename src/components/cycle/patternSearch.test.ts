import { DAY_OFF, DAY_SHIFT, NIGHT_SHIFT } from '../../testing/builders';
import { PATTERNS } from './patterns';
import { findMatchingPattern, searchPatterns } from './patternSearch';

describe('searchPatterns', () => {
  test.each([
    ['dupont', 'DuPont'],
    ['Du Pont', 'DuPont'],
    ['24/48', '24 on, 48 off'],
    ['24 48', '24 on, 48 off'],
    ['4on4off', '4 on, 4 off'],
    ['4x4', '4 on, 4 off'],
    ['california', 'Kelly'],
    ['fly in', 'FIFO 14/7'],
    ['ploegen', '6 on, 4 off'],
    ['früh', '6 on, 4 off (early start)'],
    ['driver bus', 'Split shift'],
    ['pan', 'Panama (2-2-3)'],
  ])('ranks first for "%s": %s', (query, expectedName) => {
    expect(searchPatterns(query)[0]?.name).toBe(expectedName);
  });

  test('ranks each pattern first for its own name', () => {
    expect(PATTERNS.map(({ name }) => searchPatterns(name)[0])).toEqual(PATTERNS);
  });

  test('returns every pattern for a blank query', () => {
    expect(searchPatterns(' ')).toEqual(PATTERNS);
  });

  test('returns nothing for an unknown name', () => {
    expect(searchPatterns('night owl')).toEqual([]);
  });
});

describe('findMatchingPattern', () => {
  test('recognizes each pattern from its days', () => {
    expect(PATTERNS.map(({ days }) => findMatchingPattern(days))).toEqual(PATTERNS);
  });

  test('recognizes a pattern with adjusted times', () => {
    const days = [DAY_SHIFT, DAY_SHIFT, NIGHT_SHIFT, NIGHT_SHIFT, ...Array(4).fill(DAY_OFF)];

    expect(findMatchingPattern(days)?.name).toBe('2 days, 2 nights, 4 off');
  });

  test('is undefined for another cycle', () => {
    expect(findMatchingPattern([DAY_SHIFT, DAY_OFF])).toBeUndefined();
  });
});
