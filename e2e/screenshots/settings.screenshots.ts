import { serializeBackup } from '../../src/backup/serializeBackup';
import { buildLargeData } from '../../src/testing/buildLargeData';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

async function openSettings(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

async function pickBackup(page, app, content) {
  await openSettings(page);
  await app.pickFile(page.getByRole('button', { name: /^Restore a backup/ }), content);
}

defineScreenState('settings', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  steps: openSettings,
});

defineScreenState('settings-no-profiles', { steps: openSettings });

defineScreenState('restore-preview', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  async steps(page, app) {
    await pickBackup(page, app, serializeBackup(buildLargeData(0.1), 0));
    await expect(page.getByText('Restore this backup?')).toBeVisible();
  },
});

defineScreenState('restore-invalid', {
  sample: 'household',
  async steps(page, app) {
    await pickBackup(page, app, '{"format":');
    await expect(app.dialog).toContainText('This file is not a valid backup');
  },
});
