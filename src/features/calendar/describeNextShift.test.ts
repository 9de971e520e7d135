import { findCurrentOrNextShift } from '../../domain/shifts';
import { buildOneDayException, buildSchedule, NIGHT_SHIFT } from '../../testing/builders';
import { describeNextShift } from './describeNextShift';

function describeNightAt(now, profile = {}, hour24 = true) {
  const rotations = [buildOneDayException('2026-03-12', NIGHT_SHIFT)];
  const schedule = buildSchedule({ profile, rotations });
  const nowUtc = Date.parse(now);
  const shift = findCurrentOrNextShift(schedule, nowUtc);
  return describeNextShift(shift, schedule.profile, nowUtc, hour24);
}

test.each([
  ['2026-03-01T09:00Z', 'Night on Thu 12 Mar'],
  ['2026-03-09T09:00Z', 'Night on Thu'],
  ['2026-03-11T19:00Z', 'Night tomorrow'],
  ['2026-03-12T09:41Z', 'Night in 9 h 19 min'],
  ['2026-03-12T19:00Z', 'Night until 07:00'],
])('at %s the title is "%s"', (now, expectedTitle) => {
  expect(describeNightAt(now).title).toBe(expectedTitle);
});

test('gives the departure time when the profile has travel', () => {
  const { subtitle } = describeNightAt('2026-03-12T09:41Z', { travelBeforeMin: 30 });

  expect(subtitle).toBe('19:00–07:00 · set off 18:30');
});

test('uses the 12-hour clock when hour24 is false', () => {
  expect(describeNightAt('2026-03-12T09:41Z', {}, false).subtitle).toBe('7:00 pm–7:00 am');
});

test('gives the remaining time of a running shift', () => {
  expect(describeNightAt('2026-03-13T03:50Z').subtitle).toBe('On now · 3 h 10 min left');
});
