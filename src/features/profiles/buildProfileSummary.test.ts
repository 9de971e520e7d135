import {
  buildOneDayException,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { buildProfileSummary } from './buildProfileSummary';

function summarizeProfile(parts, now = '2026-03-12T09:41Z', hour24 = true) {
  const context = { nowUtc: Date.parse(now), deviceTimeZone: 'Europe/London', hour24 };
  return buildProfileSummary(buildSchedule(parts), context);
}

test.each([
  ['a shift later today', [buildRotation([NIGHT_SHIFT])], 'Next shift', 'Night, today 19:00'],
  ['a running shift', [buildRotation([DAY_SHIFT])], 'On shift', 'Day, until 19:00'],
  [
    'a shift in a distant exception',
    [buildRotation([DAY_OFF]), buildRotation([DAY_SHIFT], { effectiveFrom: '2028-01-03' })],
    'Next shift',
    'Day, Mon 3 Jan 2028 07:00',
  ],
  [
    'a rotation that has ended',
    [buildRotation([DAY_SHIFT]), buildRotation([DAY_OFF], { effectiveFrom: '2026-03-10' })],
    'Next shift',
    'None planned',
  ],
  ['no rotation', [], 'Next shift', 'No rotation yet'],
  [
    'unknown days',
    [buildOneDayException('2026-03-09', DAY_SHIFT)],
    'Next shift',
    'Nothing entered after Mon 9 Mar',
  ],
])('describes %s', (_description, rotations, label, text) => {
  expect(summarizeProfile({ rotations }).shiftStatus).toEqual({ label, text });
});

test('names the day on which a running overnight shift ends, in 12-hour time', () => {
  const summary = summarizeProfile(
    { rotations: [buildRotation([NIGHT_SHIFT])] },
    '2026-03-12T22:00Z',
    false,
  );

  expect(summary.shiftStatus.text).toBe('Night, until tomorrow 7:00 am');
});

test('tells unknown days from days off', () => {
  const { days } = summarizeProfile({ rotations: [buildOneDayException('2026-03-13', DAY_SHIFT)] });

  expect(days.slice(0, 3).map(({ shiftType }) => shiftType?.length)).toEqual([0, 1, undefined]);
});

test("starts the week on today's date in the profile's zone", () => {
  const { days } = summarizeProfile(
    { profile: { timeZone: 'Australia/Sydney' } },
    '2026-03-12T20:00Z',
  );

  expect(days[0].date).toBe('2026-03-13');
});

test('gives the current offset from the device zone', () => {
  const { timeZoneText } = summarizeProfile({ profile: { timeZone: 'America/New_York' } });

  expect(timeZoneText).toBe('New York · 4 h behind');
});
