import { screen } from '@testing-library/react-native';

import { createDateRange, listDates } from '../../domain/dates';
import { buildOneDayException, buildRotation, DAY_OFF, DAY_SHIFT } from '../../testing/builders';
import { openProfileSection, readStoredRotations } from '../../testing/editorActions';
import { pressButton } from '../../testing/userActions';

const BASE = buildRotation([DAY_SHIFT, DAY_OFF]);
const LEAVE = buildRotation([DAY_OFF], {
  effectiveFrom: '2026-03-18',
  effectiveUntil: '2026-03-21',
  note: 'Spain',
});

test('offers leave and an exception when there are none', async () => {
  await openProfileSection('Exceptions', [BASE]);

  expect(screen.getByRole('heading', { name: 'No exceptions' })).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^Add (leave|exception)$/ })).toHaveLength(2);
});

test('folds past exceptions away', async () => {
  const pastDays = listDates(createDateRange('2020-01-01', 1000)).map((date) =>
    buildOneDayException(date, DAY_OFF),
  );

  await openProfileSection('Exceptions', [BASE, ...pastDays, LEAVE]);

  expect(await screen.findByRole('button', { name: 'Past (1000)' })).toBeCollapsed();
  expect(screen.getAllByRole('button', { name: /^Delete / })).toHaveLength(1);
});

test('shows past exceptions on request', async () => {
  await openProfileSection('Exceptions', [BASE, buildOneDayException('2025-12-25', DAY_OFF)]);

  await pressButton('Past (1)');

  expect(await screen.findByRole('button', { name: 'Thu 25 Dec 2025, Off' })).toBeOnTheScreen();
});

test('opens leave in the leave editor', async () => {
  await openProfileSection('Exceptions', [BASE, LEAVE]);

  await pressButton('18–21 Mar, 4 days off, Spain');

  expect(screen.getByRole('heading', { name: 'Edit leave' })).toBeVisible();
});

test('deletes an exception after confirmation', async () => {
  const app = await openProfileSection('Exceptions', [BASE, LEAVE]);

  await pressButton('Delete 18–21 Mar');
  await app.answerDialog('Delete');

  expect(await screen.findByRole('heading', { name: 'No exceptions' })).toBeVisible();
  expect(await readStoredRotations(app)).toMatchObject([{ id: BASE.id }]);
});

test('keeps an exception when the deletion is cancelled', async () => {
  const app = await openProfileSection('Exceptions', [BASE, LEAVE]);

  await pressButton('Delete 18–21 Mar');
  await app.answerDialog('Cancel');

  expect(await readStoredRotations(app)).toHaveLength(2);
});
