import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { serializeProfileFile } from '../../backup/profileFile';
import { serializeBackup } from '../../backup/serializeBackup';
import { buildPlannerData } from '../../testing/builders';
import { openProfiles } from '../../testing/editorActions';
import { readHousehold } from '../../testing/readHousehold';
import { pressButton } from '../../testing/userActions';

const household = readHousehold();
const [me, partner, sister] = household.schedules;

async function pickFile(content, options = { data: household }) {
  const app = await openProfiles(options);
  app.setPickedFile(content);
  await pressButton('Import a profile');
  return app;
}

const pickProfile = (schedule, options) => pickFile(serializeProfileFile(schedule, 0), options);

/** Presses `label`, waits for the success toast and returns the stored schedules. */
async function confirmImport(app, label) {
  await pressButton(label);
  await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'success' }]));
  return (await app.readStoredData()).schedules;
}

test('imports a profile on a fresh install', async () => {
  const app = await pickProfile(sister, {});

  expect(await confirmImport(app, 'Import')).toMatchObject([{ rotations: sister.rotations }]);
});

test('leaves the other profiles as they are', async () => {
  const app = await pickProfile(sister, { data: buildPlannerData([me, partner]) });

  expect((await confirmImport(app, 'Import')).slice(0, 2)).toEqual([me, partner]);
});

test('previews what an update removes and writes nothing until it is confirmed', async () => {
  const app = await pickProfile({ ...me, rotations: me.rotations.slice(0, 3) });

  expect(await screen.findByText('Exception: From Mon 4 May')).toBeOnTheScreen();
  expect(await app.readStoredData()).toEqual(household);
});

test('says so when the file has nothing new', async () => {
  await pickProfile(me);

  expect(await screen.findByText('The file has nothing new.')).toBeOnTheScreen();
});

test('warns when the stored profile is more recent than the file', async () => {
  await pickProfile({
    ...me,
    profile: { ...me.profile, travelAfterMin: 5, updatedAt: '2025-12-01T00:00:00Z' },
  });

  expect(await screen.findByText(/changed more recently/)).toBeOnTheScreen();
});

test('removes only the unticked commitments that the file lacks', async () => {
  const app = await pickProfile({ ...me, commitments: [] });

  await userEvent.press(await screen.findByRole('checkbox', { name: /^Keep Swim/ }));
  const [updated] = await confirmImport(app, 'Update');

  expect(updated.commitments).toMatchObject([{ title: 'Dentist' }]);
});

test('adds a stored profile as a new one', async () => {
  const app = await pickProfile(me);

  const schedules = await confirmImport(app, 'Add as new');

  expect(schedules.map(({ profile }) => profile.name)).toEqual([
    'Me',
    'Partner',
    'Sister',
    'Me (2)',
  ]);
});

test('keeps the preview and the data when the update fails', async () => {
  const app = await pickProfile(
    { ...me, rotations: [] },
    { data: household, failures: ['databaseWrite'] },
  );

  await pressButton('Update');

  await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'error' }]));
  expect(screen.getByText('Will be removed')).toBeOnTheScreen();
  expect(await app.readStoredData()).toEqual(household);
});

test('says where a backup belongs', async () => {
  const app = await pickFile(serializeBackup(household, 0));

  expect((await app.findDialog()).message).toContain('Open it in Settings');
});
