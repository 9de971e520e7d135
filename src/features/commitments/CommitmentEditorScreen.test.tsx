import { screen, waitFor } from '@testing-library/react-native';

import {
  buildCommitment,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { openDayDetail } from '../../testing/openDayDetail';
import { openProfileEditor } from '../../testing/editorActions';
import { enterText, pressButton, pressControl, selectRadio } from '../../testing/userActions';

const schedule = buildSchedule({
  rotations: [buildRotation([NIGHT_SHIFT])],
  commitments: [buildCommitment()],
});

/** Edits "Dentist", from 10:00 to 11:00 on Thursday 2026-03-12. */
async function openEditor({ settings, ...options } = {}) {
  const app = await openProfileEditor('A', {
    data: buildPlannerData([schedule], settings),
    ...options,
  });
  await pressButton(/^Commitments/);
  await pressButton(/^Dentist/);
  return app;
}

/** Saves, waits for the toast and returns the stored commitments. */
async function saveCommitment(app) {
  await pressButton('Save');
  await waitFor(() => expect(app.toasts).toEqual([{ kind: 'success', title: 'Commitment saved' }]));
  return (await app.readStoredData()).schedules[0].commitments;
}

const selectWeekly = () => selectRadio('Weekly');

test('creates a public commitment on the date of Day detail', async () => {
  const app = await openDayDetail(
    buildPlannerData([{ ...schedule, commitments: [] }]),
    'Friday 20 March',
  );

  await pressButton('Add commitment');
  await enterText('Title', 'Lunch');

  expect(await saveCommitment(app)).toMatchObject([
    { title: 'Lunch', start: '2026-03-20T10:00', isPrivate: false },
  ]);
});

test('keeps the length when the start moves', async () => {
  const app = await openEditor({ timeZone: 'America/Toronto' });

  await app.setPickerValue('Start date', '2026-01-15');

  expect(await saveCommitment(app)).toMatchObject([
    { start: '2026-01-15T10:00', end: '2026-01-15T11:00' },
  ]);
});

test('saves weekdays and a last date', async () => {
  const app = await openEditor();

  await selectWeekly();
  await pressControl('checkbox', 'Monday');
  await pressControl('switch', 'Stops repeating');
  await app.setPickerValue('Last date', '2026-05-01');

  expect(await saveCommitment(app)).toMatchObject([
    { repeatWeekdays: [1, 4], untilDate: '2026-05-01' },
  ]);
});

test('saves a note and the private flag', async () => {
  const app = await openEditor();

  await enterText('Note', 'Bring the referral');
  await pressControl('switch', 'Private');

  expect(await saveCommitment(app)).toMatchObject([
    { note: 'Bring the referral', isPrivate: true },
  ]);
});

test.each([
  [0, 'Sunday'],
  [1, 'Monday'],
])('orders the weekdays for week start %i', async (weekStart, expectedName) => {
  await openEditor({ settings: { weekStart } });

  await selectWeekly();

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(expectedName);
});

test('shows a notice while the commitment overlaps a shift', async () => {
  const app = await openEditor();
  expect(screen.queryByText(/^Overlaps/)).not.toBeOnTheScreen();

  await app.setPickerValue('End time', '19:30');

  expect(screen.getByText(/^Overlaps Night on Thu 12 Mar/)).toBeOnTheScreen();
});

test.each([
  ['Title', ' ', 'Enter a title of 1 to 80 characters'],
  ['End date', '2026-03-11', 'The end must be after the start'],
  ['End date', '2028-03-11', 'A one-off commitment can last up to 366 days'],
])('refuses the %s "%s"', async (label, text, expectedMessage) => {
  const app = await openEditor();

  await enterText(label, text);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect((await app.readStoredData()).schedules).toEqual([schedule]);
});

test('keeps the input when the save fails', async () => {
  const app = await openEditor({ failures: ['databaseWrite'] });

  await enterText('Title', 'Doctor');
  await pressButton('Save');

  await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'error' }]));
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Doctor');
});

test('asks before discarding a change', async () => {
  const app = await openEditor();

  await enterText('Title', 'Doctor');
  await pressButton('Cancel');

  expect((await app.findDialog()).title).toBe('Discard changes?');
});

test('deletes the commitment after confirmation', async () => {
  const app = await openEditor();

  await pressButton('Delete commitment');
  await app.answerDialog('Delete');

  expect(await screen.findByText('No commitments')).toBeOnTheScreen();
});

test('says that an edit of a weekly commitment applies to every week', async () => {
  const commitments = [buildCommitment({ repeatWeekdays: [4] })];
  await openDayDetail(buildPlannerData([buildSchedule({ commitments })]), 'Thursday 19 March');

  await pressButton(/^Dentist, /);

  expect(screen.getByText('Changes apply to every week, past ones too.')).toBeVisible();
});

test('stores and shows 15 January as the 15th on a device in America/Toronto', async () => {
  const app = await openEditor({ timeZone: 'America/Toronto', now: '2026-01-10T12:00Z' });

  await app.setPickerValue('Start date', '2026-01-15');

  expect(await saveCommitment(app)).toMatchObject([{ start: '2026-01-15T10:00' }]);
  expect(await screen.findByRole('button', { name: /^Dentist.*Thu 15 Jan/ })).toBeOnTheScreen();
});
