import { buildSegment } from '../testing/builders';
import {
  getSegmentDurationMin,
  getSegmentLabel,
  getSegmentPaletteName,
  getShiftKind,
} from './segments';

test.each([
  ['07:00', '07:00', 'long'],
  ['07:00', '03:00', 'long'],
  ['22:00', '06:00', 'night'],
  ['00:00', '08:00', 'night'],
  ['03:00', '09:00', 'night'],
  ['18:00', '03:00', 'late'],
  ['06:00', '14:00', 'early'],
  ['06:00', '16:00', 'day'],
  ['07:00', '15:00', 'day'],
  ['12:00', '20:00', 'late'],
])('%s–%s is of kind %s', (start, end, expected) => {
  expect(getShiftKind(buildSegment(start, end))).toBe(expected);
});

test('an overnight 08:00–10:00 lasts 26 hours', () => {
  expect(getSegmentDurationMin(buildSegment('08:00', '10:00', { overnight: true }))).toBe(26 * 60);
});

test.each([
  [null, 'indigo'],
  ['green', 'green'],
])('a night with color %s is drawn in %s', (color, expected) => {
  expect(getSegmentPaletteName(buildSegment('22:00', '06:00', { color }))).toBe(expected);
});

test('a blank label reads as "Shift"', () => {
  expect(getSegmentLabel({ label: ' ' })).toBe('Shift');
});
