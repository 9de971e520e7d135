import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthGridRange,
  getMonthRange,
  getWeekday,
  isLocalDate,
  listDates,
  listWeekdays,
} from './dates';

test.each([
  ['2028-02-29', true],
  ['2026-02-29', false],
  ['2100-02-29', false],
  ['2026-13-01', false],
  ['2026-04-00', false],
  ['2026-3-1', false],
  ['2026-03-01T00:00', false],
])('isLocalDate(%s) is %s', (text, expected) => {
  expect(isLocalDate(text)).toBe(expected);
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2026-03-28', 2, '2026-03-30'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('countDaysBetween is negative backwards', () => {
  expect(countDaysBetween('2026-04-01', '2026-03-01')).toBe(-31);
});

test('Sunday is weekday 0', () => {
  expect(getWeekday('2026-03-01')).toBe(0);
});

test('a week that starts on Monday ends on Sunday', () => {
  expect(listWeekdays(1)).toEqual([1, 2, 3, 4, 5, 6, 0]);
});

test('a reversed range has no dates', () => {
  expect(listDates({ from: '2026-03-02', to: '2026-03-01' })).toEqual([]);
});

test('September 2026 has 30 distinct dates', () => {
  expect(new Set(listDates(getMonthRange('2026-09'))).size).toBe(30);
});

test.each([
  ['2026-12', 1, '2027-01'],
  ['2026-01', -13, '2024-12'],
])('%s plus %i months is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

test.each([
  ['2026-03', 1, '2026-02-23', '2026-04-05'],
  ['2026-03', 0, '2026-03-01', '2026-04-04'],
  ['2026-02', 0, '2026-02-01', '2026-02-28'],
])('the grid of %s with weekStart %i runs from %s to %s', (month, weekStart, from, to) => {
  expect(getMonthGridRange(month, weekStart)).toEqual({ from, to });
});
