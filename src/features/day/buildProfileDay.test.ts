import {
  buildOneDayException,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { buildProfileDay } from './buildProfileDay';

function buildWorker(shiftType, profile = {}) {
  const rotation = buildRotation([shiftType, DAY_OFF, DAY_OFF], { anchorDate: '2026-03-12' });
  return buildSchedule({ profile, rotations: [rotation] });
}

function listKinds(schedule, date) {
  return buildProfileDay(schedule, date).entries.map(({ kind }) => kind);
}

test('lists a shift that runs in from the night before', () => {
  expect(listKinds(buildWorker(NIGHT_SHIFT), '2026-03-13')).toEqual(['work']);
});

test('lists nothing on the date after a shift that ends at midnight', () => {
  expect(listKinds(buildWorker([buildSegment('16:00', '00:00')]), '2026-03-13')).toEqual([]);
});

test("lists the sleep after the date's own night shift and its travel", () => {
  const schedule = buildWorker(NIGHT_SHIFT, { recoverySleepMin: 390, travelAfterMin: 30 });

  expect(buildProfileDay(schedule, '2026-03-12').entries.at(-1)).toEqual({
    kind: 'recoverySleep',
    startUtc: Date.parse('2026-03-13T07:30Z'),
    endUtc: Date.parse('2026-03-13T14:00Z'),
  });
});

test("omits the sleep after the next date's night shift", () => {
  expect(listKinds(buildWorker(NIGHT_SHIFT, { recoverySleepMin: 390 }), '2026-03-11')).toEqual([]);
});

test('numbers the cycle day from 1', () => {
  const day = buildProfileDay(buildWorker(DAY_SHIFT), '2026-03-13');

  expect(day.cyclePosition).toEqual({ dayNumber: 2, cycleLength: 3 });
});

test('marks a date after the last entered one as unknown', () => {
  const schedule = buildSchedule({ rotations: [buildOneDayException('2026-03-12', DAY_SHIFT)] });

  expect(buildProfileDay(schedule, '2026-03-13').isUnknown).toBe(true);
});
