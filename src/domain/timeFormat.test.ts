import { buildSegment } from '../testing/builders';
import {
  describeSegmentTimes,
  formatCompactTime,
  formatDecimalHours,
  formatDuration,
  formatInterval,
  formatOffsetDifference,
  formatTime,
} from './timeFormat';

test.each([
  ['00:00', true, '00:00'],
  ['00:00', false, '12:00 am'],
  ['12:00', false, '12:00 pm'],
  ['19:05', false, '7:05 pm'],
])('%s with hour24 %s reads as %s', (time, hour24, expected) => {
  expect(formatTime(time, hour24)).toBe(expected);
});

test.each([
  ['19:00', '7pm'],
  ['07:30', '7:30am'],
])('%s is compacted to %s', (time, expected) => {
  expect(formatCompactTime(time, false)).toBe(expected);
});

test('an overnight segment is spoken with "next day"', () => {
  expect(describeSegmentTimes(buildSegment('19:00', '07:00'), true)).toBe(
    '19:00 to 07:00 next day',
  );
});

test.each([
  ['2026-03-12T10:00Z', '2026-03-12T11:00Z', '10:00–11:00'],
  ['2026-03-12T16:00Z', '2026-03-13T00:00Z', '16:00–00:00'],
  ['2026-03-12T00:00Z', '2026-03-13T00:00Z', '00:00 – Fri 00:00'],
  ['2026-03-12T19:00Z', '2026-03-13T07:00Z', '19:00 – Fri 07:00'],
  ['2026-03-12T09:00Z', '2026-03-16T17:00Z', '09:00 – Mon 16 Mar 17:00'],
])('the interval %s to %s reads as %s', (start, end, expected) => {
  const interval = { startUtc: Date.parse(start), endUtc: Date.parse(end) };

  expect(formatInterval(interval, 'Europe/London', true)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [720, '12 h'],
  [510, '8 h 30 min'],
])('%i minutes read as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test('decimal hours are rounded to a tenth', () => {
  expect(formatDecimalHours(2017)).toBe('33.6 h');
});

test.each([
  [0, null],
  [60, '1 h ahead'],
  [-330, '5 h 30 min behind'],
])('an offset difference of %i minutes reads as %s', (differenceMin, expected) => {
  expect(formatOffsetDifference(differenceMin)).toBe(expected);
});
