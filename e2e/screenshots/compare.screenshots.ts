import type { Page } from '@playwright/test';

import { PROFILE_COLORS } from '../../src/domain/profiles';
import {
  buildOneDayException,
  buildPlannerData,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../src/testing/builders';
import { ComparePage } from '../pages/ComparePage';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh';

async function openCompare(page: Page): Promise<ComparePage> {
  const compare = new ComparePage(page);
  await compare.open();
  return compare;
}

defineScreenState('compare-results', {
  sample: 'household',
  variants: ['narrow', 'wide', 'largeText'],
  async steps(page) {
    const compare = await openCompare(page);
    await compare.setDates('2026-03-13', '2026-03-19');
    await expect(compare.headline).toBeVisible();
  },
});

defineScreenState('compare-ended-window', {
  sample: 'household',
  now: '2026-03-16T15:00Z',
  hour24: false,
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await openCompare(page);
    await expect(page.getByText(/Ended/)).toBeVisible();
  },
});

defineScreenState('compare-no-windows', {
  sample: 'household',
  variants: ['narrow'],
  async steps(page) {
    const compare = await openCompare(page);
    await compare.setDates('2026-03-13', '2026-03-13');
    await compare.expandDay('Friday 13 March');
    await expect(compare.nextWindow).toBeVisible();
  },
});

defineScreenState('compare-zones', {
  now: '2026-03-28T09:00Z',
  data: buildPlannerData(
    ['Europe/London', 'America/New_York', 'Australia/Sydney'].map((timeZone, index) =>
      buildSchedule({
        profile: { name: `${LONG_NAME}${index + 1}`, timeZone, color: PROFILE_COLORS[index] },
      }),
    ),
  ),
  variants: ['narrow'],
  async steps(page) {
    const compare = await openCompare(page);
    await compare.setDates('2026-03-29', '2026-04-04');
    await expect(page.getByText('Clocks go forward 1 h in London')).toBeVisible();
  },
});

defineScreenState('compare-known-limit', {
  data: buildPlannerData([
    buildSchedule({ profile: { name: 'Me' } }),
    buildSchedule({
      profile: { name: 'Sam', color: PROFILE_COLORS[1], timeZone: 'Asia/Tokyo' },
      rotations: [
        buildOneDayException('2026-03-12', NIGHT_SHIFT),
        buildOneDayException('2026-03-13', DAY_SHIFT),
        buildOneDayException('2026-03-14', DAY_OFF),
      ],
    }),
  ]),
  async steps(page) {
    await openCompare(page);
    await expect(page.getByText(/so Compare stops there/)).toBeVisible();
  },
});

defineScreenState('compare-one-profile', {
  data: buildPlannerData([buildSchedule()]),
  async steps(page) {
    await openCompare(page);
    await expect(page.getByText('Add someone to compare with')).toBeVisible();
  },
});

defineScreenState('compare-too-many-profiles', {
  data: buildPlannerData(
    Array.from({ length: 12 }, (_, index) =>
      buildSchedule({ profile: { name: `Crew ${index + 1}`, color: PROFILE_COLORS[index % 7] } }),
    ),
  ),
  async steps(page) {
    await openCompare(page);
    await page.getByRole('checkbox', { name: 'Crew 5' }).click();
    await expect(page.getByText('Pick up to 4 profiles')).toBeVisible();
  },
});

defineScreenState('compare-range-error', {
  sample: 'household',
  variants: ['largeText'],
  async steps(page) {
    const sheet = await (await openCompare(page)).openFilter('Dates');
    await sheet.getByLabel('To', { exact: true }).fill('2026-04-20');
    await expect(sheet.getByRole('alert')).toBeVisible();
  },
});

defineScreenState('compare-hours', {
  sample: 'household',
  async steps(page) {
    const sheet = await (await openCompare(page)).openFilter('Hours of day');
    await sheet.getByRole('radio', { name: 'Evenings' }).click();
    await expect(sheet.getByText('Until')).toBeVisible();
  },
});

defineScreenState('compare-window', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await (await openCompare(page)).headline.click();
    await expect(page.getByText('Share as calendar event')).toBeVisible();
  },
});

defineScreenState('compare-save-window', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await (await openCompare(page)).headline.click();
    await page.getByRole('button', { name: /^Save as commitment/ }).click();
    await expect(page.getByText('Saved for')).toBeVisible();
  },
});
