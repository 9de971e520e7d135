import { formatCount, formatList, truncateMiddle } from './textFormat';

test.each([
  [0, '0 shifts'],
  [1, '1 shift'],
])('a count of %i reads as %s', (count, expected) => {
  expect(formatCount(count, 'shift')).toBe(expected);
});

test.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('%j reads as %s', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test('truncation keeps the end, which tells long names apart', () => {
  expect(truncateMiddle('Emergency department team B', 13)).toBe('Emerge…team B');
});

test('truncation splits no emoji', () => {
  expect(truncateMiddle('😴'.repeat(9), 4)).toBe('😴😴…😴');
});
