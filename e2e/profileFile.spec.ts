import { ProfileEditorPage } from './pages/ProfileEditorPage';
import { expect, test } from './support/fixtures';
import { PreviewApp } from './support/PreviewApp';

/** Every note and private title of "Me" in the household sample. */
const PRIVATE_TEXT_PATTERN = /Dentist|referral|Handover|Annual leave|Covering a colleague|New ward/;

test('a profile is sent, imported, changed and imported again with no duplicate and no private text in the file', async ({
  page,
  app,
  openApp,
  browser,
  baseURL,
}) => {
  const senderEditor = new ProfileEditorPage(page);
  async function sendProfile(fileIndex: number) {
    await page.getByRole('button', { name: 'Send this profile' }).click();
    await page.getByRole('button', { name: 'Share file' }).click();
    const { name, content } = await app.waitForSharedFile(fileIndex);
    expect(name + content).not.toMatch(PRIVATE_TEXT_PATTERN);
    return content;
  }

  // A second browser context has its own database, like a second phone.
  const recipientPage = await browser.newPage({
    baseURL,
    viewport: page.viewportSize(),
    reducedMotion: 'reduce',
  });
  const recipientApp = new PreviewApp(recipientPage);
  const recipientEditor = new ProfileEditorPage(recipientPage);
  const importButton = recipientPage.getByRole('button', { name: 'Import a profile' });

  await test.step('the recipient imports the first file and renames the profile', async () => {
    await openApp({ sample: 'household' });
    await senderEditor.openProfile('Me');
    const content = await sendProfile(0);

    await recipientApp.open();
    await recipientPage.getByRole('tab', { name: 'Profiles' }).click();
    await recipientApp.pickFile(importButton, content);
    await recipientPage.getByRole('button', { name: 'Import', exact: true }).click();
    await recipientEditor.openProfile('Me');
    await recipientEditor.fillFields({ name: 'Mum' });
    await recipientEditor.save();
  });

  await test.step('the sender moves a commitment and the recipient updates', async () => {
    await senderEditor.openSection('Commitments');
    await page.getByRole('button', { name: /^Swim/ }).click();
    await page.getByLabel('Start time').fill('18:00');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await recipientApp.pickFile(importButton, await sendProfile(1));
    await expect(recipientPage.getByText('18:00–19:00 (was')).toBeVisible();
    await recipientPage.getByRole('button', { name: 'Update' }).click();
    await expect(recipientApp.toast).toContainText('Profile updated');
  });

  await expect(recipientPage.getByRole('button', { name: /Next shift:/ })).toHaveCount(1);
  await recipientEditor.openProfile('Mum');
  await expect(recipientPage.getByRole('button', { name: 'Exceptions, 3' })).toBeVisible();
  await recipientEditor.openSection('Commitments');
  await expect(recipientPage.getByRole('button', { name: / · \d\d:\d\d–/ })).toHaveText([
    /^SwimEvery Sun · 18:00–19:00/,
    /^BusyThu 12 Mar · 10:00–11:00/,
  ]);
  await recipientPage.close();
});
