import { clipIntervals, hasOverlap, mergeIntervals, subtractIntervals } from './intervals';

const createInterval = ([startUtc, endUtc]) => ({ startUtc, endUtc });
const createIntervals = (...pairs) => pairs.map(createInterval);

test('intervals that touch do not overlap', () => {
  expect(hasOverlap(createInterval([0, 1]), createInterval([1, 2]))).toBe(false);
});

test('mergeIntervals joins unordered intervals that overlap or touch', () => {
  const actual = mergeIntervals(createIntervals([8, 9], [4, 6], [0, 4], [1, 2]));

  expect(actual).toEqual(createIntervals([0, 6], [8, 9]));
});

test('mergeIntervals leaves its input unchanged', () => {
  const intervals = createIntervals([2, 5], [0, 3]);

  mergeIntervals(intervals);

  expect(intervals).toEqual(createIntervals([2, 5], [0, 3]));
});

test('subtractIntervals returns the gaps inside the bounds', () => {
  const actual = subtractIntervals(
    createInterval([2, 9]),
    createIntervals([0, 3], [5, 6], [10, 11]),
  );

  expect(actual).toEqual(createIntervals([3, 5], [6, 9]));
});

test('an empty interval does not split a gap', () => {
  expect(subtractIntervals(createInterval([0, 9]), createIntervals([4, 4]))).toHaveLength(1);
});

test('clipIntervals keeps the other fields', () => {
  const actual = clipIntervals([{ startUtc: 0, endUtc: 9, kind: 'work' }], createInterval([2, 4]));

  expect(actual).toEqual([{ startUtc: 2, endUtc: 4, kind: 'work' }]);
});
