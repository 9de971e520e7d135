import { screen } from '@testing-library/react-native';

import { buildOneDayException, buildRotation, DAY_OFF, DAY_SHIFT } from '../../testing/builders';
import {
  openDayChange,
  readStoredLabels,
  readStoredRotations,
  waitForToast,
} from '../../testing/editorActions';
import { pressButton, selectRadio } from '../../testing/userActions';

const BASE = buildRotation([DAY_SHIFT, DAY_SHIFT, DAY_OFF, DAY_OFF]);

const openSwap = () => openDayChange([BASE], 'Saturday 14 March', 'Swap');

test('shows both days before and after', async () => {
  await openSwap();

  await selectRadio(/^Monday 16 March/);

  expect(
    screen.getByLabelText('Saturday 14 March. Now: Day, 07:00 to 19:00. After the swap: Off'),
  ).toBeVisible();
  expect(
    screen.getByLabelText('Monday 16 March. Now: Off. After the swap: Day, 07:00 to 19:00'),
  ).toBeVisible();
});

test('exchanges the two days and no other', async () => {
  const app = await openSwap();
  await selectRadio(/^Monday 16 March/);

  await pressButton('Save');
  await waitForToast(app);

  const labels = await readStoredLabels(app, '2026-03-14', '2026-03-18');
  expect(labels).toEqual(['Off', 'Day', 'Day', 'Off', 'Day']);
});

test('swaps with a day of another month', async () => {
  const app = await openSwap();
  await pressButton('Next month');
  await selectRadio(/^Wednesday 1 April/);

  await pressButton('Save');

  expect(await waitForToast(app)).toBe('Swapped 14 Mar and 1 Apr');
});

test('asks for the other day', async () => {
  await openSwap();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Tap the day to swap with');
});

test('refuses two days with the same shift', async () => {
  const app = await openSwap();
  await selectRadio(/^Sunday 15 March/);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Both days have the same shift/);
  expect(await readStoredRotations(app)).toHaveLength(1);
});

test("asks before the swap removes an exception's note", async () => {
  const cover = { ...buildOneDayException('2026-03-16', DAY_SHIFT), note: 'Cover' };
  const app = await openDayChange([BASE, cover], 'Monday 16 March', 'Swap');
  await selectRadio(/^Tuesday 17 March/);

  await pressButton('Save');

  expect((await app.findDialog()).message).toBe('This also removes “Cover”.');
});

test('refuses a day that is not entered yet', async () => {
  await openDayChange([buildOneDayException('2026-03-14', DAY_SHIFT)], 'Saturday 14 March', 'Swap');

  await selectRadio('Monday 16 March, Not entered');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing is entered for that day/);
});
