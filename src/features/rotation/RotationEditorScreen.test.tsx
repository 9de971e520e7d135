import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  buildOneDayException,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import {
  openProfileSection,
  readStoredLabels,
  readStoredRotations,
  waitForToast,
} from '../../testing/editorActions';
import { renderApp } from '../../testing/renderApp';
import { enterText, pressButton, selectRadio } from '../../testing/userActions';

const BASE = buildRotation([DAY_SHIFT, DAY_SHIFT, DAY_OFF, NIGHT_SHIFT]);

const openStoredRotation = () => openProfileSection('Rotation', [BASE]);
const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

describe('without a rotation', () => {
  test('aligns a pattern with the day tapped as today', async () => {
    const app = await openProfileSection('Rotation', []);

    await pressButton(/^24 on, 48 off/);
    await pressButton(/^Day 3, /);
    await pressButton('Save');
    await waitForToast(app);

    expect(await readStoredLabels(app, '2026-03-12', '2026-03-14')).toEqual(['Off', 'Duty', 'Off']);
  });

  test('takes today from the zone of the profile', async () => {
    const data = buildPlannerData([buildSchedule({ profile: { timeZone: 'Pacific/Honolulu' } })]);
    await openProfileSection('Rotation', [], { data });

    await pressButton(/^24 on, 48 off/);
    await pressButton(/^Day 1, /);

    expect(screen.getByLabelText('Day 1 is')).toHaveDisplayValue('2026-03-11');
  });

  test('marks the days of a weekly pattern that fall on the weekday of today', async () => {
    await openProfileSection('Rotation', []);

    await pressButton(/^Pitman/);

    expect(screen.getAllByRole('button', { name: /usually a Thursday$/ })).toEqual([
      getButton(/^Day 4, /),
      getButton(/^Day 11, /),
    ]);
  });

  test('offers to build a cycle when the search finds nothing', async () => {
    await openProfileSection('Rotation', []);

    await enterText('Search patterns', 'night owl');

    expect(screen.getByText(/^No pattern has that name/)).toBeOnTheScreen();
    expect(getButton(/^Build my own/)).toBeOnTheScreen();
  });

  test('says that a first rotation also fills the past of a profile with entered days', async () => {
    await openProfileSection('Rotation', [buildOneDayException('2026-03-10', DAY_SHIFT)]);

    await pressButton(/^Build my own/);

    expect(screen.getByText('Changes here apply to past dates too.')).toBeVisible();
  });

  test('offers the shifts of the entered days for a blank cycle', async () => {
    await openProfileSection('Rotation', [buildOneDayException('2026-03-10', NIGHT_SHIFT)]);

    await pressButton(/^Build my own/);

    expect(screen.getByRole('radio', { name: /^Night, 19:00/ })).toBeChecked();
  });

  test('stores nothing for someone with no fixed rotation', async () => {
    const app = await openProfileSection('Rotation', []);

    await pressButton(/^No fixed rotation/);
    await app.answerDialog('Continue without one');

    expect(await screen.findByRole('heading', { name: 'Edit profile' })).toBeVisible();
    expect(await readStoredRotations(app)).toEqual([]);
  });

  test('hands the rotation to a profile that is not saved yet', async () => {
    const app = await renderApp();
    await pressButton('Create profile');
    await pressButton(/^Rotation, /);
    await pressButton(/^4 on, 4 off/);
    await pressButton(/^Day 1, /);

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Rotation, 8 days/ })).toBeVisible();
    expect((await app.readStoredData()).schedules).toEqual([]);
  });
});

