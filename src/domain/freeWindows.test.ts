import {
  buildCommitment,
  buildOneDayException,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  NIGHT_SHIFT,
} from '../testing/builders';
import { findFreeWindows, findKnownLimit } from './freeWindows';
import { formatInterval } from './timeFormat';

/** Lists the windows of one profile in London that sleeps from 23:00 to 07:00 by default. */
function listWindows(parts, from, to = from, hoursOfDay = null) {
  const request = { from, to, minMinutes: 60, hoursOfDay };
  return findFreeWindows([buildSchedule(parts)], request, 'Europe/London').map((window) =>
    formatInterval(window, 'Europe/London', true),
  );
}

const SHORT_SLEEP = { sleepStart: '14:00', sleepEnd: '15:00' };

test('the morning after a night shift is busy', () => {
  const rotations = [buildRotation([[buildSegment('20:00', '06:00')], DAY_OFF])];

  expect(listWindows({ rotations, profile: SHORT_SLEEP }, '2026-03-03')[0]).toBe('06:00–14:00');
});

test('a shift that ends at 00:00 takes nothing of the next date', () => {
  const rotations = [buildRotation([[buildSegment('16:00', '00:00')], DAY_OFF])];

  expect(listWindows({ rotations, profile: SHORT_SLEEP }, '2026-03-03')[0]).toBe('00:00–14:00');
});

test('two 24-hour shifts in a row leave no gap', () => {
  const duty = [buildSegment('08:00', '08:00')];
  const rotations = [buildRotation([duty, duty, DAY_OFF])];

  expect(listWindows({ rotations }, '2026-03-02', '2026-03-04')).toEqual([
    '07:00–08:00',
    '08:00–23:00',
  ]);
});

test('recovery sleep fills the morning between two nights', () => {
  const parts = { rotations: [buildRotation([NIGHT_SHIFT])], profile: { recoverySleepMin: 420 } };

  expect(listWindows(parts, '2026-03-12')).toEqual(['14:00–19:00']);
});

test('a private commitment blocks free time', () => {
  const commitments = [buildCommitment({ isPrivate: true })];

  expect(listWindows({ commitments }, '2026-03-12')).toEqual(['07:00–10:00', '11:00–23:00']);
});

describe('hoursOfDay', () => {
  test('clips each window', () => {
    const hours = { start: '18:00', end: '21:00' };

    expect(listWindows({}, '2026-03-12', '2026-03-12', hours)).toEqual(['18:00–21:00']);
  });

  test('applies before the minimum length', () => {
    expect(listWindows({}, '2026-03-12', '2026-03-12', { start: '22:30', end: '23:45' })).toEqual(
      [],
    );
  });

  test('can cross midnight', () => {
    const hours = { start: '22:00', end: '02:00' };

    expect(listWindows({ profile: SHORT_SLEEP }, '2026-03-12', '2026-03-13', hours)).toEqual([
      '00:00–02:00',
      '22:00 – Fri 02:00',
      '22:00–00:00',
    ]);
  });
});

describe('dates that are not entered yet', () => {
  const buildEnteredUntil = (date) => ({
    rotations: [buildOneDayException(date, [buildSegment('09:00', '23:00')])],
  });

  test('are not free', () => {
    expect(listWindows(buildEnteredUntil('2026-03-12'), '2026-03-12', '2026-03-14')).toEqual([
      '07:00–09:00',
    ]);
  });

  test('begin at the earliest limit among the profiles', () => {
    const schedules = ['2026-03-20', '2026-03-12'].map(buildEnteredUntil).map(buildSchedule);

    expect(findKnownLimit([buildSchedule(), ...schedules])).toEqual({
      profile: schedules[1].profile,
      lastKnownDate: '2026-03-12',
      endUtc: Date.parse('2026-03-13T00:00Z'),
    });
  });
});
