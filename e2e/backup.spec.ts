import { ProfileEditorPage } from './pages/ProfileEditorPage';
import { expect, test } from './support/fixtures';

async function shareBackup(page, app) {
  const fileIndex = (await app.getSharedFiles()).length;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Back up/ }).click();
  return (await app.waitForSharedFile(fileIndex)).content;
}

async function pickBackup(page, app, content) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await app.pickFile(page.getByRole('button', { name: /^Restore a backup, / }), content, {
    mimeType: 'application/octet-stream',
  });
}

test('acceptance check 10: a backup restores every deleted profile', async ({
  page,
  app,
  openApp,
}) => {
  await openApp({ sample: 'household' });
  const backup = await shareBackup(page, app);
  for (const name of ['Me', 'Partner', 'Sister']) {
    await new ProfileEditorPage(page).openProfile(name);
    await page.getByRole('button', { name: 'Delete profile' }).click();
    await app.answerDialog('Delete');
    await expect(page.getByRole('heading', { name: 'Edit profile' })).toBeHidden();
  }

  await pickBackup(page, app, backup);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(app.toast).toContainText('Backup restored');

  await app.reload();
  expect(JSON.parse(await shareBackup(page, app))).toEqual(JSON.parse(backup));
});

test('acceptance check 10: a corrupted backup is refused and the data is kept', async ({
  page,
  app,
  openApp,
}) => {
  await openApp({ sample: 'household' });
  const backup = await shareBackup(page, app);

  await pickBackup(page, app, backup.replace('"cycleLength":8', '"cycleLength":0'));
  await expect(app.dialog).toContainText('This file is not a valid backup');
  await app.answerDialog('Close');

  await app.reload();
  expect(JSON.parse(await shareBackup(page, app))).toEqual(JSON.parse(backup));
});
