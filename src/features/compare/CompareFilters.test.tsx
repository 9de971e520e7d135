import { screen, userEvent } from '@testing-library/react-native';

import { buildPlannerData, buildSchedule } from '../../testing/builders';
import { readHousehold } from '../../testing/readHousehold';
import { renderApp } from '../../testing/renderApp';
import { renderCompare } from '../../testing/renderCompare';
import { pressButton, pressControl } from '../../testing/userActions';

const findButton = (name) => screen.findByRole('button', { name });

describe('profiles', () => {
  test('updates the result when someone is left out', async () => {
    await renderCompare();

    await pressControl('checkbox', 'Sister');

    expect(await findButton('Friday 13 March, 14:00–18:30, 4 h 30 min')).toBeVisible();
  });

  test.each([
    [2, 'Pick at least 2 profiles'],
    [5, 'Pick up to 4 profiles'],
  ])('toggling the last of %i profiles shows "%s" and disables export', async (length, message) => {
    const schedules = Array.from({ length }, (_, index) =>
      buildSchedule({ profile: { name: `Crew ${index + 1}` } }),
    );
    await renderCompare({ data: buildPlannerData(schedules) });

    await pressControl('checkbox', `Crew ${length}`);

    expect(screen.getByText(message)).toBeVisible();
    expect(await findButton('Export availability PDF')).toBeDisabled();
  });

  test('includes a profile that is added later', async () => {
    await renderCompare();
    await pressControl('tab', 'Profiles');
    await pressButton('Add profile');
    await userEvent.paste(screen.getByLabelText('Name'), 'Dad');
    await pressButton('Save');

    await pressControl('tab', 'Compare');

    expect(screen.getByRole('checkbox', { name: 'Dad' })).toBeChecked();
  });

  test('compares the remaining profiles after a picked one is deleted', async () => {
    const app = await renderCompare();
    await pressControl('checkbox', 'Partner');
    await pressControl('tab', 'Profiles');
    await pressButton(/^Sister, /);
    await pressButton('Delete profile');
    await app.answerDialog('Delete');

    await pressControl('tab', 'Compare');

    expect(await findButton('Friday 13 March, 14:00–18:30, 4 h 30 min')).toBeVisible();
  });
});

describe('dates', () => {
  test.each([
    ['This weekend', '14–15 Mar'],
    ['Next 31 days', '12 Mar – 11 Apr'],
  ])('"%s" compares %s', async (presetLabel, expectedRange) => {
    await renderCompare();
    await pressButton(/^Dates/);

    await pressControl('radio', presetLabel);

    expect(await findButton(`Dates, ${expectedRange}`)).toBeVisible();
  });

  test.each([
    ['2026-03-11', 'The end date cannot be before the start date'],
    ['2026-04-12', 'Compare up to 31 days at a time. This range has 32.'],
  ])('an end of %s shows "%s" beside the field', async (to, message) => {
    const app = await renderCompare();
    await pressButton(/^Dates/);

    await app.setPickerValue('To', to);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('offers the default range in place of an invalid one', async () => {
    const app = await renderCompare();
    await pressButton(/^Dates/);
    await app.setPickerValue('To', '2026-03-11');
    await pressButton('Done');

    await pressButton('Show the next 7 days');

    expect(await findButton('Dates, 12–18 Mar')).toBeVisible();
  });
});

describe('length and hours', () => {
  test('lists a short gap once the minimum allows it', async () => {
    await renderCompare();
    await pressButton(/^Minimum length/);

    await pressControl('radio', '15 min');
    await pressButton('Done');

    expect(await findButton(/^Friday 13 March, 18:15–18:30, 15 min/)).toBeVisible();
  });

  test('cuts windows to the evening', async () => {
    await renderCompare();
    await pressButton('Hours of day, Any time');

    await pressControl('radio', 'Evenings');
    await pressButton('Done');

    expect(await findButton(/^Saturday 14 March, 18:00–22:30/)).toBeVisible();
  });

  test('applies custom hours before the minimum length', async () => {
    const app = await renderCompare();
    await pressButton(/^Hours of day/);

    await pressControl('radio', 'Custom');
    await app.setPickerValue('Until', '14:30');
    await pressButton('Done');

    expect(await findButton('Saturday 14 March, No shared time')).toBeVisible();
  });
});

describe('opened from Calendar', () => {
  async function openFromCalendar() {
    await renderApp({ data: readHousehold(), now: '2026-03-13T09:00Z' });
    await pressControl('radio', 'All');
    await pressButton(/^Next time all/);
  }

  test('shows the week that starts with the next shared window', async () => {
    await openFromCalendar();

    expect(await findButton('Dates, 14–20 Mar')).toBeVisible();
  });

  test('keeps later changes across a visit to another tab', async () => {
    await openFromCalendar();
    await pressButton('Later dates');

    await pressControl('tab', 'Settings');
    await pressControl('tab', 'Compare');

    expect(await findButton('Dates, 21–27 Mar')).toBeVisible();
  });

  test('replaces the picked profiles each time', async () => {
    await openFromCalendar();
    await pressControl('checkbox', 'Sister');

    await pressControl('tab', 'Calendar');
    await pressButton(/^Next time all/);

    expect(screen.getByRole('checkbox', { name: 'Sister' })).toBeChecked();
  });
});
