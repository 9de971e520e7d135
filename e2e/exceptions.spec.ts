import type { Page } from '@playwright/test';

import { CalendarPage } from './pages/CalendarPage';
import { ProfileEditorPage } from './pages/ProfileEditorPage';
import { RotationEditorPage } from './pages/RotationEditorPage';
import { expect, test } from './support/fixtures';

/** Starts on a fresh install, where today is Thursday 12 March, and ends in Calendar. */
async function createProfileFromPattern(page: Page, patternName: string, todayDayNumber: number) {
  const rotationEditor = new RotationEditorPage(page);
  await new ProfileEditorPage(page).createProfile(
    { name: 'Sam', recoverySleep: '7 h' },
    async () => {
      await rotationEditor.choosePattern(patternName, todayDayNumber);
      await rotationEditor.save();
    },
  );
  await page.getByRole('tab', { name: 'Calendar' }).click();
}

/** Opens an editor from Day detail, saves what `enterChange` enters, and returns to Calendar. */
async function changeDay(
  page: Page,
  dayAndMonth: string,
  buttonName: string,
  enterChange: () => Promise<void>,
) {
  await new CalendarPage(page).getCell(dayAndMonth).click();
  await page.getByRole('button', { name: buttonName }).click();
  await enterChange();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(({ openApp }) => openApp());

test('a DuPont worker books a week of leave and resumes in phase', async ({ page }) => {
  await createProfileFromPattern(page, 'DuPont', 4);

  await changeDay(page, '14 March', 'Leave', async () => {
    await page.getByLabel('Last day').fill('2026-03-20');
    await page.getByRole('textbox', { name: 'Note' }).fill('Holiday');
  });

  const calendar = new CalendarPage(page);
  expect(await calendar.listDaysWithShift('March', 'Night')).toEqual([9, 10, 11, 12, 21, 22]);
  expect(await calendar.listDaysWithShift('March', 'Day')).toEqual([1, 26, 27, 28, 29]);
});

test('a 24/48 firefighter swaps one duty', async ({ page }) => {
  await createProfileFromPattern(page, '24 on, 48 off', 1);

  await changeDay(page, '15 March', 'Swap', () =>
    page.getByRole('radio', { name: 'Monday 16 March, Off' }).click(),
  );

  const dutyDays = await new CalendarPage(page).listDaysWithShift('March', 'Duty');
  expect(dutyDays).toEqual([3, 6, 9, 12, 16, 18, 21, 24, 27, 30]);
});

test('a driver on split shifts adds one evening', async ({ page }) => {
  await createProfileFromPattern(page, 'Split shift', 4);

  await changeDay(page, '13 March', 'Add a shift', () =>
    new RotationEditorPage(page).fillShift({ name: 'Evening', start: '19:00', end: '22:00' }, 3),
  );

  const calendar = new CalendarPage(page);
  await expect(calendar.getCell('13 March')).toHaveAccessibleName(
    /Morning, 06:00 to 10:00, Afternoon, 14:00 to 17:00, Evening, 19:00 to 22:00/,
  );
  await expect(calendar.getCell('20 March')).not.toHaveAccessibleName(/Evening/);
});
