import { buildSchedule } from '../../testing/builders';
import { selectSchedules } from './profileSelection';

const schedules = ['a', 'b', 'c', 'd', 'e'].map((id) => buildSchedule({ profile: { id } }));

test.each([
  ['the first four by default', null, ['a', 'b', 'c', 'd']],
  ['the picked ones in list order', ['e', 'b'], ['b', 'e']],
  ['a single picked one', ['c'], ['c']],
  ['the remaining ones after a deletion', ['a', 'deleted', 'e'], ['a', 'e']],
  ['the default when a deletion leaves only one', ['deleted', 'e'], ['a', 'b', 'c', 'd']],
])('selects %s', (_, pickedIds, expectedIds) => {
  const actualIds = selectSchedules(schedules, pickedIds).map(({ profile }) => profile.id);

  expect(actualIds).toEqual(expectedIds);
});
