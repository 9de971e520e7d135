import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPlannerData, buildSchedule } from '../testing/builders';
import { createFakeServices } from '../testing/createFakeServices';
import { openTestDatabase } from '../testing/openTestDatabase';
import { renderApp } from '../testing/renderApp';
import { App } from './App';

const DATA = buildPlannerData([buildSchedule({ profile: { name: 'Stored' } })]);

test('keeps the splash screen until the data is loaded', async () => {
  const fakes = createFakeServices();

  await render(<App services={{ ...fakes.services, openDatabase: () => new Promise(() => {}) }} />);

  expect(fakes.isSplashScreenVisible()).toBe(true);
});

test('clears cached files at start', async () => {
  const { services } = createFakeServices();
  const clearCachedFiles = jest.spyOn(services.files, 'clearCachedFiles');

  await render(<App services={services} />);

  await screen.findByText('No profiles yet');
  expect(clearCachedFiles).toHaveBeenCalledTimes(1);
});

test('opens the stored data on Retry after the database failed to open', async () => {
  const app = await renderApp({ data: DATA, failures: ['databaseOpen'] });
  app.failures.delete('databaseOpen');

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect((await screen.findAllByText('Stored')).length).toBeGreaterThan(0);
});

test('says so when Retry fails too', async () => {
  const app = await renderApp({ failures: ['databaseOpen'] });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'error' }]));
});

test('refuses a database from a newer version', async () => {
  const connection = await openTestDatabase();
  await connection.executeQuery('PRAGMA user_version = 999', []);

  await renderApp({ connection });

  expect(screen.getByText('Update the app to continue')).toBeOnTheScreen();
});

test('opens the calendar when the widget is tapped', async () => {
  const app = await renderApp({ data: DATA });
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  await app.tapWidget();

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});
