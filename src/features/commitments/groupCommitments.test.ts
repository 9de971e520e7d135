import { buildCommitment } from '../../testing/builders';
import { groupCommitments } from './groupCommitments';

const TODAY = '2026-03-12';

test.each([
  [
    'one that began earlier and is running',
    { start: '2026-03-10T09:00', end: '2026-03-13T09:00' },
    'upcoming',
  ],
  ['one that ended at midnight', { start: '2026-03-11T22:00', end: '2026-03-12T00:00' }, 'past'],
  [
    'a weekly one without a last date',
    { start: '2020-01-01T09:00', end: '2020-01-01T10:00', repeatWeekdays: [3] },
    'weekly',
  ],
  [
    'a weekly one after its last date',
    {
      start: '2026-03-04T09:00',
      end: '2026-03-04T10:00',
      repeatWeekdays: [3],
      untilDate: '2026-03-11',
    },
    'past',
  ],
  [
    'a weekly one that runs into today',
    {
      start: '2026-03-04T22:00',
      end: '2026-03-05T10:00',
      repeatWeekdays: [3],
      untilDate: '2026-03-11',
    },
    'weekly',
  ],
])('groups %s', (_description, overrides, expectedGroup) => {
  const commitment = buildCommitment(overrides);

  expect(groupCommitments([commitment], TODAY)).toEqual({
    weekly: [],
    upcoming: [],
    past: [],
    [expectedGroup]: [commitment],
  });
});

test('orders both one-off groups from the nearest to today', () => {
  const commitments = ['01', '20', '05', '15'].map((day) =>
    buildCommitment({ title: day, start: `2026-03-${day}T09:00`, end: `2026-03-${day}T10:00` }),
  );

  expect(groupCommitments(commitments, TODAY)).toMatchObject({
    upcoming: [{ title: '15' }, { title: '20' }],
    past: [{ title: '05' }, { title: '01' }],
  });
});
