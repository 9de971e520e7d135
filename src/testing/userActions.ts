import { fireEvent, screen, userEvent } from '@testing-library/react-native';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

export async function pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function selectRadio(name: string | RegExp): Promise<void> {
  return pressControl('radio', name);
}

/** Replaces the text of the field named `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
