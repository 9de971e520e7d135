import { CalendarPage } from './pages/CalendarPage';
import { ProfileEditorPage } from './pages/ProfileEditorPage';
import { RotationEditorPage } from './pages/RotationEditorPage';
import { expect, test } from './support/fixtures';

const SIMPLE_ROTATION = {
  anchorDate: '2026-03-02',
  cycleLength: 4,
  shift: { name: 'Work', start: '09:00', end: '17:00' },
  dayNumbers: [1, 2],
};

test('a fresh install reaches a filled calendar in at most 8 taps', async ({ page, openApp }) => {
  await openApp();
  let tapCount = 0;
  async function tapButton(name: RegExp, scope = page.locator('body')) {
    await scope.getByRole('button', { name }).click();
    tapCount += 1;
  }

  await tapButton(/^Create profile$/);
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('Sam');
  await tapButton(/^Rotation, /);
  await tapButton(/^DuPont, /);
  await tapButton(/^Day 4, Night/);
  await tapButton(/^Save$/);
  await expect(page.getByRole('heading', { name: 'New profile' })).toBeVisible();
  await tapButton(/^Save$/);
  await tapButton(/^Save$/, page.getByRole('dialog', { name: /^How long do you sleep/ }));

  const calendar = new CalendarPage(page);
  await expect(calendar.getCell('12 March')).toHaveAccessibleName(/Night, 18:00 to 06:00/);
  await expect(calendar.getCell('16 March')).toHaveAccessibleName(/Day, 06:00 to 18:00/);
  expect(tapCount).toBeLessThanOrEqual(8);
});

test.describe('a 4-day cycle from 2 March', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await new ProfileEditorPage(page).createProfile({ name: 'A' }, () =>
      new RotationEditorPage(page).enterCustomRotation(SIMPLE_ROTATION),
    );
  });

  test('acceptance check 2: shifts appear on 2, 3, 6, 7, 10 and 11 March', async ({ page }) => {
    await page.getByRole('tab', { name: 'Calendar' }).click();

    const workedDays = await new CalendarPage(page).listDaysWithShift(
      'March',
      'Work, 09:00 to 17:00',
    );

    expect(workedDays).toEqual([2, 3, 6, 7, 10, 11, 14, 15, 18, 19, 22, 23, 26, 27, 30, 31]);
  });

  test('acceptance check 4: an exception with all days off ends the shifts on its date', async ({
    page,
    app,
  }) => {
    const profileEditor = new ProfileEditorPage(page);
    await profileEditor.openProfile('A');
    await profileEditor.openSection('Exceptions');
    await page.getByRole('button', { name: 'Add exception' }).click();
    await page.getByLabel('First day', { exact: true }).fill('2026-03-15');
    await page.getByRole('radio', { name: 'Off' }).click();
    await page.getByRole('button', { name: 'Set all days off' }).click();
    await app.answerDialog('Remove');
    await new RotationEditorPage(page).save();
    await expect(app.toast).toHaveText(/Schedule changes from Sun 15 Mar/);
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('tab', { name: 'Calendar' }).click();

    const workedDays = await new CalendarPage(page).listDaysWithShift('March', 'Work');

    expect(workedDays).toEqual([2, 3, 6, 7, 10, 11, 14]);
  });
});

test('a drag assigns the selected shift to every day that it spans', async ({ page, openApp }) => {
  await openApp();
  const editor = new RotationEditorPage(page);
  await page.getByRole('button', { name: 'Create profile' }).click();
  await new ProfileEditorPage(page).openSection('Rotation');
  await page.getByRole('button', { name: /^Build my own/ }).click();
  await editor.setCycleLength(14);

  await editor.dragAcrossDays(6, 9);

  await expect(page.getByRole('button', { name: /^Day \d+, Day/ })).toHaveText([
    /^6/,
    /^7/,
    /^8/,
    /^9/,
  ]);
});

test('a long press opens one day without assigning a shift', async ({ page, openApp }) => {
  await openApp({ sample: 'household' });
  const editor = new RotationEditorPage(page);
  const profileEditor = new ProfileEditorPage(page);
  await profileEditor.openProfile('Me');
  await profileEditor.openSection('Rotation');

  await editor.getDay(3).click({ delay: 800 });

  await expect(page.getByRole('dialog', { name: 'Day 3' }).getByLabel('Starts')).toHaveValue(
    '19:00',
  );
});
