import { screen, userEvent } from '@testing-library/react-native';

import {
  buildOneDayException,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
} from '../../testing/builders';
import { openDayChange, readStoredRotations, waitForToast } from '../../testing/editorActions';
import { openDayDetail } from '../../testing/openDayDetail';
import { pressButton, pressControl, selectRadio } from '../../testing/userActions';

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
  await selectRadio('Violet');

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

  await pressControl('switch', 'Longer than 24 hours');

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

test("asks before the rotation's own times remove an exception's note", async () => {
  const shortDay = [buildSegment('07:00', '15:00', { label: 'Day' })];
  const exception = { ...buildOneDayException('2026-03-14', shortDay), note: 'Dentist' };
  const app = await openDayChange([BASE, exception], 'Saturday 14 March', 'Other times…');
  await app.setPickerValue('Ends', '19:00');

  await pressButton('Save');

  expect((await app.findDialog()).message).toBe('This also removes “Dentist”.');
});

test("names the profile's zone when it is not the device's", async () => {
  const schedule = buildSchedule({ profile: { timeZone: 'Asia/Tokyo' }, rotations: [BASE] });
  await openDayDetail(buildPlannerData([schedule]), 'Saturday 14 March');

  await pressButton('Other times…');

  expect(screen.getByText(/Changes this date only · Tokyo/)).toBeVisible();
});
