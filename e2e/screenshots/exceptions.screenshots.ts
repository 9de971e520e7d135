import type { Page } from '@playwright/test';

import {
  buildOneDayException,
  buildPlannerData,
  buildSchedule,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../src/testing/builders';
import { ProfileEditorPage } from '../pages/ProfileEditorPage';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

const NO_ROTATION_DATA = buildPlannerData([
  buildSchedule({
    profile: { name: 'Sam' },
    rotations: [
      buildOneDayException('2026-03-10', DAY_SHIFT),
      buildOneDayException('2026-03-13', DAY_SHIFT),
      buildOneDayException('2026-03-17', NIGHT_SHIFT),
    ],
  }),
]);

async function openExceptions(page: Page, profileName: string) {
  const profileEditor = new ProfileEditorPage(page);
  await profileEditor.openProfile(profileName);
  await profileEditor.openSection('Exceptions');
  await expect(page.getByRole('heading', { name: 'Exceptions', exact: true })).toBeVisible();
}

async function openDayChange(page: Page, buttonName: string) {
  await page.getByRole('button', { name: /^Friday 13 March/ }).click();
  await page.getByRole('button', { name: buttonName }).click();
}

defineScreenState('exceptions-empty', {
  sample: 'household',
  steps: (page) => openExceptions(page, 'Partner'),
});

defineScreenState('exceptions-list', {
  sample: 'household',
  now: '2026-03-23T09:41Z',
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await openExceptions(page, 'Me');
    await page.getByRole('button', { name: 'Past (1)' }).click();
    await expect(page.getByRole('button', { name: /Annual leave$/ })).toBeVisible();
  },
});

defineScreenState('exception-editor', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await openExceptions(page, 'Me');
    await page.getByRole('button', { name: /New ward$/ }).click();
    await expect(page.getByRole('heading', { name: 'Edit exception' })).toBeVisible();
  },
});

defineScreenState('leave', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await openDayChange(page, 'Leave');
    await page.getByLabel('Last day').fill('2026-03-24');
    await expect(page.getByText(/^12 days off/)).toBeVisible();
  },
});

defineScreenState('leave-date-error', {
  sample: 'household',
  async steps(page) {
    await openDayChange(page, 'Leave');
    await page.getByLabel('Last day').fill('2026-03-10');
    await expect(page.getByText('The last day cannot be before the first day')).toBeVisible();
  },
});

defineScreenState('leave-after-unknown-days', {
  data: NO_ROTATION_DATA,
  async steps(page) {
    await openDayChange(page, 'Leave');
    await page.getByLabel('First day').fill('2026-04-06');
    await page.getByLabel('Last day').fill('2026-04-10');
    await expect(page.getByText(/^Nothing is entered for 18 Mar/)).toBeVisible();
  },
});

defineScreenState('swap-unknown-day', {
  data: NO_ROTATION_DATA,
  async steps(page) {
    await openDayChange(page, 'Swap');
    await page.getByRole('radio', { name: 'Friday 20 March, Not entered' }).click();
    await expect(page.getByText(/^Nothing is entered for that day/)).toBeVisible();
  },
});

defineScreenState('swap-no-second-day', {
  sample: 'household',
  async steps(page) {
    await openDayChange(page, 'Swap');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Tap the day to swap with')).toBeVisible();
  },
});

defineScreenState('swap', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await openDayChange(page, 'Swap');
    await page.getByRole('radio', { name: /^Monday 16 March/ }).click();
    await expect(page.getByText('Monday 16 March')).toBeVisible();
  },
});

defineScreenState('day-shift-editor', {
  sample: 'household',
  async steps(page) {
    await openDayChange(page, 'Add a shift');
    await expect(page.getByRole('group', { name: 'Shift 2' })).toBeVisible();
  },
});
