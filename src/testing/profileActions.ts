import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderApp, type RenderAppOptions } from './renderApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field named `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openProfiles(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await userEvent.press(screen.getByRole('tab', { name: 'Profiles' }));
  return app;
}

export async function openProfileEditor(profileName: string, options: RenderAppOptions) {
  const app = await openProfiles(options);
  await pressButton(new RegExp(`^${profileName}, `));
  return app;
}
