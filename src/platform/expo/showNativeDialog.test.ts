import { Alert } from 'react-native';

import { showNativeDialog } from './showNativeDialog';

function openDialog(overrides = {}) {
  const alert = jest.spyOn(Alert, 'alert');
  const answer = showNativeDialog({
    title: 'Save your changes?',
    actions: [
      { id: 'discard', label: 'Discard', isDestructive: true },
      { id: 'save', label: 'Save' },
    ],
    ...overrides,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

test('lists the cancel button before the actions, each with its style', () => {
  const { buttons } = openDialog();

  expect(buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Discard', style: 'destructive' },
    { text: 'Save', style: 'default' },
  ]);
});

test('labels the cancel button with cancelLabel', () => {
  const { buttons } = openDialog({ cancelLabel: 'Keep editing' });

  expect(buttons[0].text).toBe('Keep editing');
});

test.each([
  ['Discard', 'discard'],
  ['Save', 'save'],
  ['Cancel', null],
])('resolves a press on %s to %s', async (label, expectedAnswer) => {
  const { answer, buttons } = openDialog();

  buttons.find((button) => button.text === label).onPress();

  expect(await answer).toBe(expectedAnswer);
});

test('resolves to null when Android dismisses the alert', async () => {
  const { answer, options } = openDialog();

  options.onDismiss();

  expect(await answer).toBeNull();
});
