import type { Page } from '@playwright/test';

import {
  buildPlannerData,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../src/testing/builders';
import { ProfileEditorPage } from '../pages/ProfileEditorPage';
import { RotationEditorPage } from '../pages/RotationEditorPage';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

const THREE_SEGMENTS = [
  buildSegment('05:30', '09:00', { label: 'School run' }),
  buildSegment('11:30', '13:00', { label: 'Swimming', color: 'green' }),
  buildSegment('14:30', '18:00', { label: 'School run' }),
];
const LONG_DUTY = [
  buildSegment('08:00', '10:00', { label: 'Emergency department 24h', overnight: true }),
];
const CROWDED_WEEK = [THREE_SEGMENTS, LONG_DUTY, DAY_SHIFT, NIGHT_SHIFT, DAY_OFF, DAY_OFF, DAY_OFF];
const CROWDED_DATA = buildPlannerData(
  [
    buildSchedule({
      profile: { name: 'Me' },
      rotations: [buildRotation(Array.from({ length: 12 }, () => CROWDED_WEEK).flat())],
    }),
  ],
  { hour24: false },
);

async function openFirstRotation(page: Page) {
  await page.getByRole('button', { name: 'Create profile' }).click();
  await new ProfileEditorPage(page).openSection('Rotation');
  await expect(page.getByRole('heading', { name: 'Choose a pattern' })).toBeVisible();
}

async function openStoredRotation(page: Page) {
  const profileEditor = new ProfileEditorPage(page);
  await profileEditor.openProfile('Me');
  await profileEditor.openSection('Rotation');
  await expect(page.getByRole('heading', { name: 'Next 14 days' })).toBeVisible();
}

defineScreenState('pattern-picker', {
  variants: ['narrow', 'largeText'],
  steps: openFirstRotation,
});

defineScreenState('pattern-picker-no-match', {
  async steps(page) {
    await openFirstRotation(page);
    await page.getByRole('searchbox').fill('night owl');
    await expect(page.getByText(/^No pattern has that name/)).toBeVisible();
  },
});

defineScreenState('pattern-today', {
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await openFirstRotation(page);
    await page.getByRole('button', { name: /^DuPont/ }).click();
    await expect(page.getByRole('heading', { name: 'Which day is today?' })).toBeVisible();
  },
});

defineScreenState('rotation-new', {
  variants: ['wide'],
  async steps(page) {
    await openFirstRotation(page);
    await new RotationEditorPage(page).choosePattern('2 days, 2 nights, 4 off', 3);
    await expect(page.getByText('42 h a week on average')).toBeVisible();
  },
});

defineScreenState('rotation-stored', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  steps: openStoredRotation,
});

defineScreenState('rotation-84-days', {
  data: CROWDED_DATA,
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await openStoredRotation(page);
    await page
      .getByRole('heading', { name: /^Pick a shift/ })
      .evaluate((heading) => heading.scrollIntoView());
  },
});

defineScreenState('rotation-length', {
  sample: 'household',
  variants: ['narrow'],
  async steps(page) {
    await openStoredRotation(page);
    await page.getByRole('button', { name: /^Repeats every/ }).click();
    await expect(page.getByRole('radio', { name: '84 days' })).toBeInViewport();
  },
});

defineScreenState('shift-form-overlap-notice', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await openStoredRotation(page);
    await page.getByRole('button', { name: /^Edit Day/ }).click();
    await page.getByRole('switch', { name: 'Longer than 24 hours' }).click();
    await expect(page.getByText(/The shared hours count once/)).toBeVisible();
  },
});

defineScreenState('shift-form-errors', {
  sample: 'household',
  async steps(page) {
    await openStoredRotation(page);
    await page.getByRole('button', { name: 'New shift' }).click();
    await page.getByRole('button', { name: 'Add a second shift' }).click();
    const editor = new RotationEditorPage(page);
    await editor.fillShift({ start: '16:00' }, 2);
    await editor.fillShift({ name: 'Emergency department, east wing' });
    await expect(page.getByText('Shifts on the same day cannot overlap')).toBeVisible();
  },
});
