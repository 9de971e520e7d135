import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

defineScreenState('calendar-month', {
  sample: 'household',
  variants: ['narrow', 'wide', 'largeText'],
  steps: (page) => expect(page.getByText('Night in 9 h 19 min')).toBeVisible(),
});

defineScreenState('calendar-all-profiles', {
  sample: 'household',
  variants: ['narrow'],
  async steps(page) {
    await page.getByRole('radio', { name: 'All' }).click();
    await expect(page.getByText('Next time all are free')).toBeVisible();
  },
});

defineScreenState('calendar-year', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await page.getByRole('button', { name: 'Year view' }).click();
    await expect(page.getByRole('button', { name: /^December 2026/ })).toBeVisible();
  },
});
