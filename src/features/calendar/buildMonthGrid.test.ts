import {
  buildCommitment,
  buildNote,
  buildOneDayException,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { buildMonthGrid } from './buildMonthGrid';

const OPTIONS = { month: '2026-03', weekStart: 1, deviceTimeZone: 'Europe/London' };

function buildCell(schedules, date) {
  const cells = buildMonthGrid(schedules, { ...OPTIONS, month: date.slice(0, 7) });
  return cells.find((cell) => cell.date === date);
}

function listDatesWhere(schedule, isMatch, month = '2026-03') {
  return buildMonthGrid([schedule], { ...OPTIONS, month })
    .filter(({ profileDays }) => isMatch(profileDays[0]))
    .map(({ date }) => date);
}

/** Returns the spans of one kind as pairs of hours. */
function listSpanHours(cell, kind) {
  return cell.spans
    .filter((span) => span.kind === kind)
    .map(({ startRatio, endRatio }) => [Math.round(startRatio * 24), Math.round(endRatio * 24)]);
}

/** The schedule works `shiftType` on `date` and on no other date within 83 days. */
function buildScheduleWorkingOn(date, shiftType, profile = {}) {
  const days = [shiftType, ...Array(83).fill(DAY_OFF)];
  return buildSchedule({ profile, rotations: [buildRotation(days, { anchorDate: date })] });
}

describe('dates', () => {
  test.each([
    [1, '2026-02-23', '2026-04-05'],
    [0, '2026-03-01', '2026-04-04'],
  ])('with weekStart %i, March 2026 runs from %s to %s', (weekStart, firstDate, lastDate) => {
    const cells = buildMonthGrid([buildSchedule()], { ...OPTIONS, weekStart });

    expect([cells[0].date, cells.at(-1).date]).toEqual([firstDate, lastDate]);
  });

  test('September 2026 in Santiago, where the 6th has no midnight, has 30 distinct dates', () => {
    const schedule = buildSchedule({ profile: { timeZone: 'America/Santiago' } });
    const options = { ...OPTIONS, month: '2026-09', deviceTimeZone: 'America/Santiago' };

    const monthCells = buildMonthGrid([schedule], options).filter(({ isInMonth }) => isInMonth);

    expect(monthCells.map(({ date }) => Number(date.slice(8)))).toEqual(
      Array.from({ length: 30 }, (_, index) => index + 1),
    );
  });
});

describe('one profile', () => {
  const overnightSchedule = buildScheduleWorkingOn('2026-04-14', [buildSegment('20:00', '06:00')]);

  test('20:00–06:00 on 14 April has one badge, on the 14th', () => {
    const actual = listDatesWhere(overnightSchedule, (day) => day.shiftType.length > 0, '2026-04');

    expect(actual).toEqual(['2026-04-14']);
  });

  test('20:00–06:00 on 14 April makes the morning of the 15th busy', () => {
    expect(listSpanHours(buildCell([overnightSchedule], '2026-04-15'), 'work')).toEqual([[0, 6]]);
  });

  test('16:00–00:00 leaves nothing on the next date', () => {
    const schedule = buildScheduleWorkingOn('2026-04-14', [buildSegment('16:00', '00:00')]);

    const cell = buildCell([schedule], '2026-04-15');

    expect(cell.profileDays[0].shiftType).toEqual([]);
    expect(listSpanHours(cell, 'work')).toEqual([]);
  });

  test("draws the timeline in the profile's zone", () => {
    const schedule = buildScheduleWorkingOn('2026-03-12', DAY_SHIFT, { timeZone: 'Asia/Tokyo' });

    expect(listSpanHours(buildCell([schedule], '2026-03-12'), 'work')).toEqual([[7, 19]]);
  });

  test('marks the dates of a temporary exception, but not of a permanent one, as changed', () => {
    const schedule = buildSchedule({
      rotations: [
        buildRotation([DAY_SHIFT]),
        buildRotation([NIGHT_SHIFT], { effectiveFrom: '2026-03-20' }),
        buildRotation([DAY_OFF], { effectiveFrom: '2026-03-10', effectiveUntil: '2026-03-11' }),
      ],
    });

    expect(listDatesWhere(schedule, (day) => day.isChanged)).toEqual(['2026-03-10', '2026-03-11']);
  });

  test('without a rotation, marks only stored days off as changed', () => {
    const schedule = buildSchedule({
      rotations: [
        buildOneDayException('2026-03-10', DAY_SHIFT),
        buildOneDayException('2026-03-11', DAY_OFF),
      ],
    });

    expect(listDatesWhere(schedule, (day) => day.isChanged)).toEqual(['2026-03-11']);
  });

  test('without a rotation, dates after the last stored one are unknown', () => {
    const schedule = buildSchedule({ rotations: [buildOneDayException('2026-04-03', DAY_SHIFT)] });

    const actual = listDatesWhere(schedule, (day) => day.status === 'unknown');

    expect(actual).toEqual(['2026-04-04', '2026-04-05']);
  });

  test('marks the date of a note', () => {
    const schedule = buildSchedule({ notes: [buildNote({ date: '2026-03-05' })] });

    expect(listDatesWhere(schedule, (day) => day.hasNote)).toEqual(['2026-03-05']);
  });

  test('marks each date that a commitment overlaps', () => {
    const commitment = buildCommitment({ start: '2026-03-05T18:00', end: '2026-03-07T00:00' });
    const schedule = buildSchedule({ commitments: [commitment] });

    const actual = listDatesWhere(schedule, (day) => day.hasCommitment);

    expect(actual).toEqual(['2026-03-05', '2026-03-06']);
  });
});

describe('several profiles', () => {
  const nightWorker = buildScheduleWorkingOn('2026-03-12', NIGHT_SHIFT);

  test('keeps an entry for a profile that is off', () => {
    const cell = buildCell([buildSchedule(), nightWorker], '2026-03-12');

    expect(cell.profileDays.map(({ status }) => status)).toEqual(['off', 'work']);
  });

  test('shades the hours in which anyone sleeps, in the device zone', () => {
    const schedules = [buildSchedule(), buildSchedule({ profile: { timeZone: 'Europe/Athens' } })];

    expect(listSpanHours(buildCell(schedules, '2026-03-12'), 'sleep')).toEqual([
      [0, 7],
      [21, 24],
    ]);
  });

  test.each([
    ['the date of a shift', '2026-03-12', false],
    ['the morning that a night shift runs into', '2026-03-13', false],
    ['a date that no shift overlaps', '2026-03-14', true],
  ])('isSharedDayOff on %s (%s) is %s', (_description, date, expected) => {
    expect(buildCell([buildSchedule(), nightWorker], date).isSharedDayOff).toBe(expected);
  });

  test("a shift on another zone's next date prevents a shared day off", () => {
    const sydney = buildScheduleWorkingOn('2026-03-12', DAY_SHIFT, {
      timeZone: 'Australia/Sydney',
    });

    expect(buildCell([buildSchedule(), sydney], '2026-03-11').isSharedDayOff).toBe(false);
  });

  test('an unknown date is not a shared day off', () => {
    const nurse = buildSchedule({ rotations: [buildOneDayException('2026-03-10', DAY_SHIFT)] });

    expect(buildCell([buildSchedule(), nurse], '2026-03-11').isSharedDayOff).toBe(false);
  });
});
