import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildNote, buildPlannerData, buildSchedule } from '../../testing/builders';
import { openDayDetail } from '../../testing/openDayDetail';
import { enterText, pressButton } from '../../testing/userActions';

async function openEditor(buttonName, notes = []) {
  const data = buildPlannerData([buildSchedule({ notes })]);
  const app = await openDayDetail(data, 'Thursday 12 March');
  await pressButton(buttonName);
  return app;
}

async function saveText(text) {
  await enterText('Note', text);
  await pressButton('Save');
}

async function readNotes(app) {
  await waitFor(() => expect(app.toasts).toHaveLength(1));
  return (await app.readStoredData()).schedules[0].notes;
}

test('stores a new note as private', async () => {
  const app = await openEditor('Add note');

  await saveText('Bring keys');

  expect(await readNotes(app)).toMatchObject([
    { date: '2026-03-12', text: 'Bring keys', isPrivate: true },
  ]);
});

test('edits a note in place', async () => {
  const note = buildNote({ text: 'Old' });
  const app = await openEditor('Note, Old', [note]);

  await saveText('New');

  expect(await readNotes(app)).toMatchObject([{ id: note.id, text: 'New' }]);
});

test('deletes a note after confirmation', async () => {
  const app = await openEditor('Note, Old', [buildNote({ text: 'Old' })]);

  await pressButton('Delete note');
  await app.answerDialog('Delete');

  expect(await readNotes(app)).toEqual([]);
});

test('shows one confirmation for a double tap on Delete', async () => {
  const app = await openEditor('Note, Old', [buildNote({ text: 'Old' })]);

  await pressButton('Delete note');
  await pressButton('Delete note');
  await app.answerDialog('Cancel');

  expect(app.getOpenDialog()).toBeNull();
});

test.each([
  ['a blank note', '  ', 'Write a note first'],
  ['a note of 501 characters', 'x'.repeat(501), 'A note can have up to 500 characters'],
])('refuses %s', async (_name, text, expectedMessage) => {
  await openEditor('Add note');

  await saveText(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('keeps the text when the write fails', async () => {
  const app = await openEditor('Add note');
  app.failures.add('databaseWrite');

  await saveText('Bring keys');

  await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'error' }]));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bring keys');
});

test('asks before discarding typed text', async () => {
  const app = await openEditor('Add note');
  await enterText('Note', 'Bring keys');

  await pressButton('Cancel');

  expect((await app.findDialog()).title).toBe('Discard changes?');
});

test('asks once after a double tap on Cancel', async () => {
  const app = await openEditor('Add note');
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Bring keys');
  const cancelButton = screen.getByRole('button', { name: 'Cancel' });

  await fireEvent.press(cancelButton);
  await fireEvent.press(cancelButton);
  await app.answerDialog('Keep editing');

  expect(app.getOpenDialog()).toBeNull();
});
