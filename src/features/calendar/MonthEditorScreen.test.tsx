import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildPlannerData,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
} from '../../testing/builders';
import { getCell, getTitle, recordCellRenders } from '../../testing/calendarQueries';
import { readHousehold } from '../../testing/readHousehold';
import { renderApp } from '../../testing/renderApp';
import { pressButton, selectRadio } from '../../testing/userActions';

const SAVE_FAILURE_TOAST = { kind: 'error', title: 'Could not save. Nothing was changed.' };

async function openEditor(data = readHousehold()) {
  const app = await renderApp({ data });
  await pressButton('Paint the month');
  return app;
}

/** Holds every query until the returned function is called. */
function pauseQueries(connection) {
  const { executeQuery } = connection;
  let resumeQueries;
  const resumed = new Promise((resolve) => (resumeQueries = resolve));
  connection.executeQuery = (...query) => resumed.then(() => executeQuery(...query));
  return resumeQueries;
}

function waitForCellName(dayAndMonth, expectedName) {
  return waitFor(() => expect(getCell(dayAndMonth)).toHaveAccessibleName(expectedName));
}

async function assignShift(chipName, dayAndMonth, expectedName) {
  await selectRadio(chipName);
  await userEvent.press(getCell(dayAndMonth));
  await waitForCellName(dayAndMonth, expectedName);
}

test('a tap assigns the selected shift, with haptic feedback', async () => {
  const app = await openEditor();

  await assignShift(/^Late, 13:00/, '16 March', /Late/);

  expect((await app.readStoredData()).schedules[0].rotations.at(-1)).toMatchObject({
    effectiveFrom: '2026-03-16',
    effectiveUntil: '2026-03-16',
    segments: [{ start: '13:00', end: '21:00' }],
  });
  expect(app.haptics).toEqual(['selection']);
});

test('assigning a day shift re-renders only the cell of its date', async () => {
  await openEditor();
  await selectRadio(/^Day/);
  const listRenderedCells = recordCellRenders();

  await userEvent.press(getCell('16 March'));
  await waitForCellName('16 March', /Day/);

  expect(listRenderedCells()).toEqual(['Monday 16 March']);
});

test('applies every one of several taps made before the first write ends', async () => {
  const { connection } = await openEditor(buildPlannerData([buildSchedule()]));
  const resumeQueries = pauseQueries(connection);

  for (const cell of ['2 March', '3 March', '4 March'].map(getCell)) await userEvent.press(cell);
  resumeQueries();

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /March, Day, 07:00/ })).toHaveLength(3),
  );
});

test('"Back to rotation" removes the change from a date', async () => {
  await openEditor();

  await assignShift('Back to rotation', '18 March', /Day/);

  expect(getCell('18 March')).toHaveAccessibleName('Wednesday 18 March, Day, 07:00 to 19:00');
});

test('Undo restores the exception that a tap removed, with its note', async () => {
  const app = await openEditor();
  const original = readHousehold().schedules[0].rotations.find(
    ({ note }) => note === 'Covering a colleague',
  );
  await assignShift('Off', '24 March', /Off/);

  await pressButton('Undo');
  await waitForCellName('24 March', /Late/);

  expect((await app.readStoredData()).schedules[0].rotations).toContainEqual(original);
});

test('says when a tap removes an exception that has a note', async () => {
  const app = await openEditor();

  await assignShift('Off', '24 March', /Off/);

  expect(app.toasts).toEqual([{ kind: 'success', title: 'Note removed. Undo restores it.' }]);
});

test('Undo is disabled until a date has changed', async () => {
  await openEditor();

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a failed write shows an error and leaves nothing to undo', async () => {
  const app = await openEditor();
  app.failures.add('databaseWrite');

  await userEvent.press(getCell('16 March'));

  await waitFor(() => expect(app.toasts).toEqual([SAVE_FAILURE_TOAST]));
  expect(getCell('16 March')).toHaveAccessibleName('Monday 16 March, Off');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a failed Undo can be repeated', async () => {
  const app = await openEditor();
  await assignShift(/^Day/, '16 March', /Day/);
  app.failures.add('databaseWrite');
  await pressButton('Undo');
  await waitFor(() => expect(app.toasts).toEqual([SAVE_FAILURE_TOAST]));
  app.failures.delete('databaseWrite');

  await pressButton('Undo');

  await waitForCellName('16 March', 'Monday 16 March, Off');
});

test('a new shift type is selected for the next tap', async () => {
  const app = await openEditor(
    buildPlannerData([buildSchedule({ rotations: [buildRotation([DAY_SHIFT, DAY_OFF])] })]),
  );
  await pressButton('New shift');
  await app.setPickerValue('Ends', '15:00');
  await userEvent.press(screen.getAllByRole('button', { name: 'Done' })[0]);

  await userEvent.press(getCell('3 March'));

  await waitForCellName('3 March', /Shift, 09:00 to 15:00/);
});

test('Done returns to the calendar on the month last in view', async () => {
  await openEditor();
  await pressButton('Next month');

  await pressButton('Done');

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  expect(getTitle('April 2026')).toBeOnTheScreen();
});

test('asks about recovery sleep after Done, not between taps', async () => {
  const question = 'How long do you sleep after a night shift?';
  await openEditor(buildPlannerData([buildSchedule({ profile: { recoverySleepMin: null } })]));
  await assignShift(/^Night/, '16 March', /Night/);
  expect(screen.queryByText(question)).toBeNull();

  await pressButton('Done');

  expect(await screen.findByText(question)).toBeOnTheScreen();
});

test('with all profiles in view, asks whose month to edit', async () => {
  await renderApp({ data: readHousehold() });
  await selectRadio('All');
  await pressButton('Paint the month');

  await userEvent.press(await screen.findByRole('button', { name: 'Partner' }));

  expect(await screen.findByRole('radio', { name: /^Duty/ })).toBeChecked();
});
