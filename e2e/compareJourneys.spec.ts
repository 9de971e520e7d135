import { ComparePage } from './pages/ComparePage';
import { ProfileEditorPage } from './pages/ProfileEditorPage';
import { RotationEditorPage } from './pages/RotationEditorPage';
import { expect, test } from './support/fixtures';

// The list renders only the days in view, so the viewport is tall enough for a week.
test.use({ viewport: { width: 390, height: 1800 } });

test('a night nurse and a 24/48 firefighter find an evening', async ({ page, openApp }) => {
  const profileEditor = new ProfileEditorPage(page);
  const rotationEditor = new RotationEditorPage(page);
  const compare = new ComparePage(page);
  await openApp({ now: '2026-03-12T09:41Z' });

  await test.step('Maya works Thursday to Saturday nights and sleeps 07:30–14:30 after each', async () => {
    const fields = { name: 'Maya', travelBefore: '30 min', travelAfter: '30 min' };
    await profileEditor.createProfile(fields, () =>
      rotationEditor.enterCustomRotation({
        anchorDate: '2026-03-12',
        cycleLength: 7,
        shift: { name: 'Night', start: '19:00', end: '07:00' },
        dayNumbers: [1, 2, 3],
      }),
    );
    await profileEditor.answerRecoverySleep('7 h');
  });

  await test.step('Tom is on duty from 08:00 on 12, 15 and 18 March and sleeps 08:00–12:00 after it', async () => {
    await profileEditor.createProfile({ name: 'Tom' }, () =>
      rotationEditor.enterCustomRotation({
        anchorDate: '2026-03-12',
        cycleLength: 3,
        shift: { name: 'Duty', start: '08:00', end: '08:00' },
        dayNumbers: [1],
      }),
    );
    await profileEditor.answerRecoverySleep('4 h');
  });

  await test.step('her daytime sleep is not free time', async () => {
    await compare.open();
    await compare.expectWindows([
      'Thursday 12 March, 07:00–08:00, 1 h · Ended',
      'Friday 13 March, 14:30–18:30, 4 h',
      'Saturday 14 March, 14:30–18:30, 4 h',
      'Monday 16 March, 12:00–23:00, 11 h',
      'Tuesday 17 March, 07:00–23:00, 16 h',
      'Wednesday 18 March, 07:00–08:00, 1 h',
    ]);
  });

  await test.step('Sunday shows why it has no window', async () => {
    await compare.expandDay('Sunday 15 March');
    await expect(page.getByRole('img', { name: /^Maya: .*Sleep 07:30–14:30/ })).toBeVisible();
    await expect(page.getByRole('img', { name: /^Tom: .*Duty from 08:00/ })).toBeVisible();
  });

  await test.step('only Monday and Tuesday have an evening', async () => {
    await compare.selectOption('Hours of day', 'Evenings');
    await compare.expectWindows([
      'Monday 16 March, 18:00–23:00, 5 h',
      'Tuesday 17 March, 18:00–23:00, 5 h',
    ]);
  });

  await test.step('they book dinner on Monday', async () => {
    await compare.headline.click();
    await page.getByRole('button', { name: /^Save as commitment/ }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Dinner');
    await page.getByLabel('Starts').fill('19:00');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await compare.expectWindows([
      'Monday 16 March, 18:00–19:00, 1 h',
      'Tuesday 17 March, 18:00–23:00, 5 h',
    ]);
  });
});

// Everyone is awake 07:00–23:00 local time. In UTC, before and after each clock change:
//   New York  12:00–04:00, then 11:00–03:00 from 8 March
//   London    07:00–23:00, then 06:00–22:00 from 29 March
//   Sydney    20:00–12:00, then 21:00–13:00 from 5 April (4 April 16:00 UTC)
// Zoe's Monday shift starts on Sunday at 22:00 UTC, and at 23:00 UTC after Sydney's change.
test('a family in London, New York and Sydney meets across the clock changes', async ({
  page,
  openApp,
}) => {
  const profileEditor = new ProfileEditorPage(page);
  const compare = new ComparePage(page);
  await openApp({ now: '2026-03-05T09:00Z' });
  await profileEditor.createProfile({ name: 'Mum' });
  await profileEditor.createProfile({ name: 'Joe', city: 'New York' });
  await profileEditor.createProfile({ name: 'Zoe', city: 'Sydney' }, () =>
    new RotationEditorPage(page).enterCustomRotation({
      anchorDate: '2026-03-02',
      cycleLength: 7,
      shift: { name: 'Day', start: '09:00', end: '17:00' },
      dayNumbers: [1, 2, 3, 4, 5],
    }),
  );
  await compare.open();

  const describeWindow = (london: string, newYork: string, sydney: string) =>
    `${london}, ${newYork} for Joe in New York, ${sydney} for Zoe in Sydney`;

  await test.step('New York goes forward', async () => {
    await compare.setDates('2026-03-07', '2026-03-08');
    await expect(page.getByText(/^Clocks go/)).toHaveText('Clocks go forward 1 h in New York');
    await compare.expectWindows([
      describeWindow('Saturday 7 March, 20:00–23:00, 3 h', '15:00–18:00', 'Sun 07:00–10:00'),
      describeWindow('Sunday 8 March, 11:00–12:00, 1 h', '07:00–08:00', '22:00–23:00'),
      describeWindow('Sunday 8 March, 20:00–22:00, 2 h', '16:00–18:00', 'Mon 07:00–09:00'),
    ]);
  });

  await test.step('London goes forward', async () => {
    await compare.setDates('2026-03-28', '2026-03-29');
    await expect(page.getByText(/^Clocks go/)).toHaveText('Clocks go forward 1 h in London');
    await compare.expectWindows([
      describeWindow('Saturday 28 March, 11:00–12:00, 1 h', '07:00–08:00', '22:00–23:00'),
      describeWindow('Saturday 28 March, 20:00–23:00, 3 h', '16:00–19:00', 'Sun 07:00–10:00'),
      describeWindow('Sunday 29 March, 12:00–13:00, 1 h', '07:00–08:00', '22:00–23:00'),
      describeWindow('Sunday 29 March, 21:00–23:00, 2 h', '16:00–18:00', 'Mon 07:00–09:00'),
    ]);
  });

  await test.step('Sydney goes back on the following weekend', async () => {
    await page.getByRole('button', { name: 'Later dates' }).click();
    await expect(page.getByText(/^Clocks go/)).toHaveText('Clocks go back 1 h in Sydney');
    await compare.expectWindows([
      describeWindow('Saturday 4 April, 12:00–13:00, 1 h', '07:00–08:00', '22:00–23:00'),
      describeWindow('Saturday 4 April, 22:00–23:00, 1 h', '17:00–18:00', 'Sun 07:00–08:00'),
      describeWindow('Sunday 5 April, 12:00–14:00, 2 h', '07:00–09:00', '21:00–23:00'),
      describeWindow('Sunday 5 April, 22:00–23:00, 1 h', '17:00–18:00', 'Mon 07:00–08:00'),
    ]);
  });
});
