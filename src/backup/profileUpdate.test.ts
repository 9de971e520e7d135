import fc from 'fast-check';

import { flattenSchedules } from '../domain/records';
import {
  buildCommitment,
  buildNote,
  buildOneDayException,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
  generateTestId,
  NIGHT_SHIFT,
} from '../testing/builders';
import { openTestPlanner } from '../testing/openTestPlanner';
import { readHousehold } from '../testing/readHousehold';
import { transferProfile } from '../testing/transferProfile';
import { applyProfileUpdate, previewProfileUpdate } from './profileUpdate';

/** Builds one device's version of the shared profile. */
function buildVersion({ profile = {}, ...parts } = {}) {
  return buildSchedule({ ...parts, profile: { id: 'shared', ...profile } });
}

function previewUpdate(stored, sent, otherSchedules = []) {
  return previewProfileUpdate(stored, transferProfile(sent), [...otherSchedules, stored]);
}

function updateSchedule(stored, sent, { removedIds = [], otherSchedules = [] } = {}) {
  return applyProfileUpdate(
    previewUpdate(stored, sent, otherSchedules),
    new Set(removedIds),
    generateTestId,
  );
}

describe('profile fields', () => {
  test('keeps the local name, colour, order and privacy', () => {
    const localFields = { name: 'Mum', color: '#997000', sortOrder: 3, isPrivate: true };

    const updated = updateSchedule(buildVersion({ profile: localFields }), buildVersion());

    expect(updated.profile).toMatchObject(localFields);
  });

  test('takes the time zone, sleep and travel from the file', () => {
    const sentFields = {
      timeZone: 'Asia/Tokyo',
      sleepStart: '21:00',
      sleepEnd: '05:00',
      recoverySleepMin: 300,
      travelBeforeMin: 10,
      travelAfterMin: 20,
    };

    const updated = updateSchedule(buildVersion(), buildVersion({ profile: sentFields }));

    expect(updated.profile).toMatchObject(sentFields);
  });

  test('keeps a local recovery sleep when the file has no answer', () => {
    const updated = updateSchedule(
      buildVersion({ profile: { recoverySleepMin: 420 } }),
      buildVersion({ profile: { recoverySleepMin: null } }),
    );

    expect(updated.profile.recoverySleepMin).toBe(420);
  });
});

describe('rotations', () => {
  const exception = { ...buildOneDayException('2026-03-20', DAY_OFF), note: 'Wedding' };

  test('previews added, changed and missing rotations', () => {
    const stored = buildVersion({ rotations: [buildRotation([DAY_SHIFT]), exception] });
    const sent = buildVersion({
      rotations: [buildRotation([NIGHT_SHIFT]), buildOneDayException('2026-04-01', DAY_OFF)],
    });

    expect(previewUpdate(stored, sent).rotations).toMatchObject({
      added: [{ effectiveFrom: '2026-04-01' }],
      changed: [{ next: { isBase: true } }],
      missing: [{ effectiveFrom: '2026-03-20' }],
    });
  });

  test('keeps the note of an exception whose dates moved', () => {
    const sent = buildVersion({ rotations: [{ ...exception, effectiveUntil: '2026-03-22' }] });

    const updated = updateSchedule(buildVersion({ rotations: [exception] }), sent);

    expect(updated.rotations).toMatchObject([{ effectiveUntil: '2026-03-22', note: 'Wedding' }]);
  });

  test('keeps the note of an exception that the sender entered under another id', () => {
    const sent = buildVersion({ rotations: [buildOneDayException('2026-03-20', NIGHT_SHIFT)] });

    const updated = updateSchedule(buildVersion({ rotations: [exception] }), sent);

    expect(updated.rotations).toMatchObject([{ note: 'Wedding', segments: [{ label: 'Night' }] }]);
  });

  test('turns the note of a removed exception into a private day note', () => {
    const updated = updateSchedule(buildVersion({ rotations: [exception] }), buildVersion());

    expect(updated).toMatchObject({
      rotations: [],
      notes: [{ date: '2026-03-20', text: 'Wedding', isPrivate: true }],
    });
  });
});

