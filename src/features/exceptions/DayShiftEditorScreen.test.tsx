import { screen, userEvent } from '@testing-library/react-native';

import { buildRotation, DAY_OFF, DAY_SHIFT } from '../../testing/builders';
import {
  openDayChange,
  pressButton,
  readStoredRotations,
  waitForToast,
} from '../../testing/editorActions';

const BASE = buildRotation([DAY_SHIFT, DAY_SHIFT, DAY_OFF, DAY_OFF]);

const openOtherTimes = () => openDayChange([BASE], 'Saturday 14 March', 'Other times…');

test('stores other times as a one-day exception', async () => {
  const app = await openOtherTimes();
  await app.setPickerValue('Ends', '15:00');

  await pressButton('Save');
  await waitForToast(app);

  expect((await readStoredRotations(app))[1]).toMatchObject({
    effectiveFrom: '2026-03-14',
    effectiveUntil: '2026-03-14',
    segments: [{ start: '07:00', end: '15:00', label: 'Day' }],
  });
});

test('stores a chosen colour', async () => {
  const app = await openOtherTimes();
  await userEvent.press(screen.getByRole('radio', { name: 'Violet' }));

  await pressButton('Save');
  await waitForToast(app);

  expect((await readStoredRotations(app))[1].segments).toMatchObject([{ color: 'violet' }]);
});

test('adds a second shift after the first', async () => {
  const app = await openDayChange([BASE], 'Saturday 14 March', 'Add a shift');

  await pressButton('Save');
  await waitForToast(app);

  const [, { segments }] = await readStoredRotations(app);
  expect(segments).toMatchObject([{ start: '07:00' }, { start: '20:00' }]);
});

test('offers no fourth shift', async () => {
  await openOtherTimes();

  await pressButton('Add a second shift');
  await pressButton('Add a third shift');

  expect(screen.queryByRole('button', { name: /^Add a \w+ shift/ })).toBeNull();
});

test('removes the chosen shift', async () => {
  await openDayChange([BASE], 'Saturday 14 March', 'Add a shift');

  await pressButton('Remove shift 1');

  expect(screen.getByLabelText('Starts')).toHaveDisplayValue('20:00');
});

test('shows the length of a shift over 24 hours', async () => {
  await openOtherTimes();

  await userEvent.press(screen.getByRole('switch', { name: 'Longer than 24 hours' }));

  expect(screen.getByText('36 h')).toBeVisible();
});

test('refuses overlapping shifts', async () => {
  const app = await openOtherTimes();
  await pressButton('Add a second shift');
  await userEvent.press(screen.getAllByRole('switch', { name: 'Longer than 24 hours' })[0]);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Shifts on the same day cannot overlap');
  expect(await readStoredRotations(app)).toHaveLength(1);
});

test('warns about an overlap with the next day', async () => {
  const app = await openOtherTimes();

  await app.setPickerValue('Starts', '22:00');

  expect(screen.getByText(/^This runs into the next day’s shift/)).toBeVisible();
});
