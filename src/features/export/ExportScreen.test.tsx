import { screen, waitFor } from '@testing-library/react-native';

import {
  buildNote,
  buildOneDayException,
  buildPlannerData,
  buildSchedule,
  DAY_SHIFT,
} from '../../testing/builders';
import { buildMarkedSchedule, findPrivateMarkers } from '../../testing/buildMarkedSchedule';
import { extractHtmlText } from '../../testing/extractHtmlText';
import { parseIcsEvents } from '../../testing/parseIcsEvents';
import { readHousehold } from '../../testing/readHousehold';
import { renderApp, type RenderAppOptions } from '../../testing/renderApp';
import { pressControl } from '../../testing/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

async function openFromSettings(options: RenderAppOptions = {}): Promise<App> {
  const app = await renderApp({ data: readHousehold(), ...options });
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Export a month/);
  return app;
}

async function generateFile(app: App) {
  await pressControl('button', 'Generate and share');
  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  return app.sharedFiles[0];
}

describe('opening', () => {
  test('from Settings selects the current month, the first profile and the PDF', async () => {
    await openFromSettings();

    expect(screen.getByText('Shifts 2026-03 Me.pdf')).toBeOnTheScreen();
  });

  test('from Calendar selects the month and the profile in view', async () => {
    await renderApp({ data: readHousehold() });
    await pressControl('radio', 'Partner');
    await pressControl('button', 'Next month');

    await pressControl('button', 'Export');

    expect(screen.getByText('Shifts 2026-04 Partner.pdf')).toBeOnTheScreen();
  });

  test('again turns "Include private notes" off', async () => {
    await openFromSettings();
    await pressControl('switch', 'Include private notes');
    await pressControl('button', 'Close');

    await pressControl('button', /^Export a month/);

    expect(screen.getByRole('switch', { name: 'Include private notes' })).not.toBeChecked();
  });
});

test('exports the month that is picked', async () => {
  const app = await openFromSettings();
  await pressControl('button', 'Month, March 2026');
  await pressControl('radio', 'July 2026');

  const file = await generateFile(app);

  expect(file.name).toBe('Shifts 2026-07 Me.pdf');
  expect(extractHtmlText(file.content)).toContain('July 2026');
});

test('says what the file will hold', async () => {
  await openFromSettings();

  expect(
    screen.getByText('13 shifts and 5 commitments. No notes or private commitments.'),
  ).toBeOnTheScreen();
});

test('counts the days of the month that are not entered', async () => {
  const rotations = [buildOneDayException('2026-03-20', DAY_SHIFT)];

  await openFromSettings({ data: buildPlannerData([buildSchedule({ rotations })]) });

  expect(screen.getByText(/11 days not entered for A\./)).toBeOnTheScreen();
});

test('counts the private items once they are included', async () => {
  await openFromSettings();

  await pressControl('switch', 'Include private notes');

  expect(screen.getByText(/^13 shifts, 6 commitments and 1 day note\./)).toBeOnTheScreen();
});

test('prints on Letter paper in the United States', async () => {
  const file = await generateFile(await openFromSettings({ regionCode: 'US' }));

  expect(file.pageLayout).toMatchObject({ width: 792, height: 612 });
});

test('prints with the week start and the clock of the settings', async () => {
  const data = buildPlannerData(readHousehold().schedules, { weekStart: 0, hour24: false });

  const file = await generateFile(await openFromSettings({ data }));

  expect(extractHtmlText(file.content)).toMatch(/Sunday Monday .* 7am–7pm/);
});

describe.each(['Monthly PDF', 'ICS file'])('%s', (format) => {
  test('holds no private marker in its name or content by default', async () => {
    const app = await openFromSettings({ data: buildPlannerData([buildMarkedSchedule()]) });
    await pressControl('radio', format);

    const file = await generateFile(app);

    expect(findPrivateMarkers(file.name + file.content)).toEqual([]);
  });

  test('of all profiles holds nothing of a private profile, even with private notes', async () => {
    const schedules = [
      buildSchedule({ notes: [buildNote()] }),
      buildMarkedSchedule({ name: 'Secret', isPrivate: true }),
    ];
    const app = await openFromSettings({ data: buildPlannerData(schedules) });
    await pressControl('radio', 'All profiles');
    await pressControl('radio', format);
    await pressControl('switch', 'Include private notes');

    const file = await generateFile(app);

    expect(file.name + file.content).not.toMatch(/Secret|Choir|zq\d/);
  });

  test('is not shared when the write fails', async () => {
    const app = await openFromSettings();
    app.failures.add('fileWrite');
    await pressControl('radio', format);

    await pressControl('button', 'Generate and share');

    await waitFor(() =>
      expect(app.toasts).toEqual([{ kind: 'error', title: 'Could not create file' }]),
    );
    expect(app.sharedFiles).toEqual([]);
  });
});

describe('a private profile', () => {
  const secret = buildMarkedSchedule({ name: 'Secret', isPrivate: true });

  test('is named as left out of all profiles', async () => {
    await openFromSettings({ data: buildPlannerData([buildSchedule(), secret]) });

    await pressControl('radio', 'All profiles');

    expect(screen.getByText(/always left out of All profiles: Secret\./)).toBeOnTheScreen();
  });

  test('is exported when it is picked by name', async () => {
    const app = await openFromSettings({ data: buildPlannerData([buildSchedule(), secret]) });
    await pressControl('radio', 'Secret');

    expect((await generateFile(app)).name).toBe('Shifts 2026-03 Secret.pdf');
  });

  test('gives no file of all profiles when the others are private too', async () => {
    const other = buildSchedule({ profile: { isPrivate: true } });
    await openFromSettings({ data: buildPlannerData([other, secret]) });

    await pressControl('radio', 'All profiles');

    expect(screen.getByText(/^Every profile is private/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate and share' })).toBeDisabled();
  });
});

describe('ICS', () => {
  test('says that importing again cannot remove events', async () => {
    await openFromSettings();

    await pressControl('radio', 'ICS file');

    expect(screen.getByText(/updates its events, but cannot remove/)).toBeOnTheScreen();
  });

  test('adds the chosen lead time to the travel time of each shift', async () => {
    const app = await openFromSettings();
    await pressControl('radio', 'Partner');
    await pressControl('radio', 'ICS file');
    await pressControl('switch', 'Remind me before each shift');
    await pressControl('button', 'Before setting off, 30 min');
    await pressControl('radio', '1 h');
    await pressControl('button', 'Done');

    const [event] = parseIcsEvents((await generateFile(app)).content);

    expect(event?.alarmTriggers).toEqual(['-PT1H20M']);
  });

  test('gives a message and no file for a month with no event', async () => {
    await openFromSettings({ data: buildPlannerData([buildSchedule({ notes: [buildNote()] })]) });

    await pressControl('radio', 'ICS file');

    expect(screen.getByText(/^Nothing to export in March 2026/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate and share' })).toBeDisabled();
  });
});

test('shows progress and ignores a second press while the file is built', async () => {
  const app = await openFromSettings();
  const { files } = app.services;
  const { writePdfFile } = files;
  let finishWrite = () => {};
  const writeFinished = new Promise<void>((resolve) => (finishWrite = resolve));
  files.writePdfFile = (...parameters) => writeFinished.then(() => writePdfFile(...parameters));

  await pressControl('button', 'Generate and share');
  await pressControl('button', 'Creating file…');
  finishWrite();

  await screen.findByRole('button', { name: 'Generate and share' });
  expect(app.sharedFiles).toHaveLength(1);
});
