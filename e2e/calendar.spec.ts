import { CalendarPage } from './pages/CalendarPage';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a fresh install prompts for a profile and disables Compare', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No profiles yet' })).toBeVisible();
  const promptActions = await page.getByRole('button').allTextContents();

  await page.getByRole('tab', { name: 'Compare' }).click();

  await expect(page.getByRole('tab', { name: 'Compare', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No profiles yet' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(promptActions);
  expect(promptActions).toContain('Create profile');
});

test.describe('swipe', () => {
  test.beforeEach(({ openApp }) => openApp({ sample: 'household' }));

  test('shows the next month after a swipe to the left', async ({ page }) => {
    const calendar = new CalendarPage(page);

    await calendar.dragBetween('14 March', '10 March');

    await expect(calendar.getTitle('April 2026')).toBeVisible();
  });

  test('shows the previous month after a swipe to the right', async ({ page }) => {
    const calendar = new CalendarPage(page);

    await calendar.dragBetween('10 March', '14 March');

    await expect(calendar.getTitle('February 2026')).toBeVisible();
  });

  test('does not open the day on which the swipe started', async ({ page }) => {
    const calendar = new CalendarPage(page);

    await calendar.dragBetween('14 March', '10 March');
    await page.getByRole('button', { name: 'Next month' }).click();

    await expect(calendar.getTitle('May 2026')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test.describe('drag in the month editor', () => {
  test.beforeEach(async ({ page, openApp }) => {
    const calendar = new CalendarPage(page);
    await openApp({ sample: 'household' });
    await calendar.openMonthEditor();
    await calendar.selectShiftType('Late, 13:00');
    await calendar.dragBetween('7 March', '9 March');
    await expect(calendar.getCell('9 March')).toHaveAccessibleName(/Late/);
  });

  test('assigns the shift to every date from the first to the last', async ({ page }) => {
    const lateCells = page.getByRole('button', { name: /March, Late/ });

    await expect(lateCells).toHaveText([/^7/, /^8/, /^9/, /^24/]);
  });

  test('is reverted by one Undo', async ({ page }) => {
    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(page.getByRole('button', { name: /March, Late/ })).toHaveText([/^24/]);
    await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});
