import { screen } from '@testing-library/react-native';

import type { Rotation } from '../../domain/types';
import {
  buildOneDayException,
  buildRotation,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import {
  openDayChange,
  readStoredLabels,
  readStoredRotations,
  waitForToast,
} from '../../testing/editorActions';
import { enterText, pressButton } from '../../testing/userActions';

const BASE = buildRotation([DAY_SHIFT, DAY_SHIFT, DAY_OFF, DAY_OFF]);
const COVER = { ...buildOneDayException('2026-03-16', NIGHT_SHIFT), note: 'Cover' };

async function enterLeave(rotations: Rotation[] = [BASE]) {
  const app = await openDayChange(rotations, 'Saturday 14 March', 'Leave');
  await app.setPickerValue('Last day', '2026-03-18');
  return app;
}

test('shows the length of the leave and the first shift after it', async () => {
  await enterLeave();

  expect(screen.getByText('5 days off, instead of 3 shifts')).toBeVisible();
  expect(screen.getByText('Back on Thu 19 Mar: Day, 07:00')).toBeVisible();
});

test('stores the dates and the trimmed note', async () => {
  const app = await enterLeave();
  await enterText('Note', ' Spain ');

  await pressButton('Save');
  await waitForToast(app);

  expect((await readStoredRotations(app))[1]).toMatchObject({
    effectiveFrom: '2026-03-14',
    effectiveUntil: '2026-03-18',
    note: 'Spain',
    segments: [],
  });
});

test('keeps the length when the first day moves past the last', async () => {
  const app = await enterLeave();

  await app.setPickerValue('First day', '2026-04-01');

  expect(screen.getByLabelText('Last day')).toHaveDisplayValue('2026-04-05');
});

test('refuses a last day before the first', async () => {
  const app = await enterLeave();
  await app.setPickerValue('Last day', '2026-03-13');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The last day cannot be before the first day',
  );
  expect(await readStoredRotations(app)).toHaveLength(1);
});

test('names the changed day that it replaces, with its note', async () => {
  const app = await enterLeave([BASE, COVER]);

  await pressButton('Save');

  expect((await app.findDialog()).message).toMatch(/Mon 16 Mar.*“Cover”/);
});

test('replaces a changed day after confirmation', async () => {
  const app = await enterLeave([BASE, COVER]);

  await pressButton('Save');
  await app.answerDialog('Replace');
  await waitForToast(app);

  expect(await readStoredLabels(app, '2026-03-16', '2026-03-16')).toEqual(['Off']);
});

test('changes nothing when the replacement is cancelled', async () => {
  const app = await enterLeave([BASE, COVER]);

  await pressButton('Save');
  await app.answerDialog('Cancel');

  expect(await readStoredLabels(app, '2026-03-15', '2026-03-16')).toEqual(['Day', 'Night']);
});

test('keeps the input when the write fails', async () => {
  const app = await enterLeave();
  app.failures.add('databaseWrite');

  await pressButton('Save');

  expect(await waitForToast(app)).toBe('Could not save. Nothing was changed.');
  expect(screen.getByLabelText('Last day')).toHaveDisplayValue('2026-03-18');
});

describe('without a rotation', () => {
  const ENTERED_DAY = buildOneDayException('2026-03-10', DAY_SHIFT);

  test('previews the days after the leave as not entered', async () => {
    await enterLeave([ENTERED_DAY]);

    expect(screen.getByRole('img', { name: 'Thursday 19 March, Not entered' })).toBeVisible();
  });

  test('warns that the unknown days before the leave become free', async () => {
    await enterLeave([ENTERED_DAY]);

    expect(screen.getByText(/^Nothing is entered for 11–13 Mar\./)).toBeVisible();
  });
});
