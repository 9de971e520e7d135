import {
  changeRangeStart,
  findRangeError,
  findRangePreset,
  getAdjacentRange,
  moveRangeToDates,
} from './compareRange';

describe('findRangePreset', () => {
  test.each([
    ['Thursday', '2026-03-12'],
    ['Saturday', '2026-03-14'],
    ['Sunday', '2026-03-15'],
  ])('calls 14–15 March "This weekend" on %s', (_, today) => {
    const preset = findRangePreset({ from: '2026-03-14', to: '2026-03-15' }, today);

    expect(preset?.label).toBe('This weekend');
  });

  test('finds no preset for the weekend that has passed', () => {
    expect(findRangePreset({ from: '2026-03-14', to: '2026-03-15' }, '2026-03-16')).toBeUndefined();
  });
});

describe('findRangeError', () => {
  test.each([
    ['2026-03-01', '2026-03-01', null],
    ['2026-03-01', '2026-03-31', null],
    ['2026-03-01', '2026-04-01', 'Compare up to 31 days at a time. This range has 32.'],
    ['2026-03-02', '2026-03-01', 'The end date cannot be before the start date'],
    ['2100-12-31', '2101-01-01', 'Pick a real date from 1980 to 2100'],
  ])('from %s to %s returns %p', (from, to, expected) => {
    expect(findRangeError({ from, to })).toBe(expected);
  });
});

describe('getAdjacentRange', () => {
  test('steps back by the length of the range', () => {
    const actual = getAdjacentRange({ from: '2026-03-12', to: '2026-03-14' }, -1);

    expect(actual).toEqual({ from: '2026-03-09', to: '2026-03-11' });
  });

  test('steps from a weekend to the next weekend', () => {
    const actual = getAdjacentRange({ from: '2026-03-14', to: '2026-03-15' }, 1);

    expect(actual).toEqual({ from: '2026-03-21', to: '2026-03-22' });
  });

  test('returns null past the last supported date', () => {
    expect(getAdjacentRange({ from: '2100-12-25', to: '2100-12-31' }, 1)).toBeNull();
  });
});

describe('changeRangeStart', () => {
  const range = { from: '2026-03-12', to: '2026-03-18' };

  test('keeps the end for a start within the range', () => {
    expect(changeRangeStart(range, '2026-03-15')).toEqual({ from: '2026-03-15', to: '2026-03-18' });
  });

  test('keeps the length for a start after the end', () => {
    expect(changeRangeStart(range, '2026-06-01')).toEqual({ from: '2026-06-01', to: '2026-06-07' });
  });
});

test('moveRangeToDates extends a one-day range to hold a window that crosses midnight', () => {
  const windowDates = { from: '2026-04-01', to: '2026-04-02' };

  const actual = moveRangeToDates({ from: '2026-03-12', to: '2026-03-12' }, windowDates);

  expect(actual).toEqual(windowDates);
});
