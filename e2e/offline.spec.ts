import { CalendarPage } from './pages/CalendarPage';
import { ComparePage } from './pages/ComparePage';
import { ExportPage } from './pages/ExportPage';
import { ProfileEditorPage } from './pages/ProfileEditorPage';
import { RotationEditorPage } from './pages/RotationEditorPage';
import { expect, test } from './support/fixtures';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Clicks `button` and returns the file that it shares. */
async function shareFile(app, button) {
  const fileIndex = (await app.getSharedFiles()).length;
  await button.click();
  return app.waitForSharedFile(fileIndex);
}

async function saveEditor(page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

async function createProfiles(page) {
  const editor = new ProfileEditorPage(page);
  const rotationEditor = new RotationEditorPage(page);
  await editor.createProfile({ name: 'Nurse', city: 'Madrid' }, async () => {
    await rotationEditor.choosePattern('DuPont', 1);
    await rotationEditor.save();
  });
  await editor.answerRecoverySleep('7 h');
  await editor.createProfile({ name: 'Friend' });
}

async function changeDays(page) {
  const calendar = new CalendarPage(page);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await calendar.getCell('13 March').click();
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Bring keys');
  await saveEditor(page);
  await getButton(page, 'Add commitment').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
  await saveEditor(page);
  await getButton(page, 'Swap').click();
  await page.getByRole('radio', { name: /^Monday 16 March/ }).click();
  await saveEditor(page);
  await getButton(page, 'Back to rotation').click();
  await expect(getButton(page, 'Back to rotation')).toBeHidden();
  await getButton(page, 'Leave').click();
  await saveEditor(page);
  await getButton(page, 'Close').click();

  await calendar.openMonthEditor();
  await calendar.assignShift('Day', ['17 March']);
  await getButton(page, 'Done').click();
  await getButton(page, 'Year view').click();
  await page.getByRole('button', { name: /^March 2026/ }).click();
}

async function exportMonth(page, app) {
  const exportPage = new ExportPage(page);
  await exportPage.openFromCalendar();
  await shareFile(app, exportPage.generateButton);
  await exportPage.selectFormat('ICS file');
  await shareFile(app, exportPage.generateButton);
  await getButton(page, 'Close').click();
}

async function compareProfiles(page, app) {
  const compare = new ComparePage(page);
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(page.getByText('Dentist')).toBeVisible();
  await compare.open();
  await shareFile(app, compare.exportButton);
  await getButton(page, 'Share list as text').click();
  await compare.headline.click();
  await shareFile(app, page.getByRole('button', { name: /^Share as calendar event/ }));
  await page.getByRole('button', { name: /^Save as commitment/ }).click();
  await saveEditor(page);
}

async function transferProfile(page, app) {
  const editor = new ProfileEditorPage(page);
  await editor.openProfile('Nurse');
  await editor.openSection('Exceptions');
  await getButton(page, 'Back').click();
  await getButton(page, 'Send this profile').click();
  const file = await shareFile(app, getButton(page, 'Share file'));
  await expect(getButton(page, 'Share file')).toBeHidden();
  await getButton(page, 'Cancel').click();
  await app.pickFile(getButton(page, 'Import a profile'), file.content);
  await getButton(page, 'Add as new').click();
  await expect(getButton(page, 'Add as new')).toBeHidden();
}

async function restoreBackup(page, app) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: '12-hour' }).click();
  const file = await shareFile(app, page.getByRole('button', { name: /^Back up/ }));
  await app.pickFile(page.getByRole('button', { name: /^Restore a backup/ }), file.content);
  await getButton(page, 'Replace all data').click();
  await app.answerDialog('Replace');
  await expect(app.toast).toContainText('Backup restored');
}

test('acceptance check 12: every feature works offline and attempts no request', async ({
  page,
  context,
  app,
}) => {
  test.slow();
  await app.open();
  await page.waitForLoadState('networkidle');
  const requestedUrls = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));
  await context.setOffline(true);

  await createProfiles(page);
  await changeDays(page);
  await exportMonth(page, app);
  await compareProfiles(page, app);
  await transferProfile(page, app);
  await restoreBackup(page, app);

  expect(JSON.stringify(await app.getWidgetSnapshot())).toContain('Nurse');
  expect(requestedUrls.filter((url) => /^(http|ws)/.test(url))).toEqual([]);
});
