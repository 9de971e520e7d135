import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { expandShifts } from '../../domain/shifts';
import { openDayDetail } from '../../testing/openDayDetail';
import { readHousehold } from '../../testing/readHousehold';

async function readLabels(app, date) {
  const [schedule] = (await app.readStoredData()).schedules;
  return expandShifts(schedule, { from: date, to: date }).map(({ segment }) => segment.label);
}

test('names the profile, the cycle day and the zone', async () => {
  await openDayDetail(readHousehold(), 'Thursday 12 March');

  expect(screen.getByText('Me · day 3 of 8 · London')).toBeOnTheScreen();
});

test('shows the end date of an overnight shift', async () => {
  await openDayDetail(readHousehold(), 'Thursday 12 March');

  expect(screen.getByText('19:00 – Fri 13 Mar 07:00')).toBeOnTheScreen();
});

test('shows a shift that runs in from the night before', async () => {
  await openDayDetail(readHousehold(), 'Saturday 14 March');

  expect(screen.getByText('Fri 19:00 – Sat 14 Mar 07:00')).toBeOnTheScreen();
});

test('shows the elapsed duration of a shift across a clock change', async () => {
  await openDayDetail(readHousehold(), 'Saturday 28 March');

  expect(screen.getByText('11 h')).toBeOnTheScreen();
});

test('says when the clocks change', async () => {
  await openDayDetail(readHousehold(), 'Sunday 29 March');

  expect(screen.getByText(/clocks change, 23 h day/)).toBeOnTheScreen();
});

test('shows the note of leave', async () => {
  await openDayDetail(readHousehold(), 'Thursday 19 March');

  expect(screen.getByText('Annual leave')).toBeOnTheScreen();
});

test('takes a day off with one tap', async () => {
  const app = await openDayDetail(readHousehold(), 'Thursday 12 March');

  await userEvent.press(screen.getByRole('radio', { name: 'Off' }));

  await screen.findByText('Day off');
  expect(await readLabels(app, '2026-03-12')).toEqual([]);
});

test('offers the shifts of a later rotation on request', async () => {
  await openDayDetail(readHousehold(), 'Thursday 12 March');

  await userEvent.press(screen.getByRole('button', { name: 'More shifts' }));

  expect(screen.getByRole('radio', { name: 'Early, 06:00 to 14:00' })).toBeOnTheScreen();
});

test('keeps the day and says so when the write fails', async () => {
  const app = await openDayDetail(readHousehold(), 'Thursday 12 March');
  app.failures.add('databaseWrite');

  await userEvent.press(screen.getByRole('radio', { name: 'Off' }));

  await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'error' }]));
  expect(await readLabels(app, '2026-03-12')).toEqual(['Night']);
});

test('returns one day of leave to the rotation', async () => {
  const app = await openDayDetail(readHousehold(), 'Thursday 19 March');

  await userEvent.press(screen.getByRole('button', { name: 'Back to rotation' }));

  await waitFor(() => expect(app.toasts).toHaveLength(1));
  expect(await readLabels(app, '2026-03-19')).toEqual(['Day']);
});

test("asks before a change removes an exception's note", async () => {
  const app = await openDayDetail(readHousehold(), 'Tuesday 24 March');

  await userEvent.press(screen.getByRole('button', { name: 'Back to rotation' }));

  expect((await app.findDialog()).message).toContain('Covering a colleague');
});

test('groups the day by person with all profiles in view', async () => {
  await openDayDetail(readHousehold(), 'Thursday 12 March', 'All');

  expect(screen.getByRole('button', { name: 'Sister, Day 4 of 7 · Madrid' })).toBeOnTheScreen();
});

test('asks whose note it is with all profiles in view', async () => {
  await openDayDetail(readHousehold(), 'Thursday 12 March', 'All');

  await userEvent.press(screen.getByRole('button', { name: 'Add note' }));

  expect(await screen.findByText('Whose note is it?')).toBeOnTheScreen();
});
