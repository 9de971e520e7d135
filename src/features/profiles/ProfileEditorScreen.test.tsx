import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { openProfileEditor, openProfiles } from '../../testing/editorActions';
import { readHousehold } from '../../testing/readHousehold';
import { enterText, pressButton } from '../../testing/userActions';

const household = readHousehold();

async function openNewProfile(options) {
  const app = await openProfiles(options);
  await pressButton('Add profile');
  return app;
}

/** Saves, waits for the editor to close and returns the stored schedules. */
async function saveProfile(app) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Add profile' });
  return (await app.readStoredData()).schedules;
}

describe('a new profile', () => {
  test('focuses the name', async () => {
    await openNewProfile();

    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  });

  test('needs only a name, which is trimmed', async () => {
    const app = await openNewProfile({ timeZone: 'America/Toronto' });

    await enterText('Name', ' Ann ');

    expect(await saveProfile(app)).toMatchObject([
      {
        profile: {
          name: 'Ann',
          timeZone: 'America/Toronto',
          sleepStart: '23:00',
          recoverySleepMin: null,
        },
      },
    ]);
  });

  test.each([
    ['an empty name', '  '],
    ['a name of 41 characters', 'N'.repeat(41)],
  ])('refuses %s and keeps the text', async (_description, name) => {
    await openNewProfile();

    await enterText('Name', name);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name of 1 to 40 characters');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  });

  test('is stored together with the rotation that was entered first', async () => {
    const app = await openNewProfile();
    await enterText('Name', 'Ann');

    await pressButton(/^Rotation/);
    await pressButton(/^4 on, 4 off/);
    await pressButton(/^Day 1, /);
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Rotation, 8 days' });

    expect(await saveProfile(app)).toMatchObject([
      { profile: { name: 'Ann' }, rotations: [{ isBase: true, cycleLength: 8 }] },
    ]);
  });

  test('is saved once when its commitments are opened first', async () => {
    const app = await openNewProfile();
    await enterText('Name', 'Ann');

    await pressButton(/^Commitments/);
    await app.answerDialog('Save and continue');
    await pressButton('Back');

    expect(await saveProfile(app)).toMatchObject([{ profile: { name: 'Ann' } }]);
  });

  test('keeps its input when the save fails', async () => {
    const app = await openNewProfile({ failures: ['databaseWrite'] });

    await enterText('Name', 'Ann');
    await pressButton('Save');

    await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'error' }]));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ann');
  });
});

describe('a stored profile', () => {
  test('keeps its rotations and notes when it is renamed', async () => {
    const app = await openProfileEditor('Me', { data: household });

    await enterText('Name', 'Sam');
    const [renamed] = await saveProfile(app);

    expect(renamed).toEqual({
      ...household.schedules[0],
      profile: expect.objectContaining({ name: 'Sam' }),
    });
  });

  test('saves the colour, sleep, travel and privacy', async () => {
    const app = await openProfileEditor('Me', { data: household });

    await userEvent.press(screen.getByRole('radio', { name: 'Gold' }));
    await app.setPickerValue('Sleep starts', '21:15');
    await userEvent.press(screen.getByRole('switch', { name: 'Private profile' }));
    await pressButton(/^Travel after work/);
    await userEvent.press(await screen.findByRole('radio', { name: '45 min' }));
    await pressButton('Done');
    const [{ profile }] = await saveProfile(app);

    expect(profile).toMatchObject({
      color: '#997000',
      sleepStart: '21:15',
      isPrivate: true,
      travelAfterMin: 45,
    });
  });

  test('takes a time zone that was found by city', async () => {
    const app = await openProfileEditor('Me', { data: household });

    await pressButton(/^Time zone/);
    await enterText('Search city or country', 'houston');
    await pressButton('Houston, United States, Chicago time, 04:41');
    const [{ profile }] = await saveProfile(app);

    expect(profile.timeZone).toBe('America/Chicago');
  });

  test('refuses a sleep window of no length', async () => {
    const app = await openProfileEditor('Me', { data: household });

    await app.setPickerValue('Sleep ends', '22:30');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Sleep must start and end at different times',
    );
  });

  test('asks before discarding a change', async () => {
    const app = await openProfileEditor('Me', { data: household });

    await enterText('Name', 'Sam');
    await pressButton('Cancel');
    await app.answerDialog('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  test('closes without asking after a change is undone', async () => {
    await openProfileEditor('Me', { data: household });

    await enterText('Name', 'Sam');
    await enterText('Name', 'Me');
    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Add profile' })).toBeOnTheScreen();
  });

  test('is deleted without a question about unsaved changes', async () => {
    const app = await openProfileEditor('Me', { data: household });

    await enterText('Name', 'Sam');
    await pressButton('Delete profile');
    await app.answerDialog('Delete');

    await screen.findByRole('button', { name: 'Add profile' });
    expect((await app.readStoredData()).schedules).toHaveLength(2);
  });
});

describe('sending', () => {
  test('says what the file holds before sharing it', async () => {
    const app = await openProfileEditor('Me', { data: household });

    await pressButton('Send this profile');

    expect(await screen.findByText('Private commitments show as “Busy”')).toBeOnTheScreen();
    expect(app.sharedFiles).toEqual([]);
  });

  test('saves pending changes first', async () => {
    const app = await openProfileEditor('Me', { data: household });

    await enterText('Name', 'Sam/../B');
    await pressButton('Send this profile');
    await app.answerDialog('Save and continue');
    await pressButton('Share file');

    await waitFor(() =>
      expect(app.sharedFiles).toMatchObject([{ name: 'Shift profile Sam . B.json' }]),
    );
  });

  test('shares nothing when the file cannot be written', async () => {
    const app = await openProfileEditor('Me', { data: household, failures: ['fileWrite'] });

    await pressButton('Send this profile');
    await pressButton('Share file');

    await waitFor(() =>
      expect(app.toasts).toEqual([{ kind: 'error', title: 'Could not create file' }]),
    );
    expect(app.sharedFiles).toEqual([]);
  });
});