describe('commitments', () => {
  const commitment = buildCommitment({ title: 'Dentist', note: 'Referral' });

  test.each([
    ['takes a new public title', {}, { title: 'Doctor' }, { title: 'Doctor', isPrivate: false }],
    [
      'keeps a private title',
      { isPrivate: true },
      { isPrivate: true },
      { title: 'Dentist', isPrivate: true },
    ],
    [
      'keeps a private title that is public in the file',
      { isPrivate: true },
      { title: 'Other' },
      { title: 'Dentist', isPrivate: true },
    ],
    [
      'keeps a known title that became private',
      {},
      { isPrivate: true },
      { title: 'Dentist', isPrivate: true },
    ],
    [
      'replaces "Busy" with a title that became public',
      { title: 'Busy', isPrivate: true },
      {},
      { title: 'Dentist', isPrivate: false },
    ],
  ])('%s', (_description, storedFields, sentFields, expectedFields) => {
    const stored = buildVersion({ commitments: [{ ...commitment, ...storedFields }] });
    const sent = buildVersion({ commitments: [{ ...commitment, ...sentFields }] });

    expect(updateSchedule(stored, sent).commitments).toMatchObject([expectedFields]);
  });

  test('keeps the note of a commitment that moved', () => {
    const sent = buildVersion({ commitments: [{ ...commitment, end: '2026-03-12T12:00' }] });

    const updated = updateSchedule(buildVersion({ commitments: [commitment] }), sent);

    expect(updated.commitments).toMatchObject([{ end: '2026-03-12T12:00', note: 'Referral' }]);
  });

  test('does not duplicate a commitment that both devices entered', () => {
    const sent = buildVersion({ commitments: [buildCommitment({ title: 'Dentist' })] });

    const updated = updateSchedule(buildVersion({ commitments: [commitment] }), sent);

    expect(updated.commitments).toMatchObject([{ title: 'Dentist', note: 'Referral' }]);
  });

  test('keeps a different commitment at the same time', () => {
    const sent = buildVersion({ commitments: [buildCommitment({ title: 'Gym' })] });

    const updated = updateSchedule(buildVersion({ commitments: [commitment] }), sent);

    expect(updated.commitments.map(({ title }) => title)).toEqual(['Gym', 'Dentist']);
  });

  test('keeps a commitment that the file lacks', () => {
    const stored = buildVersion({ commitments: [commitment] });

    expect(updateSchedule(stored, buildVersion()).commitments).toEqual(stored.commitments);
  });

  test('removes an unticked commitment and keeps its note as a day note', () => {
    const updated = updateSchedule(buildVersion({ commitments: [commitment] }), buildVersion(), {
      removedIds: [commitment.id],
    });

    expect(updated).toMatchObject({
      commitments: [],
      notes: [{ date: '2026-03-12', text: 'Referral' }],
    });
  });
});

test('keeps day notes', () => {
  const stored = buildVersion({ notes: [buildNote()] });

  expect(updateSchedule(stored, buildVersion()).notes).toEqual(stored.notes);
});

test('changes nothing in a profile that returns to its sender', () => {
  const [me] = readHousehold().schedules;

  expect(updateSchedule(me, transferProfile(me))).toEqual(me);
});

describe('ids that another profile uses', () => {
  const commitment = buildCommitment();
  const otherSchedules = [buildSchedule({ commitments: [commitment] })];
  const movedVersion = buildVersion({ commitments: [{ ...commitment, end: '2026-03-12T12:00' }] });
  const imported = updateSchedule(buildVersion(), buildVersion({ commitments: [commitment] }), {
    otherSchedules,
  });

  test('finds the record again after the sender changed it', () => {
    const updated = updateSchedule(imported, movedVersion, { otherSchedules });

    expect(updated.commitments).toMatchObject([{ end: '2026-03-12T12:00' }]);
  });

  test('finds the record again after the other profile was deleted', () => {
    expect(updateSchedule(imported, movedVersion).commitments).toHaveLength(1);
  });

  test('never fails a write or changes the other profile', async () => {
    const idsArbitrary = fc.shuffledSubarray(['a', 'b', 'c', 'a.shared.0', 'a.shared.1']);
    const buildRecords = (ids) => ({
      commitments: ids.map((id) => buildCommitment({ id, title: id })),
      rotations: ids.map((id, index) => {
        const rotation = buildRotation([DAY_SHIFT], { id, effectiveFrom: `2026-04-0${index + 1}` });
        return { ...rotation, segments: [{ ...rotation.segments[0], id }] };
      }),
    });
    const planner = await openTestPlanner();

    await fc.assert(
      fc.asyncProperty(
        idsArbitrary,
        idsArbitrary,
        idsArbitrary,
        async (otherIds, storedIds, sentIds) => {
          const data = buildPlannerData([
            buildSchedule(buildRecords(otherIds)),
            buildVersion(buildRecords(storedIds.filter((id) => !otherIds.includes(id)))),
          ]);
          await planner.commands.replaceData(data);

          await planner.commands.updateSchedule('shared', (stored) =>
            updateSchedule(stored, buildVersion(buildRecords(sentIds)), {
              otherSchedules: [data.schedules[0]],
            }),
          );

          const [other, updated] = (await planner.readStoredData()).schedules;
          expect(other).toEqual(data.schedules[0]);
          expect(flattenSchedules([updated]).segments).toHaveLength(sentIds.length);
        },
      ),
      { seed: 7, numRuns: 60 },
    );
  });
});
