import { createLocalTime, getMinuteOfDay, isLocalTime } from './times';

test.each([
  ['00:00', true],
  ['23:59', true],
  ['24:00', false],
  ['7:00', false],
  ['07:60', false],
])('isLocalTime(%s) is %s', (text, expected) => {
  expect(isLocalTime(text)).toBe(expected);
});

test('getMinuteOfDay counts from midnight', () => {
  expect(getMinuteOfDay('19:05')).toBe(1145);
});

test.each([
  [425, '07:05'],
  [1440, '00:00'],
  [-30, '23:30'],
])('minute %i is %s', (minuteOfDay, expected) => {
  expect(createLocalTime(minuteOfDay)).toBe(expected);
});
