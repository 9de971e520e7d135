import { buildCommitment } from '../testing/builders';
import { formatCommitmentLength, formatCommitmentTimes } from './commitmentFormat';

const SETTINGS = { weekStart: 1, hour24: true };

test.each([
  [{}, 'Thu 12 Mar · 10:00–11:00'],
  [{ end: '2026-03-13T02:00' }, 'Thu 12 Mar · 10:00–02:00 next day'],
  [{ end: '2027-01-01T09:00' }, 'Thu 12 Mar 10:00 – Fri 1 Jan 2027 09:00'],
  [
    { repeatWeekdays: [0, 1], untilDate: '2026-07-01' },
    'Every Mon, Sun · 10:00–11:00 · until Wed 1 Jul',
  ],
  [{ repeatWeekdays: [0, 1, 2, 3, 4, 5, 6] }, 'Every day · 10:00–11:00'],
  [
    { repeatWeekdays: [5], start: '2026-03-20T18:00', end: '2026-03-22T18:00' },
    'Every Fri · 18:00 for 2 days · from Fri 20 Mar',
  ],
])('formats the times of %j', (overrides, expectedText) => {
  expect(formatCommitmentTimes(buildCommitment(overrides), '2026-03-12', SETTINGS)).toBe(
    expectedText,
  );
});

test.each([
  ['2026-03-13T10:00', '24 h'],
  ['2026-03-14T14:30', '2 days 4 h 30 min'],
])('formats the length up to %s', (end, expectedText) => {
  expect(formatCommitmentLength(buildCommitment({ end }))).toBe(expectedText);
});
