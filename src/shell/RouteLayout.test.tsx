import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildPlannerData, buildSchedule } from '../testing/builders';
import { openDayDetail } from '../testing/openDayDetail';
import { pressButton } from '../testing/userActions';

const DATA = buildPlannerData([buildSchedule()]);

/** Returns the function that presses Android's back button, which calls the latest handler first. */
function mockBackButton() {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => [...handlers].reverse().some((handler) => handler()));
}

test('closes the topmost sheet on the back button', async () => {
  const pressBackButton = mockBackButton();
  await openDayDetail(DATA, 'Thursday 12 March');

  await pressBackButton();

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull());
});

test('closes the editor above a sheet on the back button, and keeps the sheet', async () => {
  const pressBackButton = mockBackButton();
  await openDayDetail(DATA, 'Thursday 12 March');
  await pressButton('Add note');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Add note' })).toBeOnTheScreen();
});
