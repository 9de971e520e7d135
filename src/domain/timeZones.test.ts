import { getDurationMin } from './intervals';
import {
  convertWallTimeToUtc,
  getDayInterval,
  getIntervalDates,
  getLocalDate,
  getLocalTime,
  getOffsetDifferenceMin,
} from './timeZones';

test.each([
  ['in winter', '2026-01-12', '06:00', 'Europe/Berlin', '2026-01-12T05:00Z'],
  ['in summer', '2026-07-13', '06:00', 'Europe/Berlin', '2026-07-13T04:00Z'],
  ['with a 45-minute offset', '2026-01-12', '06:00', 'Asia/Kathmandu', '2026-01-12T00:15Z'],
  ['with a negative half hour', '2026-01-12', '06:00', 'America/St_Johns', '2026-01-12T09:30Z'],
  ['that is skipped', '2026-03-08', '02:30', 'America/New_York', '2026-03-08T07:00Z'],
  ['that is repeated', '2026-11-01', '01:30', 'America/New_York', '2026-11-01T05:30Z'],
  ['after a repeated hour', '2026-11-01', '02:00', 'America/New_York', '2026-11-01T07:00Z'],
  ['on a skipped date', '2011-12-30', '12:00', 'Pacific/Apia', '2011-12-30T10:00Z'],
])('converts a time %s', (_, date, time, timeZone, expected) => {
  expect(convertWallTimeToUtc(date, time, timeZone)).toBe(Date.parse(expected));
});

test.each([
  ['2026-03-29', 'Europe/London', 23],
  ['2026-10-25', 'Europe/London', 25],
  ['2026-09-06', 'America/Santiago', 23],
])('%s in %s lasts %i hours', (date, timeZone, expectedHours) => {
  expect(getDurationMin(getDayInterval(date, timeZone))).toBe(expectedHours * 60);
});

test('an evening in Toronto keeps its date', () => {
  expect(getLocalDate(Date.parse('2026-01-16T03:00Z'), 'America/Toronto')).toBe('2026-01-15');
});

test('midnight reads as 00:00', () => {
  expect(getLocalTime(Date.parse('2026-07-12T23:00Z'), 'Europe/London')).toBe('00:00');
});

test('an interval that ends at midnight does not reach the next date', () => {
  const interval = getDayInterval('2026-03-12', 'Asia/Tokyo');

  expect(getIntervalDates(interval, 'Asia/Tokyo')).toEqual({
    from: '2026-03-12',
    to: '2026-03-12',
  });
});

test('the offset difference follows each clock change', () => {
  const instantUtc = Date.parse('2026-03-12T12:00Z');

  expect(getOffsetDifferenceMin(instantUtc, 'America/New_York', 'Europe/London')).toBe(-240);
});
