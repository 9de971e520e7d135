import type { Locator, Page } from '@playwright/test';

import {
  buildPlannerData,
  buildRotation,
  buildSchedule,
  buildSegment,
} from '../src/testing/builders';
import { expect, test } from './support/fixtures';

const NAMES = [1, 2].map((suffix) => `Wilhelmina Montgomery-Whitworth Mwangi ${suffix}`);
const LABELS = [1, 2].map((suffix) => `Women’s Medical Ward, W${suffix}`);

const cycle = LABELS.map((label) => [buildSegment('09:00', '17:00', { label })]);
const data = buildPlannerData(
  NAMES.map((name) => buildSchedule({ profile: { name }, rotations: [buildRotation(cycle)] })),
);

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

/** True when an ellipsis or the element's own box hides part of its text. */
function isTextClipped(locator: Locator): Promise<boolean> {
  return locator.evaluate(
    ({ scrollWidth, clientWidth, scrollHeight, clientHeight }) =>
      scrollWidth > clientWidth + 1 || scrollHeight > clientHeight + 1,
  );
}

const PICKERS = [
  {
    title: 'names in Calendar',
    role: 'radio',
    texts: NAMES,
    open: (page) => openTab(page, 'Calendar'),
  },
  {
    title: 'names in Agenda',
    role: 'checkbox',
    texts: NAMES,
    open: (page) => openTab(page, 'Agenda'),
  },
  {
    title: 'names in Compare',
    role: 'checkbox',
    texts: NAMES,
    open: (page) => openTab(page, 'Compare'),
  },
  {
    title: 'names in Profiles',
    role: 'button',
    texts: NAMES,
    open: (page) => openTab(page, 'Profiles'),
  },
  {
    title: 'names in Export',
    role: 'radio',
    texts: NAMES,
    open: async (page) => {
      await openTab(page, 'Settings');
      await pressButton(page, /^Export a month/);
    },
  },
  {
    title: 'labels in Day detail',
    role: 'radio',
    texts: LABELS,
    open: (page) => pressButton(page, /^Thursday 12 March/),
  },
  {
    title: 'labels in the month editor',
    role: 'radio',
    texts: LABELS,
    open: (page) => pressButton(page, 'Paint the month'),
  },
  {
    title: 'labels in the rotation editor',
    role: 'radio',
    texts: LABELS,
    open: async (page) => {
      await openTab(page, 'Profiles');
      await pressButton(page, new RegExp(`^${NAMES[0]}`));
      await pressButton(page, /^Rotation/);
    },
  },
] as const;

test.use({ viewport: { width: 320, height: 640 } });

for (const { title, role, texts, open } of PICKERS) {
  test(`long ${title} that differ only at the end are shown in full`, async ({ page, openApp }) => {
    await openApp({ data });

    await open(page);

    for (const text of texts) {
      const optionText = page.getByRole(role).getByText(text, { exact: true });
      expect(await isTextClipped(optionText)).toBe(false);
    }
  });
}
