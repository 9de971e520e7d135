import {
  buildCommitment,
  buildOneDayException,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { buildAgenda } from './buildAgenda';

const NOW_UTC = Date.parse('2026-03-12T09:41Z');
const LONDON = 'Europe/London';

function listEntryDates(days) {
  return days.filter(({ entries }) => entries.length > 0).map(({ date }) => date);
}

function buildScheduleWithShift(date, shiftType, profile = {}) {
  const rotations = [buildOneDayException(date, shiftType)];
  return buildSchedule({ profile, rotations });
}

test('lists 60 dates from today', () => {
  const days = buildAgenda([buildSchedule()], NOW_UTC, LONDON);

  expect([days.length, days[0].date, days.at(-1).date]).toEqual([60, '2026-03-12', '2026-05-10']);
});

test('lists an overnight shift once, on its start date', () => {
  const schedule = buildScheduleWithShift('2026-03-14', NIGHT_SHIFT);

  expect(listEntryDates(buildAgenda([schedule], NOW_UTC, LONDON))).toEqual(['2026-03-14']);
});

test("keeps yesterday's shift while it is running", () => {
  const schedule = buildScheduleWithShift('2026-03-11', NIGHT_SHIFT);

  const days = buildAgenda([schedule], Date.parse('2026-03-12T06:59Z'), LONDON);

  expect(listEntryDates(days)).toEqual(['2026-03-11']);
});

test("drops yesterday's shift once it has ended", () => {
  const schedule = buildScheduleWithShift('2026-03-11', NIGHT_SHIFT);

  const days = buildAgenda([schedule], Date.parse('2026-03-12T07:00Z'), LONDON);

  expect(days[0].date).toBe('2026-03-12');
});

test("groups a shift by its date in the profile's zone", () => {
  const schedule = buildScheduleWithShift('2026-03-14', DAY_SHIFT, {
    timeZone: 'Australia/Sydney',
  });

  expect(listEntryDates(buildAgenda([schedule], NOW_UTC, LONDON))).toEqual(['2026-03-14']);
});

test('keeps an upcoming shift of a profile whose date is still yesterday', () => {
  const evening = [buildSegment('18:00', '22:00')];
  const schedule = buildScheduleWithShift('2026-03-11', evening, { timeZone: 'Pacific/Honolulu' });

  const days = buildAgenda([schedule], Date.parse('2026-03-12T01:00Z'), LONDON);

  expect(listEntryDates(days)).toEqual(['2026-03-11']);
});

test('lists a commitment that began weeks ago under today', () => {
  const commitments = [buildCommitment({ start: '2026-02-01T09:00', end: '2026-03-20T09:00' })];

  const days = buildAgenda([buildSchedule({ commitments })], NOW_UTC, LONDON);

  expect(listEntryDates(days)).toEqual(['2026-03-12']);
});

test('orders the entries of a date by start', () => {
  const schedule = buildSchedule({
    rotations: [buildRotation([NIGHT_SHIFT, DAY_OFF], { anchorDate: '2026-03-12' })],
    commitments: [buildCommitment({ start: '2026-03-12T10:00', end: '2026-03-12T11:00' })],
  });

  const [today] = buildAgenda([schedule], NOW_UTC, LONDON);

  expect(today.entries.map(({ kind }) => kind)).toEqual(['commitment', 'shift']);
});

test('marks the dates after the last entered one as unknown', () => {
  const schedule = buildScheduleWithShift('2026-03-12', DAY_SHIFT);

  const [today, tomorrow] = buildAgenda([schedule], NOW_UTC, LONDON);

  expect([today.unknownProfiles, tomorrow.unknownProfiles]).toEqual([[], [schedule.profile]]);
});
