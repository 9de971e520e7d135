import { getDurationMin } from './intervals';
import { splitWindowsByDay } from './windowDays';

function buildWindow(start: string, end: string) {
  const interval = { startUtc: Date.parse(start), endUtc: Date.parse(end) };
  return { ...interval, durationMin: getDurationMin(interval) };
}

const RANGE = { from: '2026-03-28', to: '2026-03-30' } as const;

test('lists the dates that have no window', () => {
  const days = splitWindowsByDay([], RANGE, 'UTC');

  expect(days.map(({ date }) => date)).toEqual(['2026-03-28', '2026-03-29', '2026-03-30']);
});

test('splits a window at midnight in the given zone', () => {
  const freeWindow = buildWindow('2026-03-29T02:00Z', '2026-03-29T06:00Z');
  const midnightUtc = Date.parse('2026-03-29T04:00Z');

  const days = splitWindowsByDay([freeWindow], RANGE, 'America/New_York');

  expect(days.map(({ parts }) => parts)).toEqual([
    [{ startUtc: freeWindow.startUtc, endUtc: midnightUtc, freeWindow }],
    [{ startUtc: midnightUtc, endUtc: freeWindow.endUtc, freeWindow }],
    [],
  ]);
});

test('gives the next date no part of a window that ends at midnight', () => {
  const freeWindow = buildWindow('2026-03-28T20:00Z', '2026-03-29T00:00Z');

  const days = splitWindowsByDay([freeWindow], RANGE, 'UTC');

  expect(days.map(({ parts }) => parts.length)).toEqual([1, 0, 0]);
});

test('gives a day with a clock change its real length', () => {
  const days = splitWindowsByDay([], RANGE, 'Europe/London');

  expect(days.map(({ interval }) => getDurationMin(interval) / 60)).toEqual([24, 23, 24]);
});
