import { screen, userEvent } from '@testing-library/react-native';

import {
  buildOneDayException,
  buildPlannerData,
  buildSchedule,
  DAY_SHIFT,
} from '../../testing/builders';
import { getTitle } from '../../testing/calendarQueries';
import { readHousehold } from '../../testing/readHousehold';
import { renderApp } from '../../testing/renderApp';
import { pressButton } from '../../testing/userActions';

async function openYear(options = {}) {
  await renderApp({ data: readHousehold(), ...options });
  await pressButton('Year view');
}

test('shows twelve months and the totals of the year', async () => {
  await openYear();

  expect(screen.getAllByRole('button', { name: /^\w+ 2026, \d+ shifts/ })).toHaveLength(12);
  expect(screen.getByLabelText(/^2026: 203 shifts, 1847 h at work/)).toBeOnTheScreen();
});

test('a tap on a month of another year opens it in the calendar', async () => {
  await openYear();
  await pressButton('Next year');

  await pressButton(/^December 2027/);

  expect(getTitle('December 2027')).toBeOnTheScreen();
});

test('does not count unknown dates as days off', async () => {
  const nurse = buildSchedule({ rotations: [buildOneDayException('2026-03-10', DAY_SHIFT)] });

  await openYear({ data: buildPlannerData([nurse]) });

  const name = 'March 2026, 1 shift, 0 days off, 30 days not entered';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test.each([
  ['Previous year', '1980-06-15T12:00Z'],
  ['Next year', '2100-06-15T12:00Z'],
])('"%s" is disabled at %s', async (name, now) => {
  await openYear({ now });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('with all profiles in view, asks whose year to show', async () => {
  await renderApp({ data: readHousehold() });
  await userEvent.press(screen.getByRole('radio', { name: 'All' }));
  await pressButton('Year view');

  await userEvent.press(await screen.findByRole('button', { name: 'Partner' }));

  expect(await screen.findByLabelText(/^2026: 91 shifts/)).toBeOnTheScreen();
});
