import { buildOneDayException, buildSchedule, DAY_SHIFT } from '../../testing/builders';
import { buildComparison, getLastFullyKnownDate } from './buildComparison';

/** Compares 12 March to `to` in London with a profile whose last entered day is 13 March. */
function compareWithLimit(timeZone, to = '2026-03-18') {
  const limited = buildSchedule({
    profile: { timeZone },
    rotations: [buildOneDayException('2026-03-13', DAY_SHIFT)],
  });
  const request = { from: '2026-03-12', to, minMinutes: 60 };
  return buildComparison([buildSchedule(), limited], request, 'Europe/London');
}

test('omits the days after the last known day', () => {
  const { days } = compareWithLimit('Europe/London');

  expect(days.map(({ date }) => date)).toEqual(['2026-03-12', '2026-03-13']);
});

test('reports no limit for a range that ends on the last known day', () => {
  expect(compareWithLimit('Europe/London', '2026-03-13').knownLimit).toBeNull();
});

test('marks the instant at which the last known day ends in another zone', () => {
  const { days } = compareWithLimit('Asia/Tokyo');

  expect(days.map((day) => day.unknownFromUtc)).toEqual([null, Date.parse('2026-03-13T15:00Z')]);
});

test.each([
  ['Europe/London', '2026-03-13'],
  ['America/New_York', '2026-03-13'],
  ['Asia/Tokyo', '2026-03-12'],
])('the last fully known date for a profile in %s is %s', (timeZone, expected) => {
  expect(getLastFullyKnownDate(compareWithLimit(timeZone))).toBe(expected);
});
