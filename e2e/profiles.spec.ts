import type { Page } from '@playwright/test';

import { ProfileEditorPage } from './pages/ProfileEditorPage';
import { dragCardAbove, getCard, getCardTop } from './pages/profileCards';
import { expect, test } from './support/fixtures';

async function swipeCard(page: Page, name: string, offsetX: number) {
  await getCard(page, name).hover();
  const y = (await getCardTop(page, name)) + 80;
  await page.mouse.move(280, y);
  await page.mouse.down();
  await page.mouse.move(280 + offsetX, y, { steps: 10 });
  await page.mouse.up();
}

test('keeps a new profile after a restart', async ({ page, app, openApp }) => {
  await openApp();

  await new ProfileEditorPage(page).createProfile({
    name: 'Ann',
    city: 'New York',
    travelAfter: '30 min',
  });
  await app.reload();
  await page.getByRole('tab', { name: 'Profiles' }).click();

  await expect(getCard(page, 'Ann')).toContainText('New York · 4 h behind');
});

test.describe('with three profiles', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ sample: 'household' });
    await page.getByRole('tab', { name: 'Profiles' }).click();
  });

  test('the profile dragged to the top goes on the widget', async ({ page, app }) => {
    await dragCardAbove(page, 'Partner', 'Me');

    await expect(getCard(page, 'Partner')).toContainText('On widget');
    await expect
      .poll(async () => JSON.stringify(await app.getWidgetSnapshot()))
      .toContain('Partner');
  });

  test('puts the order back when a drag cannot be saved', async ({ page, app }) => {
    await app.updateDevice({ failures: ['databaseWrite'] });

    await dragCardAbove(page, 'Partner', 'Me');

    await expect(app.toast).toContainText('Could not save');
    await expect
      .poll(async () => (await getCardTop(page, 'Me')) < (await getCardTop(page, 'Partner')))
      .toBe(true);
  });

  test('deletes a swiped profile after confirmation', async ({ page, app }) => {
    await swipeCard(page, 'Partner', -180);
    await expect(app.dialog).toContainText('1 shift, 0 exceptions, 0 commitments and 0 notes');
    await app.answerDialog('Delete');

    await expect(getCard(page, 'Partner')).toBeHidden();
    await expect(getCard(page, 'Sister')).toBeVisible();
  });

  test('does not open a profile that is swiped to the right', async ({ page }) => {
    await swipeCard(page, 'Partner', 60);
    await getCard(page, 'Sister').click();

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Sister');
  });

  test('opens a profile whose deletion was cancelled', async ({ page, app }) => {
    await swipeCard(page, 'Partner', -180);
    await app.answerDialog('Cancel');

    await expect.poll(async () => (await getCard(page, 'Partner').boundingBox())?.x).toBe(16);
    await getCard(page, 'Partner').click();

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Partner');
  });
});
