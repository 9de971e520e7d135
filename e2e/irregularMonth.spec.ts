import { CalendarPage } from './pages/CalendarPage';
import { ProfileEditorPage } from './pages/ProfileEditorPage';
import { expect, test } from './support/fixtures';

test('a nurse paints an irregular month, undoes a slip, books leave and works one day of it', async ({
  page,
  app,
  openApp,
}) => {
  const calendar = new CalendarPage(page);
  const profileEditor = new ProfileEditorPage(page);
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await openApp();

  await test.step('create a profile without a rotation', async () => {
    await getButton('Create profile').click();
    await profileEditor.fillFields({ name: 'Amara' });
    await profileEditor.save();
  });

  await test.step('paint the month', async () => {
    await getButton('Paint shifts').click();
    await calendar.assignShift('Day', ['13 March', '16 March', '17 March', '25 March']);
    await calendar.selectShiftType('Night');
    await calendar.dragBetween('18 March', '20 March');
    await expect(calendar.getCell('20 March')).toHaveAccessibleName(/Night/);
  });

  await test.step('undo a slip', async () => {
    await calendar.getCell('13 March').click();
    await expect(calendar.getCell('13 March')).toHaveAccessibleName(/Night/);
    await getButton('Undo').click();
    await expect(calendar.getCell('13 March')).toHaveAccessibleName(/Day/);
    await getButton('Done').click();
    await profileEditor.answerRecoverySleep('7 h');
  });

  await test.step('book leave over painted days', async () => {
    await calendar.getCell('16 March').click();
    await page.getByRole('button', { name: /leave/i }).click();
    await page.getByLabel('Last day').fill('2026-03-19');
    await getButton('Save').click();
    await app.answerDialog('Replace');
    await page.getByRole('dialog', { name: 'Monday 16 March' }).getByLabel('Close').click();
    await expect(calendar.getCell('18 March')).toHaveAccessibleName(/Off, changed/);
  });

  await test.step('work one day of the leave', async () => {
    await calendar.getCell('17 March').click();
    await calendar.selectShiftType('Night');
    await expect(app.toast).toContainText('Night');
  });

  await app.reload();

  const expectedNames = {
    '13 March': /, Day, /,
    '16 March': /, Off, changed$/,
    '17 March': /, Night, /,
    '18 March': /, Off, changed$/,
    '19 March': /, Off, changed$/,
    '20 March': /, Night, /,
    '21 March': /, Off$/,
    '25 March': /, Day, /,
    '26 March': /, Not entered$/,
  };
  for (const [dayAndMonth, expectedName] of Object.entries(expectedNames)) {
    await expect(calendar.getCell(dayAndMonth)).toHaveAccessibleName(expectedName);
  }
  await expect(getButton('Totals for March, 48 h, 4 shifts')).toBeVisible();
});
