import { screen } from '@testing-library/react-native';

import { buildCommitment, buildPlannerData, buildSchedule } from '../../testing/builders';
import { openProfileEditor } from '../../testing/editorActions';
import { enterText, pressButton } from '../../testing/userActions';

async function openCommitments(commitments) {
  await openProfileEditor('A', { data: buildPlannerData([buildSchedule({ commitments })]) });
  await pressButton(/^Commitments/);
}

test('explains commitments when there is none', async () => {
  await openCommitments([]);

  expect(await screen.findByText('No commitments')).toBeOnTheScreen();
});

test('gives the times and privacy of a commitment', async () => {
  await openCommitments([buildCommitment({ isPrivate: true })]);

  expect(
    await screen.findByRole('button', { name: 'Dentist, Thu 12 Mar · 10:00–11:00, private' }),
  ).toBeOnTheScreen();
});

test('hides past commitments until they are expanded', async () => {
  await openCommitments([buildCommitment({ start: '2026-02-02T10:00', end: '2026-02-02T11:00' })]);
  expect(screen.queryByText('Dentist')).not.toBeOnTheScreen();

  await pressButton('Past (1)');

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

test('shows a commitment after it is added', async () => {
  await openCommitments([]);

  await pressButton('Add commitment');
  await enterText('Title', 'Yoga');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Yoga, / })).toBeOnTheScreen();
});
