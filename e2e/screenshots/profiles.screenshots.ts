import { ProfileEditorPage } from '../pages/ProfileEditorPage';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

defineScreenState('profiles', {
  sample: 'household',
  async steps(page) {
    await page.getByRole('tab', { name: 'Profiles' }).click();
    await expect(page.getByText('On widget')).toBeVisible();
  },
});

defineScreenState('profile-editor', {
  async steps(page) {
    const editor = new ProfileEditorPage(page);
    await editor.createProfile({
      name: 'Ann',
      city: 'New York',
      sleep: ['22:00', '06:00'],
      travelAfter: '30 min',
    });
    await editor.openProfile('Ann');
  },
});
