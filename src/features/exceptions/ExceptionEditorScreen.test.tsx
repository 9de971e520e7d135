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
  openProfileSection,
  readStoredLabels,
  readStoredRotations,
  waitForToast,
} from '../../testing/editorActions';
import { enterText, pressButton, pressControl } from '../../testing/userActions';

const BASE = buildRotation([DAY_SHIFT, DAY_SHIFT, DAY_OFF, DAY_OFF]);
const NIGHTS = buildRotation([NIGHT_SHIFT, DAY_OFF], { effectiveFrom: '2026-05-04', note: 'Ward' });

async function openNewException(rotations: Rotation[] = [BASE]) {
  const app = await openProfileSection('Exceptions', rotations);
  await pressButton('Add exception');
  return app;
}

async function saveUneditedException() {
  const app = await openNewException();
  await pressButton('Save');
  await waitForToast(app);
  return (await readStoredRotations(app))[1];
}

test('copies the active cycle with its anchor', async () => {
  expect(await saveUneditedException()).toMatchObject({
    anchorDate: '2026-03-02',
    cycleLength: 4,
    effectiveUntil: null,
  });
});

test('gives the copied segments new ids', async () => {
  const exception = await saveUneditedException();

  const segmentIds = [...BASE.segments, ...exception.segments].map(({ id }) => id);
  expect(new Set(segmentIds).size).toBe(4);
});

test('copies the cycle that is active on a newly picked first day', async () => {
  const app = await openNewException([BASE, NIGHTS]);

  await app.setPickerValue('First day', '2026-06-01');

  expect(screen.getByRole('button', { name: /^Day 1, Night/ })).toBeOnTheScreen();
});

test('keeps an edited cycle when the first day changes', async () => {
  const app = await openNewException([BASE, NIGHTS]);
  await pressButton(/^Day 4, /);

  await app.setPickerValue('First day', '2026-06-01');

  expect(screen.getByRole('button', { name: /^Day 4, Day/ })).toBeOnTheScreen();
});

test('names the date from which the schedule changes', async () => {
  const app = await openNewException();
  await app.setPickerValue('First day', '2026-03-15');

  await pressButton('Save');

  expect(await waitForToast(app)).toBe('Schedule changes from Sun 15 Mar');
});

test('resumes the earlier cycle after the last day', async () => {
  const app = await openNewException();
  await pressControl('switch', 'Ends on a date');
  await app.setPickerValue('Last day', '2026-03-12');
  await pressButton(/^Day 3, /);
  await pressButton(/^Day 4, /);

  await pressButton('Save');
  await waitForToast(app);

  expect(await readStoredLabels(app, '2026-03-12', '2026-03-14')).toEqual(['Day', 'Off', 'Day']);
});

test('replaces the exception with the same first day after confirmation', async () => {
  const app = await openNewException([BASE, NIGHTS]);
  await app.setPickerValue('First day', '2026-05-04');
  await enterText('Note', 'Other ward');

  await pressButton('Save');
  await app.answerDialog('Replace');
  await waitForToast(app);

  expect((await readStoredRotations(app)).map(({ note }) => note)).toEqual([null, 'Other ward']);
});

test('keeps the segment ids of an edited exception', async () => {
  const app = await openProfileSection('Exceptions', [BASE, NIGHTS]);
  await pressButton(/^From Mon 4 May/);
  await app.setPickerValue('First day', '2026-05-11');

  await pressButton('Save');
  await waitForToast(app);

  const [, exception] = await readStoredRotations(app);
  expect(exception).toMatchObject({ effectiveFrom: '2026-05-11', segments: NIGHTS.segments });
});

test('returns to the list after a deletion', async () => {
  const app = await openProfileSection('Exceptions', [BASE, NIGHTS]);
  await pressButton(/^From Mon 4 May/);

  await pressButton('Delete exception');
  await app.answerDialog('Delete');

  expect(await screen.findByRole('heading', { name: 'No exceptions' })).toBeVisible();
});

test('refuses a note of 501 characters beside its field', async () => {
  const app = await openNewException();
  await enterText('Note', 'x'.repeat(501));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/500/);
  expect(await readStoredRotations(app)).toHaveLength(1);
});

test('shows no cycle settings or weekly hours for a change to one date', async () => {
  await openProfileSection('Exceptions', [BASE, buildOneDayException('2026-03-16', NIGHT_SHIFT)]);

  await pressButton(/^Mon 16 Mar/);

  expect(screen.getByRole('heading', { name: 'Edit exception' })).toBeVisible();
  expect(screen.queryByText(/^Repeats every$|a week on average$/)).toBeNull();
});
