import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlannerData, buildSchedule } from '../../testing/builders';
import { renderCompare } from '../../testing/renderCompare';
import { pressButton } from '../../testing/userActions';

/** By default opens the household's window on Saturday 14 March, 14:00–22:30 in London. */
async function openSaveForm(options = {}, windowName = /^Longest time together/) {
  const app = await renderCompare(options);
  await pressButton(windowName);
  await pressButton(/^Save as commitment/);
  return app;
}

async function enterTitle(title) {
  await fireEvent.changeText(screen.getByLabelText('Title'), title);
}

async function readCommitmentTimes(app, title) {
  const { schedules } = await app.readStoredData();
  return schedules.flatMap(({ profile, commitments }) =>
    commitments
      .filter((commitment) => commitment.title === title)
      .map(({ start, end }) => [profile.name, start, end]),
  );
}

test('saves the window for everyone compared, each in their own zone', async () => {
  const app = await openSaveForm();
  await enterTitle('Picnic');

  await pressButton('Save');

  await waitFor(() =>
    expect(app.toasts).toEqual([{ kind: 'success', title: 'Saved for 3 people' }]),
  );
  expect(await readCommitmentTimes(app, 'Picnic')).toEqual([
    ['Me', '2026-03-14T14:00', '2026-03-14T22:30'],
    ['Partner', '2026-03-14T14:00', '2026-03-14T22:30'],
    ['Sister', '2026-03-14T15:00', '2026-03-14T23:30'],
  ]);
});

test('leaves the rest of the window free when a part is saved', async () => {
  const app = await openSaveForm();
  await app.setPickerValue('Starts', '19:00');

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^Saturday 14 March, 14:00–19:00/ }),
  ).toBeVisible();
});

test('refuses a time outside the window', async () => {
  const app = await openSaveForm();
  await app.setPickerValue('Starts', '13:00');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Pick a time within 14:00–22:30');
  expect(await readCommitmentTimes(app, 'Time together')).toEqual([]);
});

test('refuses a blank title', async () => {
  await openSaveForm();
  await enterTitle('  ');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title of 1 to 80 characters');
});

test('keeps the input and saves for no one when the write fails', async () => {
  const app = await openSaveForm();
  await enterTitle('Picnic');
  app.failures.add('databaseWrite');

  await pressButton('Save');

  await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'error' }]));
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Picnic');
  expect(await readCommitmentTimes(app, 'Picnic')).toEqual([]);
});

test('asks before it discards a typed title', async () => {
  const app = await openSaveForm();
  await enterTitle('Picnic');

  await pressButton('Cancel');
  await app.answerDialog('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Picnic');
});

test('says when a repeated hour extends the commitment', async () => {
  // 02:30 in Lagos is 01:30Z, the second 01:30 in London on 25 October.
  const data = buildPlannerData([
    buildSchedule({ profile: { sleepStart: '04:00', sleepEnd: '12:00' } }),
    buildSchedule({
      profile: { timeZone: 'Africa/Lagos', sleepStart: '02:30', sleepEnd: '10:00' },
    }),
  ]);

  await openSaveForm({ data, now: '2026-10-24T09:00Z' }, /^Saturday 24 October, 12:00/);

  expect(screen.getByText(/also covers part of the repeated hour/)).toBeVisible();
  expect(screen.getByText('Sat 24 Oct, 12:00 – Sun 02:00 · London time')).toBeVisible();
});
