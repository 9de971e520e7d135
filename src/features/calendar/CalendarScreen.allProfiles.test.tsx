import { screen } from '@testing-library/react-native';

import {
  buildOneDayException,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
} from '../../testing/builders';
import { getCell } from '../../testing/calendarQueries';
import { readHousehold } from '../../testing/readHousehold';
import { renderApp } from '../../testing/renderApp';
import { pressButton, selectRadio } from '../../testing/userActions';

const renderHousehold = () => renderApp({ data: readHousehold() });

function buildDayWorkers(profileCount) {
  return buildPlannerData(
    Array.from({ length: profileCount }, (_, index) =>
      buildSchedule({
        profile: { name: `P${index + 1}` },
        rotations: [buildRotation([DAY_SHIFT, DAY_OFF])],
      }),
    ),
  );
}

test('a cell names each profile', async () => {
  await renderApp({ data: buildDayWorkers(2) });

  await selectRadio('All');

  expect(getCell('2 March')).toHaveAccessibleName(
    'Monday 2 March, P1: Day, 07:00 to 19:00, P2: Day, 07:00 to 19:00',
  );
});

test.each([
  [4, '2DayDayDayDay'],
  [6, '2DayDayDay+3'],
])('with %i profiles at work, a cell reads "%s"', async (profileCount, expectedText) => {
  await renderApp({ data: buildDayWorkers(profileCount) });

  await selectRadio('All');

  expect(getCell('2 March')).toHaveTextContent(expectedText);
});

test('marks a date that no shift overlaps', async () => {
  await renderHousehold();

  await selectRadio('All');

  expect(getCell('21 March')).toHaveTextContent(/All off/);
});

test('the card gives the next shared window and opens Compare', async () => {
  await renderHousehold();
  await selectRadio('All');

  await pressButton('Next time all are free, Today 11:00–13:45');

  expect(screen.getByRole('tab', { name: 'Compare' })).toBeSelected();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

test('the card names the profile whose unknown dates stop the search', async () => {
  const nurse = buildSchedule({
    profile: { name: 'Amara' },
    rotations: [buildOneDayException('2026-03-10', DAY_SHIFT)],
  });
  await renderApp({ data: buildPlannerData([buildSchedule(), nurse]) });

  await selectRadio('All');

  expect(screen.getByText('Nothing entered for Amara after Tue 10 Mar')).toBeOnTheScreen();
});

test('with five profiles, the card asks to pick up to four', async () => {
  await renderApp({ data: buildDayWorkers(5) });

  await selectRadio('All');

  expect(screen.getByText('Pick up to four people in Compare')).toBeOnTheScreen();
});
