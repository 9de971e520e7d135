import { screen, userEvent } from '@testing-library/react-native';

import {
  buildCommitment,
  buildOneDayException,
  buildPlannerData,
  buildSchedule,
  DAY_SHIFT,
} from '../../testing/builders';
import { renderCompare } from '../../testing/renderCompare';
import { pressButton } from '../../testing/userActions';

const getButton = (name) => screen.getByRole('button', { name });

/** Ana sleeps 23:00–07:00 and has nothing else; Ben has `benParts`. */
function buildPair(benParts = {}) {
  return buildPlannerData([
    buildSchedule({ profile: { name: 'Ana' } }),
    buildSchedule({ ...benParts, profile: { name: 'Ben', ...benParts.profile } }),
  ]);
}

describe('with too few profiles', () => {
  test('shows the first-run prompt and no export with none', async () => {
    await renderCompare({ data: buildPlannerData() });

    expect(screen.getByRole('heading', { name: 'No profiles yet' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Export availability PDF' })).toBeNull();
  });

  test('leads to a new profile with one', async () => {
    await renderCompare({ data: buildPlannerData([buildSchedule()]) });

    await pressButton('Add a profile');

    expect(screen.getByRole('heading', { name: 'New profile' })).toBeVisible();
  });
});

describe('headline', () => {
  test('gives the longest window, the zone, the count and the total', async () => {
    await renderCompare({ now: '2026-03-13T09:00Z' });

    expect(getButton(/^Longest/)).toHaveAccessibleName(
      'Longest time together, Sat 14 Mar, 14:00–22:30, London time, 7 windows · 31 h 45 min in all',
    );
  });

  test('passes to a later window once the longest has ended', async () => {
    const app = await renderCompare({ now: '2026-03-14T09:00Z' });

    await app.returnToForeground({ now: '2026-03-14T22:30Z' });

    expect(
      getButton(
        'Saturday 14 March, 14:00–22:30, 8 h 30 min · Ended, 15:00–23:30 for Sister in Madrid',
      ),
    ).toBeVisible();
    expect(getButton(/^Longest/)).not.toHaveAccessibleName(/Sat 14 Mar/);
  });

  test('says "Now" for a window that is open', async () => {
    await renderCompare({ now: '2026-03-14T15:00Z' });

    expect(getButton(/^Longest time together, Now, until 22:30/)).toBeVisible();
  });
});

describe('days', () => {
  test('expands a day without a window to the reason and one timeline per person', async () => {
    await renderCompare();

    await pressButton('Friday 13 March, No shared time');

    expect(screen.getByText('The longest gap, 18:15–18:30, is under 1 h.')).toBeVisible();
    expect(
      screen.getByRole('img', {
        name: 'Me: Night until 07:00, Travel 07:00–07:30, Sleep 07:30–14:00, Travel 18:30–19:00, Night from 19:00',
      }),
    ).toBeVisible();
  });

  test('collapses the day of the headline, which starts expanded', async () => {
    await renderCompare();

    await userEvent.press(
      screen.getByRole('button', { name: 'Saturday 14 March', expanded: true }),
    );

    expect(screen.queryByRole('img', { name: /^Sister:/ })).toBeNull();
  });

  test('lists a window across midnight in full on its first day and continues it on the next', async () => {
    const profile = { sleepStart: '02:00', sleepEnd: '10:00' };
    const schedules = [buildSchedule({ profile }), buildSchedule({ profile })];

    await renderCompare({ data: buildPlannerData(schedules) });

    expect(getButton('Friday 13 March, 10:00 – Sat 02:00, 16 h')).toBeVisible();
    expect(getButton('Saturday 14 March, Until 02:00, Began Fri')).toBeVisible();
  });

  test('says when the clocks change', async () => {
    await renderCompare({ now: '2026-03-28T09:00Z' });

    expect(screen.getByText('Clocks go forward 1 h in London and Madrid')).toBeVisible();
  });

  test('follows the 12-hour setting', async () => {
    await renderCompare({ data: buildPlannerData(buildPair().schedules, { hour24: false }) });

    expect(getButton('Friday 13 March, 7:00 am–11:00 pm, 16 h')).toBeVisible();
  });
});

describe('without a window', () => {
  const trip = buildCommitment({ start: '2026-03-01T00:00', end: '2027-01-20T12:00' });

  test('offers the next window, months ahead', async () => {
    await renderCompare({ data: buildPair({ commitments: [trip] }) });

    expect(screen.getByText('No shared free time in this range')).toBeVisible();
    expect(getButton(/^Next time together, Wed 20 Jan 2027, 12:00–23:00/)).toBeVisible();
  });

  test('moves the range to the next window', async () => {
    await renderCompare({ data: buildPair({ commitments: [trip] }) });

    await pressButton(/^Next time together/);

    expect(getButton('Dates, 20–26 Jan 2027')).toBeVisible();
  });

  test('says so when the year ahead has none either', async () => {
    await renderCompare({
      data: buildPair({ profile: { sleepStart: '07:00', sleepEnd: '23:00' } }),
    });

    expect(screen.getByText(/^There is none in the year ahead either/)).toBeVisible();
  });

  test('has no headline for a range that has passed', async () => {
    await renderCompare();

    await pressButton('Earlier dates');

    expect(screen.getByText('The shared time in this range has ended')).toBeVisible();
    expect(screen.queryByText('Longest time together')).toBeNull();
  });
});

describe('with a profile entered day by day', () => {
  const data = buildPair({ rotations: [buildOneDayException('2026-03-13', DAY_SHIFT)] });

  test('stops at the last known day and says why', async () => {
    await renderCompare({ data });

    expect(screen.getByText(/^Shifts for Ben are entered up to Fri 13 Mar/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Saturday 14 March/ })).toBeNull();
  });

  test('calls a later range unknown rather than busy', async () => {
    await renderCompare({ data });

    await pressButton('Later dates');

    expect(screen.getByText('These dates are not known yet')).toBeVisible();
    expect(screen.queryByText(/No shared/)).toBeNull();
  });
});

describe('on return to the foreground', () => {
  test('uses the device zone that was set in the background', async () => {
    const app = await renderCompare();

    await app.returnToForeground({ timeZone: 'America/New_York' });

    expect(
      getButton(/^Longest time together, Sat 14 Mar, 10:00–18:30, New York time/),
    ).toBeVisible();
  });

  test('starts the default range on the new date', async () => {
    const app = await renderCompare({ now: '2026-03-12T23:59Z' });

    await app.returnToForeground({ now: '2026-03-13T00:01Z' });

    expect(getButton('Dates, 13–19 Mar')).toBeVisible();
  });

  test('keeps a range that the user stepped to', async () => {
    const app = await renderCompare({ now: '2026-03-12T23:59Z' });
    await pressButton('Later dates');

    await app.returnToForeground({ now: '2026-03-13T00:01Z' });

    expect(getButton('Dates, 19–25 Mar')).toBeVisible();
  });
});
