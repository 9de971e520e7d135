import { expect, test } from './support/fixtures';

const EMPTY_STATE_TITLE = 'No profiles yet';
const SECOND_TAB_TITLE = 'The preview is open in another tab';

test('explains why a second tab cannot start', async ({ context, openApp }) => {
  await openApp();

  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByRole('heading', { name: SECOND_TAB_TITLE })).toBeVisible();
});

test('starts the second tab when the first one closes', async ({ context, page, openApp }) => {
  await openApp();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await secondPage.getByRole('heading', { name: SECOND_TAB_TITLE }).waitFor();

  await page.close();

  await expect(secondPage.getByText(EMPTY_STATE_TITLE)).toBeVisible();
});

test("scales text up to the text's maxFontSizeMultiplier", async ({ page, openApp }) => {
  await openApp({ fontScale: 2 });

  // The title is 28 points and is limited to 130%.
  await expect(page.getByText(EMPTY_STATE_TITLE)).toHaveCSS('font-size', '36.4px');
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('gives the app a phone-size window', async ({ page }) => {
    await page.goto('/');
    const phone = page.getByTitle('Phone').contentFrame();

    const size = await phone.locator('body').evaluate(() => [innerWidth, innerHeight]);

    expect(size).toEqual([390, 844]);
  });

  test('replaces the stored data from the panel', async ({ page }) => {
    await page.goto('/?sample=household');
    const phone = page.getByTitle('Phone').contentFrame();
    await phone.getByRole('tab', { name: 'Calendar' }).waitFor();

    await page.getByRole('button', { name: 'Clear data' }).click();

    await expect(phone.getByText(EMPTY_STATE_TITLE)).toBeVisible();
  });
});
