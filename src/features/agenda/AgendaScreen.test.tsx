import { screen, userEvent } from '@testing-library/react-native';

import { buildPlannerData, buildRotation, buildSchedule, DAY_SHIFT } from '../../testing/builders';
import { readHousehold } from '../../testing/readHousehold';
import { renderApp } from '../../testing/renderApp';

async function openAgenda(data, options = {}) {
  const app = await renderApp({ data, ...options });
  await userEvent.press(screen.getByRole('tab', { name: 'Agenda' }));
  return app;
}

function buildDailyWorker(profile = {}, settings = {}) {
  const schedule = buildSchedule({ profile, rotations: [buildRotation([DAY_SHIFT])] });
  return buildPlannerData([schedule], settings);
}

test('offers to create a profile when there is none', async () => {
  await openAgenda(undefined);

  expect(screen.getByRole('button', { name: 'Create profile' })).toBeOnTheScreen();
});

test('shows a shift with its end day', async () => {
  await openAgenda(readHousehold());

  expect(
    screen.getByLabelText('Thursday 12 March, Me, Night, 19:00 – Fri 07:00'),
  ).toBeOnTheScreen();
});

test("labels a zone that differs from the device's", async () => {
  await openAgenda(buildDailyWorker({ timeZone: 'Europe/Madrid' }));

  expect(
    screen.getByLabelText('Thursday 12 March, A, Day, 07:00–19:00 · Madrid time'),
  ).toBeOnTheScreen();
});

test('follows the 12-hour setting', async () => {
  await openAgenda(buildDailyWorker({}, { hour24: false }));

  expect(screen.getByLabelText('Thursday 12 March, A, Day, 7:00 am–7:00 pm')).toBeOnTheScreen();
});

test('offers to show everyone when no profile is selected', async () => {
  await openAgenda(buildDailyWorker());

  await userEvent.press(screen.getByRole('checkbox', { name: 'A' }));

  expect(screen.getByRole('button', { name: 'Show everyone' })).toBeOnTheScreen();
});

test('hides the entries of a deselected profile', async () => {
  await openAgenda(readHousehold());

  await userEvent.press(screen.getByRole('checkbox', { name: 'Sister' }));

  expect(screen.queryAllByLabelText(/, Sister, /)).toEqual([]);
});

test('opens Day detail from a row', async () => {
  await openAgenda(buildDailyWorker());

  await userEvent.press(screen.getByLabelText(/^Friday 13 March, A, Day/));

  expect(await screen.findByText('A · London')).toBeOnTheScreen();
});

test('advances to the new date on return to the foreground', async () => {
  const app = await openAgenda(buildDailyWorker());

  await app.returnToForeground({ now: '2026-03-13T00:01Z' });

  expect(screen.getByRole('heading', { name: 'Today, Friday 13 March' })).toBeOnTheScreen();
});
