import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildOneDayException,
  buildPlannerData,
  buildSchedule,
  DAY_SHIFT,
} from '../../testing/builders';
import { findCell, getCell, getTitle, recordCellRenders } from '../../testing/calendarQueries';
import { readHousehold } from '../../testing/readHousehold';
import { renderApp } from '../../testing/renderApp';
import { pressButton, selectRadio } from '../../testing/userActions';

const renderHousehold = (options = {}) => renderApp({ data: readHousehold(), ...options });

describe('one profile', () => {
  test('starts on the current month of the first profile', async () => {
    await renderHousehold();

    expect(getTitle('March 2026')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Me' })).toBeChecked();
  });

  test.each([
    'Friday 13 March, Night, 19:00 to 07:00 next day',
    'Saturday 14 March, Off',
    'Sunday 15 March, Off, has a commitment',
    'Tuesday 24 March, Late, 13:00 to 21:00, changed',
  ])('has a cell named "%s"', async (name) => {
    await renderHousehold();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('opens Day detail for a pressed date', async () => {
    await renderHousehold();

    await userEvent.press(getCell('12 March'));

    expect(await screen.findByText('Handover starts 15 minutes early')).toBeOnTheScreen();
  });

  test("names the profile's zone when it differs from the device's", async () => {
    await renderHousehold();

    await selectRadio('Sister');

    expect(screen.getByText('Shown in Madrid time')).toBeOnTheScreen();
  });

  test("marks today in the profile's zone", async () => {
    await renderHousehold({ now: '2026-03-12T23:30Z' });

    await selectRadio('Sister');

    expect(getCell('13 March')).toHaveAccessibleName(/today$/);
  });

  test('shows dates after the last stored one as not entered', async () => {
    const nurse = buildSchedule({ rotations: [buildOneDayException('2026-03-10', DAY_SHIFT)] });

    await renderApp({ data: buildPlannerData([nurse]) });

    expect(getCell('11 March')).toHaveAccessibleName('Wednesday 11 March, Not entered');
    expect(screen.getByText('? means not entered yet')).toBeOnTheScreen();
  });

  test('presets Export to the month and profile in view', async () => {
    await renderHousehold();
    await selectRadio('Partner');
    await pressButton('Next month');

    await pressButton('Export');

    expect(await screen.findByRole('heading', { name: 'Export' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /April 2026/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Partner' })).toBeChecked();
  });

  test('saving a note re-renders only the cell of its date', async () => {
    const app = await renderHousehold();
    const listRenderedCells = recordCellRenders();
    await userEvent.press(getCell('17 March'));
    await userEvent.press(await screen.findByRole('button', { name: /note/i }));
    await userEvent.paste(await screen.findByLabelText('Note'), 'Parcel');

    await pressButton('Save');
    await waitFor(() => expect(app.toasts).toHaveLength(1));

    expect(listRenderedCells()).toEqual(['Tuesday 17 March']);
  });
});

describe('month navigation', () => {
  test.each([
    ['Next month', 'April 2026'],
    ['Previous month', 'February 2026'],
  ])('"%s" shows %s', async (buttonName, expectedMonth) => {
    await renderHousehold();

    await pressButton(buttonName);

    expect(getTitle(expectedMonth)).toBeOnTheScreen();
  });

  test.each([
    ['Previous month', '1980-01-15T12:00Z'],
    ['Next month', '2100-12-15T12:00Z'],
  ])('"%s" is disabled at %s', async (name, now) => {
    await renderHousehold({ now });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('the title opens the month picker', async () => {
    await renderHousehold();

    await userEvent.press(getTitle('March 2026'));
    await userEvent.press(await screen.findByRole('radio', { name: 'December 2026' }));

    expect(await findCell('25 December')).toBeOnTheScreen();
  });

  test('Today returns to the current month and then disappears', async () => {
    await renderHousehold();
    await pressButton('Next month');

    await pressButton('Today');

    expect(getTitle('March 2026')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Today' })).toBeNull();
  });

  test('every widget tap returns to the current month', async () => {
    const app = await renderHousehold();
    await app.tapWidget();
    await pressButton('Next month');

    await app.tapWidget();

    expect(getTitle('March 2026')).toBeOnTheScreen();
  });

  test('keeps the month after a visit to another tab', async () => {
    const app = await renderHousehold();
    await app.tapWidget();
    await pressButton('Next month');

    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await userEvent.press(screen.getByRole('tab', { name: 'Calendar' }));

    expect(getTitle('April 2026')).toBeOnTheScreen();
  });

  test('follows today into a new month after Today was pressed', async () => {
    const app = await renderHousehold();
    await pressButton('Next month');
    await pressButton('Today');

    await app.returnToForeground({ now: '2026-04-01T08:00Z' });

    expect(getTitle('April 2026')).toBeOnTheScreen();
  });
});

describe('app left open from 23:59 to 00:01', () => {
  async function renderAcrossMidnight() {
    // The app reads the clock again when the minute ends, which is 200 ms from here.
    const app = await renderHousehold({ now: '2026-03-09T23:59:59.800Z' });
    app.setCurrentTime('2026-03-10T00:01Z');
  }

  test("today's marker advances", async () => {
    await renderAcrossMidnight();

    await waitFor(() => expect(getCell('10 March')).toHaveAccessibleName(/today$/));
  });

  test('the next shift advances', async () => {
    await renderAcrossMidnight();

    expect(await screen.findByText('Day in 6 h 59 min')).toBeOnTheScreen();
  });
});

describe('card under the grid', () => {
  test('gives the next shift with its departure time', async () => {
    await renderHousehold();

    const name = 'Night in 9 h 19 min, 19:00–07:00 · set off 18:30';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('says when there is no next shift', async () => {
    const nurse = buildSchedule({ rotations: [buildOneDayException('2026-03-10', DAY_SHIFT)] });

    await renderApp({ data: buildPlannerData([nurse]) });

    expect(screen.getByText('No upcoming shifts')).toBeOnTheScreen();
  });

  test('opens the totals of the month and the year', async () => {
    await renderHousehold();

    await pressButton('Totals for March, 151 h, 13 shifts');

    expect(
      await screen.findByLabelText('March 2026: 13 shifts, 151 h at work, 6 nights, 18 days off'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^2026: 203 shifts/)).toBeOnTheScreen();
  });

  test('offers a profile without shifts the rotation editor', async () => {
    await renderApp({ data: buildPlannerData([buildSchedule()]) });

    await pressButton('Choose a rotation');

    expect(await screen.findByRole('heading', { name: /rotation|pattern/i })).toBeOnTheScreen();
  });
});
