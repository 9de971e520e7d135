import type { Page } from '@playwright/test';

import {
  buildCommitment,
  buildNote,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  buildSegment,
} from '../src/testing/builders';
import { ComparePage } from './pages/ComparePage';
import { ProfileEditorPage, type ProfileFields } from './pages/ProfileEditorPage';
import { RotationEditorPage } from './pages/RotationEditorPage';
import { expect, test } from './support/fixtures';

// The device is in London, and today is Thursday 12 March 2026.

/** Creates a profile that works on days 1 and 2 of a 4-day cycle that starts on 13 March. */
async function createWorker(page: Page, fields: ProfileFields, start: string, end: string) {
  await new ProfileEditorPage(page).createProfile(fields, () =>
    new RotationEditorPage(page).enterCustomRotation({
      anchorDate: '2026-03-13',
      cycleLength: 4,
      shift: { name: 'Work', start, end },
      dayNumbers: [1, 2],
    }),
  );
}

async function compareFriday(page: Page): Promise<ComparePage> {
  const compare = new ComparePage(page);
  await compare.open();
  await compare.setDates('2026-03-13', '2026-03-13');
  return compare;
}

test('acceptance check 5: windows exclude shifts, buffers and sleep', async ({ page, openApp }) => {
  await openApp();
  await createWorker(page, { name: 'A', travelAfter: '30 min' }, '09:00', '17:00');
  await createWorker(page, { name: 'B' }, '13:00', '18:00');

  const compare = await compareFriday(page);

  await compare.expectWindows([
    'Friday 13 March, 07:00–09:00, 2 h',
    'Friday 13 March, 18:00–23:00, 5 h',
  ]);
});

test('acceptance check 6: windows are in device time, with its label', async ({
  page,
  openApp,
}) => {
  await openApp();
  await createWorker(page, { name: 'A', travelAfter: '30 min' }, '09:00', '17:00');
  await createWorker(page, { name: 'B', city: 'Istanbul' }, '13:00', '18:00');

  const compare = await compareFriday(page);

  // In London time B works 10:00–15:00 and sleeps 20:00–04:00.
  await compare.expectWindows([
    'Friday 13 March, 07:00–09:00, 2 h, 10:00–12:00 for B in Istanbul',
    'Friday 13 March, 17:30–20:00, 2 h 30 min, 20:30–23:00 for B in Istanbul',
  ]);
  await expect(compare.headline.getByText('London time')).toBeVisible();
});

test('acceptance check 8: the availability PDF holds only free windows', async ({
  page,
  app,
  openApp,
  printPdf,
}) => {
  // Travel and overlaps keep every shift and commitment time apart from the edges of the windows.
  const data = buildPlannerData([
    buildSchedule({
      profile: { name: 'Ana', travelBeforeMin: 10, travelAfterMin: 10 },
      rotations: [
        buildRotation([[buildSegment('09:10', '16:50', { label: 'SECRET label' })]], {
          effectiveFrom: '2026-03-01',
          note: 'SECRET exception note',
        }),
      ],
      notes: [buildNote({ date: '2026-03-13', text: 'SECRET day note' })],
    }),
    buildSchedule({
      profile: { name: 'SECRET name', isPrivate: true },
      commitments: [false, true].map((isPrivate) =>
        buildCommitment({
          title: 'SECRET title',
          note: 'SECRET commitment note',
          start: '2026-03-13T10:20',
          end: '2026-03-13T11:40',
          isPrivate,
        }),
      ),
    }),
  ]);
  await openApp({ data });
  const compare = await compareFriday(page);

  await compare.exportButton.click();

  const file = await app.waitForSharedFile();
  const { text } = await printPdf(file);
  expect(text).toContain('Ana and Private profile');
  expect(text).toContain('London time');
  expect(text.match(/\d\d:\d\d–\d\d:\d\d/g)).toEqual(['07:00–09:00', '17:00–23:00']);
  expect([text, file.name, file.content].join()).not.toMatch(/SECRET|09:10|16:50|10:20|11:40/);
});

test('two new profiles show in Calendar and Compare after a reload', async ({
  page,
  app,
  openApp,
}) => {
  await openApp();
  await createWorker(page, { name: 'Ana' }, '09:00', '17:00');
  await createWorker(page, { name: 'Ben' }, '14:00', '22:00');

  async function expectCalendarAndCompare() {
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await page.getByRole('radio', { name: 'All' }).click();
    await expect(
      page.getByRole('button', {
        name: /^Friday 13 March.*Ana.*09:00 to 17:00.*Ben.*14:00 to 22:00/,
      }),
    ).toBeVisible();
    const compare = await compareFriday(page);
    await compare.expectWindows([
      'Friday 13 March, 07:00–09:00, 2 h',
      'Friday 13 March, 22:00–23:00, 1 h',
    ]);
  }

  await expectCalendarAndCompare();
  await app.reload();
  await expectCalendarAndCompare();
});
