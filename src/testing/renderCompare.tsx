import { screen, userEvent } from '@testing-library/react-native';

import { readHousehold } from './readHousehold';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Renders the app, by default with the household sample, and opens the Compare tab. */
export async function renderCompare(options: RenderAppOptions = {}) {
  const app = await renderApp({ data: readHousehold(), ...options });
  await userEvent.press(screen.getByRole('tab', { name: 'Compare' }));
  return app;
}
