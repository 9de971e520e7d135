import type { Page } from '@playwright/test';

import { buildCommitment, buildPlannerData, buildSchedule } from '../../src/testing/builders';
import { readHousehold } from '../../src/testing/readHousehold';
import { ProfileEditorPage } from '../pages/ProfileEditorPage';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

const [me] = readHousehold().schedules;
const BUSY_SCHEDULE = buildSchedule({
  ...me,
  commitments: [
    ...me.commitments,
    buildCommitment({
      title: 'School run',
      start: '2026-03-02T08:15',
      end: '2026-03-02T09:00',
      repeatWeekdays: [1, 3, 5],
      untilDate: '2026-07-17',
    }),
    buildCommitment({
      title: 'Weekend in the Lake District with everyone from the old ward, and their families',
      start: '2026-04-10T17:00',
      end: '2026-04-12T20:00',
    }),
    buildCommitment({ title: 'Haircut', start: '2026-02-03T15:00', end: '2026-02-03T15:30' }),
  ],
});

async function openCommitments(page: Page, profileName: string) {
  const editor = new ProfileEditorPage(page);
  await editor.openProfile(profileName);
  await editor.openSection('Commitments');
  await expect(page.getByRole('button', { name: 'Add commitment' })).toBeVisible();
}

defineScreenState('commitments', {
  data: buildPlannerData([BUSY_SCHEDULE]),
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await openCommitments(page, 'Me');
    await page.getByRole('button', { name: 'Past (1)' }).click();
  },
});

defineScreenState('commitments-empty', {
  sample: 'household',
  steps: (page) => openCommitments(page, 'Partner'),
});

defineScreenState('commitment-editor-weekly', {
  data: buildPlannerData([BUSY_SCHEDULE], { hour24: false, weekStart: 0 }),
  variants: ['narrow', 'wide', 'largeText'],
  async steps(page) {
    await openCommitments(page, 'Me');
    await page.getByRole('button', { name: /^School run/ }).click();
    await expect(page.getByText(/^Overlaps/)).toBeVisible();
  },
});

defineScreenState('commitment-editor-errors', {
  sample: 'household',
  async steps(page) {
    await openCommitments(page, 'Sister');
    await page.getByRole('button', { name: 'Add commitment' }).click();
    await page.getByLabel('End date').fill('2026-03-11');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Enter a title')).toBeVisible();
  },
});
