import {
  buildCommitment,
  buildOneDayException,
  buildSchedule,
  DAY_SHIFT,
} from '../testing/builders';
import { findNextFreeWindow } from './nextFreeWindow';

function findWindow(parts, now, filter = { minMinutes: 60 }) {
  const window = findNextFreeWindow([buildSchedule(parts)], Date.parse(now), filter, 'UTC');
  const formatInstant = (instantUtc) => new Date(instantUtc).toISOString().slice(0, 16);
  return window && [window.startUtc, window.endUtc].map(formatInstant);
}

test('a window that is already open starts now', () => {
  expect(findWindow({}, '2026-03-12T09:41Z')).toEqual(['2026-03-12T09:41', '2026-03-12T23:00']);
});

test('a window with too little left is skipped', () => {
  expect(findWindow({}, '2026-03-12T22:01Z')).toEqual(['2026-03-13T07:00', '2026-03-13T23:00']);
});

test('the hours of day apply', () => {
  const filter = { minMinutes: 60, hoursOfDay: { start: '18:00', end: '21:00' } };

  expect(findWindow({}, '2026-03-12T09:41Z', filter)[0]).toBe('2026-03-12T18:00');
});

test('a window months away is found', () => {
  const commitments = [buildCommitment({ end: '2026-12-01T12:00' })];

  expect(findWindow({ commitments }, '2026-03-12T10:00Z')[0]).toBe('2026-12-01T12:00');
});

test('a window across the midnight between two search steps is whole', () => {
  const parts = {
    profile: { sleepStart: '09:00', sleepEnd: '16:00' },
    commitments: [buildCommitment({ end: '2026-03-15T23:30' })],
  };

  expect(findWindow(parts, '2026-03-12T10:00Z')).toEqual(['2026-03-15T23:30', '2026-03-16T09:00']);
});

test('there is none when no window is long enough', () => {
  expect(findWindow({}, '2026-03-12T09:41Z', { minMinutes: 1440 })).toBeNull();
});

test('there is none after the last entered date', () => {
  const rotations = [buildOneDayException('2026-03-11', DAY_SHIFT)];

  expect(findWindow({ rotations }, '2026-03-12T09:41Z')).toBeNull();
});
