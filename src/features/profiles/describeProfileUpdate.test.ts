import { previewProfileUpdate } from '../../backup/profileUpdate';
import {
  buildCommitment,
  buildOneDayException,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { transferProfile } from '../../testing/transferProfile';
import { describeProfileUpdate } from './describeProfileUpdate';

function describeUpdate(storedParts, sentParts) {
  const [stored, sent] = [storedParts, sentParts].map((parts) =>
    buildSchedule({ ...parts, profile: { ...parts.profile, id: 'shared' } }),
  );
  return describeProfileUpdate(previewProfileUpdate(stored, transferProfile(sent), [stored]), {
    today: '2026-03-12',
    settings: { weekStart: 1, hour24: true },
  });
}

test('lists nothing for a change of name alone', () => {
  expect(describeUpdate({ profile: { name: 'Mum' } }, { profile: { name: 'Me' } })).toEqual([]);
});

test('gives the new and the previous value of a field', () => {
  expect(describeUpdate({}, { profile: { travelAfterMin: 45 } })).toEqual([
    { action: 'changed', title: 'Travel after work', detail: '45 min (was None)' },
  ]);
});

test('names a removed exception', () => {
  expect(
    describeUpdate({ rotations: [buildOneDayException('2026-03-20', NIGHT_SHIFT)] }, {}),
  ).toEqual([
    { action: 'removed', title: 'Exception: Fri 20 Mar', detail: 'Night 19:00–07:00 next day' },
  ]);
});

test('says that a rotation of the same length has other shifts', () => {
  const [entry] = describeUpdate(
    { rotations: [buildRotation([DAY_SHIFT, DAY_OFF])] },
    { rotations: [buildRotation([NIGHT_SHIFT, DAY_OFF])] },
  );

  expect(entry.detail).toBe('2-day rotation · other shifts or days');
});

test('lists an added private commitment as "Busy"', () => {
  expect(describeUpdate({}, { commitments: [buildCommitment({ isPrivate: true })] })).toEqual([
    { action: 'added', title: 'Busy', detail: 'Thu 12 Mar · 10:00–11:00' },
  ]);
});