describe('the days of the cycle', () => {
  test('a tap assigns the selected shift and updates the preview', async () => {
    await openStoredRotation();
    await selectRadio(/^Night/);

    await pressButton(/^Day 3, /);

    expect(screen.getByRole('img', { name: /^Thursday 12 March, Night/ })).toBeOnTheScreen();
    expect(screen.getByText('84 h a week on average')).toBeOnTheScreen();
  });

  test('a tap gives haptic feedback', async () => {
    const app = await openStoredRotation();

    await pressButton(/^Day 3, /);

    expect(app.haptics).toEqual(['selection']);
  });

  async function saveEditedDayShift() {
    const app = await openStoredRotation();
    await pressButton(/^Edit Day/);
    await app.setPickerValue('Starts', '08:00');
    await pressButton('Done');
    await pressButton('Save');
    await waitForToast(app);
    return (await readStoredRotations(app))[0].segments;
  }

  test('editing a shift changes all of its days', async () => {
    const segments = await saveEditedDayShift();

    expect(segments.map(({ start }) => start)).toEqual(['08:00', '08:00', '19:00']);
  });

  test('editing a shift keeps its segment ids', async () => {
    const segments = await saveEditedDayShift();

    expect(segments.map(({ id }) => id)).toEqual(BASE.segments.map(({ id }) => id));
  });

  test('editing one day leaves the others', async () => {
    const app = await openStoredRotation();
    await selectRadio('Edit one day');
    await pressButton(/^Day 2, /);

    await app.setPickerValue('Ends', '13:00');
    await pressButton('Done');

    expect(getButton('Day 1, Day, 07:00 to 19:00')).toBeOnTheScreen();
    expect(getButton('Day 2, Day, 07:00 to 13:00')).toBeOnTheScreen();
  });

  test('the accessibility action opens a day', async () => {
    await openStoredRotation();

    await fireEvent(getButton(/^Day 2, /), 'accessibilityAction', {
      nativeEvent: { actionName: 'edit' },
    });

    expect(screen.getByRole('heading', { name: 'Day 2' })).toBeVisible();
  });

  test('the shift form warns about an overlap across the end of the cycle', async () => {
    const app = await openStoredRotation();
    await pressButton(/^Edit Day/);

    await app.setPickerValue('Starts', '06:00');

    expect(screen.getByText(/^Day 4 runs into the shift on day 1/)).toBeVisible();
  });

  test('the shift form asks before it discards an edit', async () => {
    const app = await openStoredRotation();
    await pressButton('New shift');
    await enterText('Shift name', 'Clinic');

    await userEvent.press(screen.getAllByRole('button', { name: 'Cancel' }).at(-1)!);
    await app.answerDialog('Keep editing');

    expect(screen.getByLabelText('Shift name')).toHaveDisplayValue('Clinic');
  });

  test('asking again which day is today moves day 1', async () => {
    await openStoredRotation();

    await pressButton('Today is, Day 3');
    await pressButton(/^Day 2, .* 2 of 2/);

    expect(screen.getByLabelText('Day 1 is')).toHaveDisplayValue('2026-03-11');
  });
});

describe('the length of the cycle', () => {
  test('reaches 84 days in two taps', async () => {
    await openStoredRotation();

    await pressButton(/^Repeats every/);
    await selectRadio('84 days');

    expect(await screen.findByRole('button', { name: 'Day 84, Off' })).toBeOnTheScreen();
  });

  test('drops a shift after confirmation', async () => {
    const app = await openStoredRotation();

    await pressButton('One day shorter');
    await app.answerDialog('Shorten');

    expect(getButton('Repeats every, 3 days')).toBeOnTheScreen();
  });

  test('stays when the confirmation is cancelled', async () => {
    const app = await openStoredRotation();

    await pressButton('One day shorter');
    await app.answerDialog('Cancel');

    expect(getButton(/^Day 4, Night/)).toBeOnTheScreen();
  });

  test('drops a day off without a question', async () => {
    await openProfileSection('Rotation', [buildRotation([DAY_SHIFT, DAY_OFF])]);

    await pressButton('One day shorter');

    expect(getButton('Repeats every, 1 day')).toBeOnTheScreen();
  });
});

describe('a stored rotation', () => {
  test('says that past dates change too', async () => {
    await openStoredRotation();

    expect(screen.getByText('Changes here apply to past dates too.')).toBeVisible();
  });

  test('says when an exception has replaced it', async () => {
    const exception = buildRotation([DAY_OFF], { effectiveFrom: '2026-03-09' });

    await openProfileSection('Rotation', [BASE, exception]);

    expect(screen.getByText(/has replaced this rotation since Mon 9 Mar/)).toBeVisible();
  });

  test('carries its edits into a change from a date', async () => {
    const app = await openStoredRotation();
    await pressButton(/^Day 3, /);

    await pressButton('Change from a date');
    await screen.findByRole('heading', { name: 'New exception' });
    await pressButton('Save');
    await waitForToast(app);

    const labels = await readStoredLabels(app, '2026-03-08', '2026-03-12');
    expect(labels).toEqual(['Off', 'Night', 'Day', 'Day', 'Day']);
  });

  test('asks before unsaved changes are discarded', async () => {
    const app = await openStoredRotation();
    await pressButton(/^Day 3, /);

    await pressButton('Cancel');

    expect((await app.findDialog()).title).toBe('Discard changes?');
  });

  test('keeps the input when the write fails', async () => {
    const app = await openStoredRotation();
    await pressButton(/^Day 3, /);
    app.failures.add('databaseWrite');

    await pressButton('Save');

    expect(await waitForToast(app)).toBe('Could not save. Nothing was changed.');
    expect(getButton(/^Day 3, Day/)).toBeOnTheScreen();
  });
});
