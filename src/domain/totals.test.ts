import {
  buildOneDayException,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../testing/builders';
import { getMonthRange, getYearRange } from './dates';
import { listScheduleDays } from './scheduleDays';
import { calculateTotals } from './totals';

function calculateTotalsOf(rotations, range = getMonthRange('2026-03')) {
  return calculateTotals(listScheduleDays(buildSchedule({ rotations }), range));
}

test('counts the shifts, hours, nights and days off of a month', () => {
  const rotation = buildRotation([DAY_SHIFT, NIGHT_SHIFT, DAY_OFF, DAY_OFF], {
    anchorDate: '2026-02-01',
  });

  expect(calculateTotalsOf([rotation], getMonthRange('2026-02'))).toEqual({
    shiftCount: 14,
    workedMin: 14 * 12 * 60,
    nightCount: 7,
    dayOffCount: 14,
    unknownDayCount: 0,
  });
});

test.each([
  ['2026-03-28', 11],
  ['2026-10-24', 13],
])('counts the night of %s, across a clock change, as %i hours', (date, expectedHours) => {
  const totals = calculateTotalsOf([buildOneDayException(date, NIGHT_SHIFT)], getYearRange(2026));

  expect(totals.workedMin).toBe(expectedHours * 60);
});

test('counts the overlap of two shifts once', () => {
  const totals = calculateTotalsOf([
    buildOneDayException('2026-03-10', NIGHT_SHIFT),
    buildOneDayException('2026-03-11', [buildSegment('06:00', '10:00')]),
  ]);

  expect(totals.workedMin).toBe(15 * 60);
});

test('counts a whole shift in the month of its start date', () => {
  const totals = calculateTotalsOf([buildOneDayException('2026-03-31', NIGHT_SHIFT)]);

  expect(totals.workedMin).toBe(12 * 60);
});

test('counts each segment of a split shift', () => {
  const splitShift = [buildSegment('07:00', '10:00'), buildSegment('15:00', '19:00')];

  expect(calculateTotalsOf([buildOneDayException('2026-03-10', splitShift)]).shiftCount).toBe(2);
});

test('does not count unknown days as days off', () => {
  const totals = calculateTotalsOf([
    buildOneDayException('2026-03-01', DAY_SHIFT),
    buildOneDayException('2026-03-10', DAY_SHIFT),
  ]);

  expect(totals).toMatchObject({ dayOffCount: 8, unknownDayCount: 21 });
});

test('does not count the days before the first entered one as days off', () => {
  const rotations = [
    buildOneDayException('2026-03-10', DAY_SHIFT),
    buildOneDayException('2026-03-12', DAY_SHIFT),
  ];

  expect(calculateTotalsOf(rotations, getYearRange(2026))).toMatchObject({
    dayOffCount: 1,
    unknownDayCount: 362,
  });
});

test('covers 366 days in a leap year', () => {
  expect(calculateTotalsOf([buildRotation([DAY_SHIFT])], getYearRange(2028)).shiftCount).toBe(366);
});
