import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildPlannerData,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../testing/builders';
import { openProfileEditor } from '../testing/editorActions';
import { renderApp } from '../testing/renderApp';
import { enterText, pressButton } from '../testing/userActions';

const QUESTION = 'How long do you sleep after a night shift?';

function buildUnansweredSchedule(name, shiftType) {
  const rotations = shiftType ? [buildRotation([shiftType, DAY_OFF])] : [];
  return buildSchedule({ profile: { name, recoverySleepMin: null }, rotations });
}

const NIGHT_WORKER_DATA = buildPlannerData([buildUnansweredSchedule('Ann', NIGHT_SHIFT)]);

const waitUntilClosed = () =>
  waitFor(() => expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen());
const readProfile = async (app) => (await app.readStoredData()).schedules[0].profile;

/** Leaves the profile editor open with an unsaved name, under the question. */
async function saveNightRotation() {
  const app = await openProfileEditor('Ann', {
    data: buildPlannerData([buildUnansweredSchedule('Ann')]),
  });
  await enterText('Name', 'Anna');
  await pressButton(/^Rotation/);
  await pressButton(/^2 days, 2 nights, 4 off/);
  await pressButton(/^Day 1, /);
  await pressButton('Save');
  await screen.findByText(QUESTION);
  return app;
}

test('stores the preselected 7 hours', async () => {
  const app = await renderApp({ data: NIGHT_WORKER_DATA });

  await pressButton('Save');

  await waitUntilClosed();
  expect((await readProfile(app)).recoverySleepMin).toBe(420);
});

test('stores None as 0', async () => {
  const app = await renderApp({ data: NIGHT_WORKER_DATA });

  await userEvent.press(await screen.findByRole('radio', { name: 'None' }));
  await pressButton('Save');

  await waitUntilClosed();
  expect((await readProfile(app)).recoverySleepMin).toBe(0);
});

test('does not ask a day worker', async () => {
  await renderApp({ data: buildPlannerData([buildUnansweredSchedule('Ann', DAY_SHIFT)]) });

  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
});

test('asks for each profile in turn', async () => {
  await renderApp({
    data: buildPlannerData(['Ann', 'Bo'].map((name) => buildUnansweredSchedule(name, NIGHT_SHIFT))),
  });

  await pressButton('Save');

  expect(await screen.findByText(/^For Bo\./)).toBeOnTheScreen();
});

test('keeps an answer that was given while the profile editor had unsaved changes', async () => {
  const app = await saveNightRotation();

  await pressButton('Save');
  await waitUntilClosed();
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Add profile' });
  expect(await readProfile(app)).toMatchObject({ name: 'Anna', recoverySleepMin: 420 });
});

test('does not ask again on the tabs after a dismissal in the profile editor', async () => {
  const app = await saveNightRotation();

  await pressButton('Close');
  await waitUntilClosed();
  await pressButton('Cancel');
  await app.answerDialog('Discard');

  await screen.findByRole('button', { name: 'Add profile' });
  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
});
