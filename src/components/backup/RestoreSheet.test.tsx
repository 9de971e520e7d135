import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { MAX_FILE_BYTE_COUNT } from '../../backup/fileFormat';
import { serializeBackup } from '../../backup/serializeBackup';
import {
  buildPlannerData,
  buildRotation,
  buildSchedule,
  NIGHT_SHIFT,
} from '../../testing/builders';
import household from '../../testing/fixtures/household.json';
import { readHousehold } from '../../testing/readHousehold';
import { renderApp } from '../../testing/renderApp';
import { pressButton } from '../../testing/userActions';

const HOUSEHOLD_FILE = JSON.stringify(household);
const CURRENT_DATA = buildPlannerData([buildSchedule({ profile: { name: 'Current' } })]);

async function pickBackup(content, { data = CURRENT_DATA, failures = [], ...fileOptions } = {}) {
  const app = await renderApp({ data, failures });
  app.setPickedFile(content, fileOptions);
  if (data.schedules.length > 0)
    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await userEvent.press(screen.getByRole('button', { name: /^Restore a backup/ }));
  return app;
}

test("previews the file's counts beside the current ones", async () => {
  await pickBackup(HOUSEHOLD_FILE);

  expect(await screen.findByLabelText('Profiles: 1 now, 3 in the file')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shifts: 0 now, 22 in the file')).toBeOnTheScreen();
});

test('replaces all data after confirmation', async () => {
  const app = await pickBackup(HOUSEHOLD_FILE);

  await pressButton('Replace all data');
  await app.answerDialog('Replace');

  await waitFor(() => expect(app.toasts).toEqual([{ kind: 'success', title: 'Backup restored' }]));
  expect(await app.readStoredData()).toEqual(readHousehold());
});

test('keeps the data when the confirmation is cancelled', async () => {
  const app = await pickBackup(HOUSEHOLD_FILE);

  await pressButton('Replace all data');
  await app.answerDialog('Cancel');

  expect(await app.readStoredData()).toEqual(CURRENT_DATA);
});

test('keeps the data and says so when the write fails', async () => {
  const app = await pickBackup(HOUSEHOLD_FILE, { failures: ['databaseWrite'] });

  await pressButton('Replace all data');
  await app.answerDialog('Replace');

  await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'error' }]));
  expect(await app.readStoredData()).toEqual(CURRENT_DATA);
});

test('offers a backup of the current data first', async () => {
  const app = await pickBackup(HOUSEHOLD_FILE);

  await pressButton('Back up current data first');

  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  expect(JSON.parse(app.sharedFiles[0].content).profiles).toMatchObject([{ name: 'Current' }]);
});

test('restores from the first-run screen', async () => {
  await pickBackup(HOUSEHOLD_FILE, { data: buildPlannerData() });

  await pressButton('Restore');

  expect(await screen.findByRole('radio', { name: 'Partner' })).toBeOnTheScreen();
});

test('asks about sleep after restoring a night worker without an answer', async () => {
  const rotations = [buildRotation([NIGHT_SHIFT])];
  const backup = buildPlannerData([
    buildSchedule({ profile: { recoverySleepMin: null }, rotations }),
  ]);
  await pickBackup(serializeBackup(backup, 0), { data: buildPlannerData() });

  await pressButton('Restore');

  expect(await screen.findByText('How long do you sleep after a night shift?')).toBeOnTheScreen();
});

test('shows nothing when the picker is cancelled', async () => {
  const app = await pickBackup(null);

  expect([app.toasts, app.getOpenDialog(), screen.queryByText('Restore this backup?')]).toEqual([
    [],
    null,
    null,
  ]);
});

test('names the cause of a truncated file', async () => {
  const app = await pickBackup(HOUSEHOLD_FILE.slice(0, 500));

  expect(await app.findDialog()).toMatchObject({
    title: 'This file is not a valid backup',
    message: expect.stringContaining('cut short'),
  });
});

test('has its own message for a newer version', async () => {
  const app = await pickBackup(JSON.stringify({ ...household, version: 2 }));

  expect((await app.findDialog()).title).toBe('Update the app first');
});

test('refuses an oversized file without reading it', async () => {
  const app = await pickBackup(HOUSEHOLD_FILE, {
    byteCount: MAX_FILE_BYTE_COUNT + 1,
    failures: ['fileRead'],
  });

  expect((await app.findDialog()).message).toContain('larger than 50 MB');
});

test('says so when the file cannot be read', async () => {
  const app = await pickBackup(HOUSEHOLD_FILE, { failures: ['fileRead'] });

  await waitFor(() =>
    expect(app.toasts).toEqual([{ kind: 'error', title: 'Could not read the file' }]),
  );
});
