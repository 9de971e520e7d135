import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { parseBackup } from '../../backup/parseBackup';
import { readHousehold } from '../../testing/readHousehold';
import { renderApp } from '../../testing/renderApp';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  return app;
}

test('takes the first settings from the device', async () => {
  await openSettings({ weekStart: 0, hour24: false });

  expect(screen.getByRole('radio', { name: 'Sunday' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '12-hour' })).toBeChecked();
});

test.each([
  ['Sunday', { weekStart: 0, hour24: true }],
  ['12-hour', { weekStart: 1, hour24: false }],
])('stores the choice of %s without a profile', async (name, expectedSettings) => {
  const app = await openSettings();

  await userEvent.press(screen.getByRole('radio', { name }));

  await screen.findByRole('radio', { name, checked: true });
  expect((await app.readStoredData()).settings).toEqual(expectedSettings);
});

test('keeps the setting and says so when the write fails', async () => {
  const app = await openSettings({ failures: ['databaseWrite'] });

  await userEvent.press(screen.getByRole('radio', { name: 'Sunday' }));

  await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'error' }]));
  expect(screen.getByRole('radio', { name: 'Monday' })).toBeChecked();
});

test('says that a backup is unencrypted and needed for a new phone', async () => {
  await openSettings();

  expect(screen.getByText(/new phone needs a backup file.*not encrypted/)).toBeOnTheScreen();
});

test('shares a backup that holds all data', async () => {
  const app = await openSettings({ data: readHousehold() });

  await userEvent.press(screen.getByRole('button', { name: /^Back up/ }));

  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  const bytes = new TextEncoder().encode(app.sharedFiles[0].content);
  expect(parseBackup(bytes)).toEqual({ ok: true, data: readHousehold() });
});

test('shares nothing when the backup cannot be written', async () => {
  const app = await openSettings({ data: readHousehold(), failures: ['fileWrite'] });

  await userEvent.press(screen.getByRole('button', { name: /^Back up/ }));

  await waitFor(() =>
    expect(app.toasts).toEqual([{ kind: 'error', title: 'Could not create file' }]),
  );
  expect(app.sharedFiles).toEqual([]);
});
