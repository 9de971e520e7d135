import {
  buildCommitment,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { buildComparison } from './buildComparison';
import { buildDayBreakdown } from './buildDayBreakdown';

function buildBreakdown(scheduleParts, filter = {}) {
  const request = { from: '2026-03-12', to: '2026-03-12', minMinutes: 60, ...filter };
  const schedules = [buildSchedule(scheduleParts), buildSchedule()];
  const comparison = buildComparison(schedules, request, 'Europe/London');
  return buildDayBreakdown(comparison, comparison.days[0], true);
}

function listActivityTexts(scheduleParts) {
  return buildBreakdown(scheduleParts).profiles[0].activities.map(({ text }) => text);
}

test('lists recovery sleep and omits the sleep that a night shift displaces', () => {
  const actual = listActivityTexts({
    profile: { recoverySleepMin: 420, travelAfterMin: 30 },
    rotations: [buildRotation([NIGHT_SHIFT])],
  });

  expect(actual).toEqual([
    'Night until 07:00',
    'Travel 07:00–07:30',
    'Sleep 07:30–14:30',
    'Night from 19:00',
  ]);
});

test('writes the times of another zone in the device zone', () => {
  const actual = listActivityTexts({ profile: { timeZone: 'America/New_York' } });

  expect(actual).toEqual(['Sleep 03:00–11:00']);
});

test('describes a commitment that covers the day as "all day"', () => {
  const trip = buildCommitment({
    title: 'Trip',
    start: '2026-03-11T09:00',
    end: '2026-03-14T09:00',
  });

  expect(listActivityTexts({ commitments: [trip] })).toEqual(['Trip all day']);
});

test('gives the end of a shift that stops at midnight', () => {
  const rotations = [buildRotation([[buildSegment('16:00', '00:00')]])];

  expect(listActivityTexts({ rotations })).toContain('Shift 16:00–00:00');
});

test.each([
  [DAY_SHIFT, {}, null],
  [[buildSegment('07:00', '23:00')], {}, 'There is no moment when everyone is free.'],
  [DAY_SHIFT, { minMinutes: 300 }, 'The longest gap, 19:00–23:00, is under 5 h.'],
  [
    DAY_SHIFT,
    { hoursOfDay: { start: '08:00', end: '18:00' } },
    'Everyone is free 19:00–23:00, but that does not fit the hours you picked.',
  ],
])('gives the reason for a day without a window, case %#', (shiftType, filter, expected) => {
  expect(buildBreakdown({ rotations: [buildRotation([shiftType])] }, filter).reason).toBe(expected);
});
