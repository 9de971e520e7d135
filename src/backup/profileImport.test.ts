import { buildPlannerData, buildSchedule, generateTestId } from '../testing/builders';
import { openTestPlanner } from '../testing/openTestPlanner';
import { readHousehold } from '../testing/readHousehold';
import { transferProfile } from '../testing/transferProfile';
import { createImportedSchedule, createUniqueName } from './profileImport';

const [me, partner] = readHousehold().schedules;

async function importProfile(storedSchedules, incoming) {
  const data = buildPlannerData(storedSchedules);
  const planner = await openTestPlanner(data);
  await planner.commands.addSchedule(
    createImportedSchedule(incoming, data.schedules, generateTestId),
  );
  return (await planner.readStoredData()).schedules;
}

test('keeps the ids, name and colour of a profile that is not stored yet', async () => {
  const incoming = transferProfile(partner);

  const [, imported] = await importProfile([me], incoming);

  expect(imported).toMatchObject({
    profile: { id: partner.profile.id, name: 'Partner', color: partner.profile.color },
    rotations: incoming.rotations,
  });
});

test('keeps the time at which the sender last changed the profile', async () => {
  const [imported] = await importProfile([], transferProfile(partner));

  expect(imported.profile.updatedAt).toBe(partner.profile.updatedAt);
});

test('adds a stored profile again without touching the original', async () => {
  const [original, copy] = await importProfile([me], transferProfile(me));

  expect(original).toEqual(me);
  expect(copy.rotations).toHaveLength(me.rotations.length);
});

test('tells a copy apart by name and colour', async () => {
  const [, copy] = await importProfile([me], transferProfile(me));

  expect(copy.profile).toMatchObject({ name: 'Me (2)', color: '#C9481C' });
});

test('imports a file whose record ids all belong to another profile', async () => {
  const incoming = transferProfile(
    buildSchedule({ rotations: me.rotations, commitments: me.commitments }),
  );

  const [original, imported] = await importProfile([me], incoming);

  expect(original).toEqual(me);
  expect(imported.commitments.map(({ title }) => title)).toEqual(['Busy', 'Swim']);
});

test('keeps a numbered name within the length limit', () => {
  const name = 'N'.repeat(40);

  expect(createUniqueName(name, [buildSchedule({ profile: { name } })])).toBe(
    `${'N'.repeat(36)} (2)`,
  );
});
