import {
  buildCommitment,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { describeShiftOverlap } from './describeShiftOverlap';

/** A night shift starts every Monday. */
const schedule = buildSchedule({
  rotations: [buildRotation([NIGHT_SHIFT, ...Array(6).fill(DAY_OFF)])],
});
const describeOverlap = (overrides) =>
  describeShiftOverlap(schedule, buildCommitment(overrides), '2026-03-12', true);

test('names a shift that runs in from the night before', () => {
  expect(describeOverlap({ start: '2026-03-17T06:30', end: '2026-03-17T08:00' })).toBe(
    'Overlaps Night on Mon 16 Mar (19:00–07:00 next day).',
  );
});

test('ignores a shift that only touches the commitment', () => {
  expect(describeOverlap({ start: '2026-03-17T07:00', end: '2026-03-17T08:00' })).toBeNull();
});

test('counts the other shifts of a multi-day commitment', () => {
  expect(describeOverlap({ start: '2026-03-14T09:00', end: '2026-03-28T09:00' })).toMatch(
    /and 1 more shift\.$/,
  );
});

test('checks a weekly commitment from today on', () => {
  expect(
    describeOverlap({ start: '2026-01-05T20:00', end: '2026-01-05T21:00', repeatWeekdays: [1] }),
  ).toBe('Overlaps Night on Mon 16 Mar (19:00–07:00 next day) and 11 more shifts within 12 weeks.');
});
