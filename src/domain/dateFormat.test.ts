import { formatDateRange, formatLongDate, formatMonth, formatRelativeDate } from './dateFormat';

test('formats a month with its year', () => {
  expect(formatMonth('2026-12')).toBe('December 2026');
});

test('formats a long date', () => {
  expect(formatLongDate('2026-01-15')).toBe('Thursday 15 January');
});

test.each([
  ['2026-03-12', 'today'],
  ['2026-03-13', 'tomorrow'],
  ['2026-03-18', 'Wed'],
  ['2026-03-19', 'Thu 19 Mar'],
  ['2026-03-11', 'Wed 11 Mar'],
  ['2027-01-04', 'Mon 4 Jan 2027'],
])('on 12 March 2026, %s reads as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2026-03-12')).toBe(expected);
});

test.each([
  ['2026-03-13', '2026-03-13', '13 Mar'],
  ['2026-03-13', '2026-03-19', '13–19 Mar'],
  ['2026-03-28', '2026-04-03', '28 Mar – 3 Apr'],
  ['2027-03-13', '2027-03-19', '13–19 Mar 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('in 2026, the range %s to %s reads as %s', (from, to, expected) => {
  expect(formatDateRange({ from, to }, 2026)).toBe(expected);
});
