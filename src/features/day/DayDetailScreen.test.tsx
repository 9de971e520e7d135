import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildOneDayException,
  buildPlannerData,
  buildSchedule,
  DAY_SHIFT,
} from '../../testing/builders';
import { readStoredLabels } from '../../testing/editorActions';
import { openDayDetail } from '../../testing/openDayDetail';
import { readHousehold } from '../../testing/readHousehold';
import { renderApp } from '../../testing/renderApp';
import { pressButton, selectRadio } from '../../testing/userActions';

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

  await selectRadio('Off');

  await screen.findByText('Day off');
  expect(await readStoredLabels(app, '2026-03-12', '2026-03-12')).toEqual(['Off']);
});

test('offers the shifts of a later rotation on request', async () => {
  await openDayDetail(readHousehold(), 'Thursday 12 March');

  await pressButton('More shifts');

  expect(screen.getByRole('radio', { name: 'Early, 06:00 to 14:00' })).toBeOnTheScreen();
});

test('keeps the day and says so when the write fails', async () => {
  const app = await openDayDetail(readHousehold(), 'Thursday 12 March');
  app.failures.add('databaseWrite');

  await selectRadio('Off');

  await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'error' }]));
  expect(await readStoredLabels(app, '2026-03-12', '2026-03-12')).toEqual(['Night']);
});

test('returns one day of leave to the rotation', async () => {
  const app = await openDayDetail(readHousehold(), 'Thursday 19 March');

  await pressButton('Back to rotation');

  await waitFor(() => expect(app.toasts).toHaveLength(1));
  expect(await readStoredLabels(app, '2026-03-19', '2026-03-19')).toEqual(['Day']);
});

test("asks before a change removes an exception's note", async () => {
  const app = await openDayDetail(readHousehold(), 'Tuesday 24 March');

  await pressButton('Back to rotation');

  expect((await app.findDialog()).message).toContain('Covering a colleague');
});

test('groups the day by person with all profiles in view', async () => {
  await openDayDetail(readHousehold(), 'Thursday 12 March', 'All');

  expect(screen.getByRole('button', { name: 'Sister, Day 4 of 7 · Madrid' })).toBeOnTheScreen();
});

test('asks whose note it is with all profiles in view', async () => {
  await openDayDetail(readHousehold(), 'Thursday 12 March', 'All');

  await pressButton('Add note');

  expect(await screen.findByText('Whose note is it?')).toBeOnTheScreen();
});

test('offers no change on a date before 1980', async () => {
  await renderApp({ data: readHousehold(), now: '1980-01-02T10:00Z' });

  await pressButton(/^Monday 31 December/);

  expect(await screen.findByText('Only dates from 1980 to 2100 can be changed.')).toBeOnTheScreen();
  expect(screen.queryByText('Change this day')).toBeNull();
});

describe('without a rotation', () => {
  const data = buildPlannerData([
    buildSchedule({ rotations: [buildOneDayException('2026-03-12', DAY_SHIFT)] }),
  ]);

  test('does not call an entered day changed', async () => {
    await openDayDetail(data, 'Thursday 12 March');

    expect(screen.getByText('A · London')).toBeOnTheScreen();
  });

  test('offers no swap on a day that is not entered', async () => {
    await openDayDetail(data, 'Friday 13 March');

    expect(screen.queryByRole('button', { name: 'Swap' })).toBeNull();
  });
});

test('keeps an editor that opens while the sheet is closing', async () => {
  await openDayDetail(readHousehold(), 'Thursday 12 March');
  const addNoteButton = screen.getByRole('button', { name: 'Add note' });

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await fireEvent.press(addNoteButton);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('heading', { name: 'New note' })).toBeOnTheScreen();
});
