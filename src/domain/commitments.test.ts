import { buildCommitment, buildSchedule } from '../testing/builders';
import { expandCommitments } from './commitments';

function listOccurrenceDates(fields, from, to) {
  const schedule = buildSchedule({ commitments: [buildCommitment(fields)] });
  return expandCommitments(schedule, { from, to }).map(({ date }) => date);
}

test('a weekly commitment runs on its weekdays from its start through untilDate', () => {
  const fields = { repeatWeekdays: [0, 2], untilDate: '2026-03-22' };

  expect(listOccurrenceDates(fields, '2026-03-01', '2026-03-31')).toEqual([
    '2026-03-15',
    '2026-03-17',
    '2026-03-22',
  ]);
});

test('the last weekly occurrence runs on past untilDate', () => {
  const fields = { end: '2026-03-19T10:00', repeatWeekdays: [4], untilDate: '2026-03-12' };

  expect(listOccurrenceDates(fields, '2026-03-19', '2026-03-19')).toEqual(['2026-03-12']);
});

test('a one-off commitment that began months earlier is included', () => {
  expect(listOccurrenceDates({ end: '2026-12-01T10:00' }, '2026-11-01', '2026-11-02')).toEqual([
    '2026-03-12',
  ]);
});

test('a commitment that ends at midnight is not on the next date', () => {
  expect(listOccurrenceDates({ end: '2026-03-13T00:00' }, '2026-03-13', '2026-03-13')).toEqual([]);
});
