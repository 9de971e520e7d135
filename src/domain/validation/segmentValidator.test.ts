import { buildSegment } from '../../testing/builders';
import { findDefinitionErrors, findShiftTypeError } from './segmentValidator';

const END_MESSAGE = 'A shift must end after it starts, or the next day';

test.each([
  [{ end: '09:00', overnight: true }, {}],
  [{ end: '09:00' }, { end: END_MESSAGE }],
  [{ end: '08:00' }, { end: END_MESSAGE }],
  [{ label: 'x'.repeat(25) }, { label: 'A shift name can have up to 24 characters' }],
])('a segment from 09:00 with %j has errors %j', (fields, expected) => {
  expect(findDefinitionErrors(buildSegment('09:00', '17:00', fields))).toEqual(expected);
});

test.each([
  ['07:00-12:00 12:00-15:00', null],
  ['22:00-06:00 05:00-09:00', null],
  ['11:59-15:00 07:00-12:00', 'Shifts on the same day cannot overlap'],
  ['20:00-06:00 22:00-23:00', 'Shifts on the same day cannot overlap'],
  ['01:00-02:00 03:00-04:00 05:00-06:00 07:00-08:00', 'A day can have up to 3 shifts'],
])('a day of %s has error %j', (times, expected) => {
  const shiftType = times.split(' ').map((range) => buildSegment(...range.split('-')));

  expect(findShiftTypeError(shiftType)).toBe(expected);
});
