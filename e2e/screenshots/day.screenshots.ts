import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

async function openDay(page, longDate) {
  await page.getByRole('button', { name: new RegExp(`^${longDate}`) }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
}

async function openDayForAll(page) {
  await page.getByRole('radio', { name: 'All' }).click();
  await openDay(page, 'Thursday 12 March');
}

defineScreenState('day', {
  sample: 'household',
  variants: ['narrow', 'wide', 'largeText'],
  steps: (page) => openDay(page, 'Thursday 12 March'),
});

defineScreenState('day-leave', {
  sample: 'household',
  hour24: false,
  steps: (page) => openDay(page, 'Thursday 19 March'),
});

defineScreenState('day-all-profiles', { sample: 'household', steps: openDayForAll });

defineScreenState('day-note-owner', {
  sample: 'household',
  async steps(page) {
    await openDayForAll(page);
    await page.getByRole('button', { name: 'Add note' }).click();
    await expect(page.getByText('Whose note is it?')).toBeVisible();
  },
});

defineScreenState('note-too-long', {
  sample: 'household',
  variants: ['largeText'],
  async steps(page) {
    await openDay(page, 'Thursday 12 March');
    await page.getByRole('button', { name: /^Note, Handover/ }).click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Handover starts early. '.repeat(23));
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('A note can have up to 500 characters')).toBeVisible();
  },
});
