import { screen, userEvent } from '@testing-library/react-native';

import type { PlannerData } from '../domain/types';
import { renderApp } from './renderApp';

/** Starts the app and taps the month cell whose label starts with `longDate`. */
export async function openDayDetail(data: PlannerData, longDate: string, chipName?: string) {
  const app = await renderApp({ data });
  if (chipName) await userEvent.press(screen.getByRole('radio', { name: chipName }));
  await userEvent.press(screen.getByLabelText(new RegExp(`^${longDate},`)));
  await screen.findByRole('button', { name: 'Add note' });
  return app;
}
