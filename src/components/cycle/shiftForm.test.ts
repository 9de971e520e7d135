import { buildSegment, DAY_OFF, DAY_SHIFT, NIGHT_SHIFT } from '../../testing/builders';
import {
  appendSegment,
  findShiftFormError,
  hasNextDayOverlap,
  listSegmentErrors,
  normalizeShiftType,
  setSegmentTimes,
} from './shiftForm';

describe('setSegmentTimes', () => {
  test.each([
    ['22:00', '06:00', true],
    ['07:00', '07:00', true],
    ['16:00', '00:00', true],
    ['09:00', '17:00', false],
  ] as const)('derives overnight for %s to %s as %s', (start, end, expected) => {
    expect(setSegmentTimes(buildSegment('09:00', '17:00'), start, end).overnight).toBe(expected);
  });

  test('resets the choice of more than 24 hours', () => {
    const segment = buildSegment('08:00', '10:00', { overnight: true });

    expect(setSegmentTimes(segment, '08:00', '11:00').overnight).toBe(false);
  });

  test('keeps the label and colour', () => {
    const segment = buildSegment('08:00', '10:00', { label: 'Clinic', color: 'green' });

    expect(setSegmentTimes(segment, '09:00', '11:00')).toMatchObject({
      label: 'Clinic',
      color: 'green',
    });
  });
});

describe('appendSegment', () => {
  test.each([
    ['a day off', DAY_OFF, '09:00', '17:00'],
    ['a day shift', DAY_SHIFT, '20:00', '23:00'],
    ['a night shift', NIGHT_SHIFT, '15:00', '18:00'],
    ['a late shift', [buildSegment('14:00', '22:00')], '23:00', '02:00'],
  ])('adds a valid segment to %s', (_, shiftType, start, end) => {
    const appended = appendSegment(shiftType);

    expect(appended.at(-1)).toMatchObject({ start, end });
    expect(findShiftFormError(appended)).toBeNull();
  });
});

describe('listSegmentErrors', () => {
  test('reports an overlap on the later entry only', () => {
    const errors = listSegmentErrors([...DAY_SHIFT, buildSegment('06:00', '08:00')]);

    expect(errors).toEqual([{}, { start: 'Shifts on the same day cannot overlap' }]);
  });

  test('accepts segments that touch', () => {
    expect(listSegmentErrors([...DAY_SHIFT, ...NIGHT_SHIFT])).toEqual([{}, {}]);
  });

  test('reports a label of 25 characters', () => {
    const [errors] = listSegmentErrors([buildSegment('09:00', '17:00', { label: 'x'.repeat(25) })]);

    expect(errors).toEqual({ label: 'A shift name can have up to 24 characters' });
  });
});

describe('normalizeShiftType', () => {
  test('orders the segments by start', () => {
    expect(normalizeShiftType([...NIGHT_SHIFT, ...DAY_SHIFT])).toEqual([
      ...DAY_SHIFT,
      ...NIGHT_SHIFT,
    ]);
  });

  test('trims the labels', () => {
    expect(normalizeShiftType([buildSegment('07:00', '19:00', { label: ' Day ' })])).toEqual(
      DAY_SHIFT,
    );
  });
});

test.each([
  ['06:59', true],
  ['07:00', false],
] as const)('a night until 07:00 overlaps a next day from %s: %s', (start, expected) => {
  expect(hasNextDayOverlap(NIGHT_SHIFT, [buildSegment(start, '15:00')])).toBe(expected);
});
