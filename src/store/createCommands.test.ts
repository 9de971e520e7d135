import { buildLargeData } from '../testing/buildLargeData';
import {
  buildCommitment,
  buildNote,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_SHIFT,
} from '../testing/builders';
import { openObservedDatabase } from '../testing/openObservedDatabase';
import { openTestPlanner } from '../testing/openTestPlanner';
import { readHousehold } from '../testing/readHousehold';

const [me, partner] = readHousehold().schedules;
const profileId = me.profile.id;

const openHousehold = () => openTestPlanner(readHousehold());
const listNames = ({ schedules }) => schedules.map(({ profile }) => profile.name);

test('renaming a profile keeps its rotations, commitments and notes', async () => {
  const { commands, readStoredData } = await openHousehold();

  await commands.updateProfile(profileId, { name: 'Sam' });

  const [stored] = (await readStoredData()).schedules;
  expect(stored).toEqual({ ...me, profile: expect.objectContaining({ name: 'Sam' }) });
});

test('a new profile comes last', async () => {
  const { commands, readStoredData } = await openHousehold();

  await commands.addSchedule(buildSchedule({ profile: { name: 'Friend' } }));

  expect(listNames(await readStoredData())).toEqual(['Me', 'Partner', 'Sister', 'Friend']);
});

test('moving a profile stores the new order', async () => {
  const { commands, readStoredData } = await openHousehold();

  await commands.moveProfile(partner.profile.id, 0);

  expect(listNames(await readStoredData())).toEqual(['Partner', 'Me', 'Sister']);
});

test('each edit advances updatedAt even when the clock stands still', async () => {
  const { commands, getData } = await openHousehold();

  await commands.saveNote(buildNote({ profileId }));
  await commands.saveNote(buildNote({ profileId }));

  expect(getData().schedules[0].profile.updatedAt).toBe('2026-03-12T09:41:00.001Z');
});

test('an edit leaves the other schedules identical, so that they do not re-render', async () => {
  const { commands, getData } = await openHousehold();
  const before = getData();

  await commands.saveNote(buildNote({ profileId }));

  expect(getData().schedules[1]).toBe(before.schedules[1]);
});

test('SQL in a note is stored as text', async () => {
  const { commands, readStoredData } = await openHousehold();
  const note = buildNote({ profileId, text: "'); DROP TABLE notes; --" });

  await commands.saveNote(note);

  expect((await readStoredData()).schedules[0].notes).toContainEqual(note);
});

test.each([
  ['an empty name', (commands) => commands.updateProfile(profileId, { name: ' ' })],
  ['a missing profile', (commands) => commands.saveNote(buildNote({ profileId: 'deleted' }))],
  [
    'a date after 2100',
    (commands) => commands.assignShift(profileId, ['2101-01-01'], [buildSegment('01:00', '02:00')]),
  ],
  [
    'overlapping shifts',
    (commands) => commands.assignShift(profileId, ['2026-03-12'], [...DAY_SHIFT, ...DAY_SHIFT]),
  ],
  [
    "the id of another profile's record",
    (commands) => commands.saveNote({ ...me.notes[0], profileId: partner.profile.id }),
  ],
  [
    'a record of another profile',
    (commands) =>
      commands.updateSchedule(profileId, (schedule) => ({
        ...schedule,
        commitments: [buildCommitment({ profileId: partner.profile.id })],
      })),
  ],
  [
    'a second base rotation',
    (commands) =>
      commands.updateSchedule(profileId, (schedule) => ({
        ...schedule,
        rotations: [...schedule.rotations, buildRotation([DAY_SHIFT], { profileId })],
      })),
  ],
])('an edit with %s is rejected and stores nothing', async (_, runCommand) => {
  const { commands, readStoredData } = await openHousehold();

  await expect(runCommand(commands)).rejects.toThrow();

  expect(await readStoredData()).toEqual(readHousehold());
});

describe('overlapping commands', () => {
  test('apply once each, in call order', async () => {
    const { commands, readStoredData } = await openHousehold();
    const notes = ['1', '2', '3', '4'].map((text) => buildNote({ profileId, text }));

    await Promise.all(notes.map(commands.saveNote));

    expect((await readStoredData()).schedules[0].notes).toEqual([...me.notes, ...notes]);
  });

  test('see the result of the earlier ones', async () => {
    const { commands, readStoredData } = await openTestPlanner();

    await Promise.all([
      commands.replaceData(readHousehold()),
      commands.updateProfile(profileId, { name: 'Sam' }),
    ]);

    expect(listNames(await readStoredData())).toEqual(['Sam', 'Partner', 'Sister']);
  });

  test('add one profile for a double tap on Save', async () => {
    const { commands, readStoredData } = await openTestPlanner();

    await Promise.all([commands.addSchedule(me), commands.addSchedule(me)]);

    expect(listNames(await readStoredData())).toEqual(['Me']);
  });

  test('add one exception for a double tap on a date', async () => {
    const { commands, getData } = await openHousehold();
    const assignShift = () => commands.assignShift(profileId, ['2026-03-08'], DAY_SHIFT);

    await Promise.all([assignShift(), assignShift()]);

    expect(getData().schedules[0].rotations).toHaveLength(me.rotations.length + 1);
  });
});

describe('with a year of history', () => {
  const data = buildLargeData(0.1);
  const { profile, notes } = data.schedules[0];
  const evening = [buildSegment('17:00', '22:00')];

  // Each count includes the profile's row, for updatedAt.
  test.each([
    ['a new note', 2, (commands) => commands.saveNote(buildNote({ profileId: profile.id }))],
    ['an edited note', 2, (commands) => commands.saveNote({ ...notes[0], text: 'Edited' })],
    ['a new day', 3, (commands) => commands.assignShift(profile.id, ['2026-07-01'], evening)],
    ['an edited day', 2, (commands) => commands.assignShift(profile.id, ['2026-06-30'], evening)],
  ])('%s changes %i rows', async (_, expectedCount, runCommand) => {
    const { connection, countChangedRows } = await openObservedDatabase();
    const { commands } = await openTestPlanner(data, connection);
    const countBefore = await countChangedRows();

    await runCommand(commands);

    expect((await countChangedRows()) - countBefore).toBe(expectedCount);
  });
});
