import type { Page } from '@playwright/test';

import { serializeProfileFile } from '../../src/backup/profileFile';
import type { Schedule } from '../../src/domain/types';
import {
  buildCommitment,
  buildOneDayException,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../src/testing/builders';
import { readHousehold } from '../../src/testing/readHousehold';
import { ProfileEditorPage } from '../pages/ProfileEditorPage';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

const [me, , sister] = readHousehold().schedules;

async function openProfiles(page: Page) {
  await page.getByRole('tab', { name: 'Profiles' }).click();
  await expect(page.getByRole('button', { name: 'Add profile' })).toBeVisible();
}

async function pickProfileFile(page: Page, app: PreviewApp, schedule: Schedule) {
  await openProfiles(page);
  const button = page.getByRole('button', { name: 'Import a profile' });
  await app.pickFile(button, serializeProfileFile(schedule, 0));
}

defineScreenState('profiles', {
  sample: 'household',
  variants: ['largeText'],
  steps: openProfiles,
});

defineScreenState('profiles-empty', { steps: openProfiles });

defineScreenState('profiles-many', {
  data: buildPlannerData(
    [
      buildSchedule({
        profile: { name: 'Alexandria Featherstonehaugh-Smythe Sr.', timeZone: 'Asia/Kathmandu' },
        rotations: [buildOneDayException('2026-03-14', NIGHT_SHIFT)],
      }),
      buildSchedule({
        profile: { name: 'Dad', color: '#997000' },
        rotations: [buildOneDayException('2026-03-02', DAY_SHIFT)],
      }),
      ...Array.from({ length: 10 }, (_, index) =>
        buildSchedule({ profile: { name: `Friend ${index + 1}`, color: '#C2418F' } }),
      ),
    ],
    { hour24: false },
  ),
  variants: ['narrow'],
  steps: openProfiles,
});

defineScreenState('profile-editor', {
  sample: 'household',
  hour24: false,
  variants: ['narrow', 'wide', 'largeText'],
  steps: (page) => new ProfileEditorPage(page).openProfile('Me'),
});

defineScreenState('profile-editor-errors', {
  async steps(page) {
    const editor = new ProfileEditorPage(page);
    await editor.openNewProfile();
    await editor.fillFields({ sleep: ['07:00', '07:00'] });
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Enter a name')).toBeVisible();
  },
});

defineScreenState('profile-time-zone', {
  sample: 'household',
  variants: ['largeText'],
  async steps(page) {
    await new ProfileEditorPage(page).openProfile('Sister');
    await page.getByRole('button', { name: /^Time zone/ }).click();
    await expect(page.getByText('This phone')).toBeVisible();
  },
});

defineScreenState('profile-recovery-sleep', {
  data: buildPlannerData([
    buildSchedule({
      profile: { name: 'Me', recoverySleepMin: null },
      rotations: [buildRotation([NIGHT_SHIFT, DAY_OFF])],
    }),
  ]),
  variants: ['largeText'],
  steps: (page) => expect(page.getByRole('radio', { name: '7 h' })).toBeInViewport(),
});

defineScreenState('profile-send', {
  sample: 'household',
  variants: ['narrow'],
  async steps(page) {
    await new ProfileEditorPage(page).openProfile('Me');
    await page.getByRole('button', { name: 'Send this profile' }).click();
    await expect(page.getByRole('button', { name: 'Share file' })).toBeInViewport();
  },
});

defineScreenState('profile-import', {
  data: buildPlannerData([me]),
  async steps(page, app) {
    await pickProfileFile(page, app, sister);
    await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeInViewport();
  },
});

defineScreenState('profile-import-update', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  async steps(page, app) {
    const changedSchedule = buildSchedule({
      profile: { ...me.profile, travelBeforeMin: 45 },
      rotations: [...me.rotations.slice(0, 3), buildOneDayException('2026-04-02', NIGHT_SHIFT)],
      commitments: [me.commitments[0], buildCommitment({ title: 'Parents’ evening' })],
    });
    await pickProfileFile(page, app, changedSchedule);
    await expect(page.getByText('Will be removed')).toBeVisible();
  },
});
