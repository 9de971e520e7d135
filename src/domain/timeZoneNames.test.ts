import { formatTimeZoneLabel, resolveTimeZoneName } from './timeZoneNames';

test.each([
  ['Europe/Kyiv', 'Europe/Kyiv'],
  ['UTC', 'UTC'],
  ['Mars/Base', null],
  ['+03:00', null],
  ['', null],
])('resolves %j to %j', (timeZone, expected) => {
  expect(resolveTimeZoneName(timeZone)).toBe(expected);
});

test('resolves to the older name on a device that knows only that', () => {
  expect(resolveTimeZoneName('Europe/Kyiv', (name) => name === 'Europe/Kiev')).toBe('Europe/Kiev');
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['Asia/Calcutta', 'Kolkata time'],
  ['Etc/UTC', 'UTC'],
  ['Etc/GMT-3', 'UTC+3'],
])('labels %s as %s', (timeZone, expected) => {
  expect(formatTimeZoneLabel(timeZone)).toBe(expected);
});
