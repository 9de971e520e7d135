import { summarizeWindows } from './summarizeWindows';

const parseTime = (time) => Date.parse(`2026-03-12T${time}Z`);
const morning = { startUtc: parseTime('07:00'), endUtc: parseTime('12:00'), durationMin: 300 };
const evening = { startUtc: parseTime('18:00'), endUtc: parseTime('20:00'), durationMin: 120 };

test('counts every window before the first one starts', () => {
  expect(summarizeWindows([morning, evening], parseTime('06:00'))).toEqual({
    longestWindow: morning,
    windowCount: 2,
    totalMin: 420,
    isRemainder: false,
  });
});

test('leaves out a window from the minute that it ends', () => {
  expect(summarizeWindows([morning, evening], parseTime('12:00'))).toEqual({
    longestWindow: evening,
    windowCount: 1,
    totalMin: 120,
    isRemainder: true,
  });
});

test('ranks an open window by the time that it has left', () => {
  expect(summarizeWindows([morning, evening], parseTime('11:00')).longestWindow).toBe(evening);
});

test('prefers the earlier of two equal windows', () => {
  expect(summarizeWindows([morning, evening], parseTime('10:00')).longestWindow).toBe(morning);
});

test('returns null when every window has ended', () => {
  expect(summarizeWindows([morning, evening], parseTime('20:00'))).toBeNull();
});
