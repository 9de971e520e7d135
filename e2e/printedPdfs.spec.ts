import type { Page } from '@playwright/test';

import { createDateRange, getMonthRange, listDates } from '../src/domain/dates';
import { findFreeWindows } from '../src/domain/freeWindows';
import type { DateRange, Schedule } from '../src/domain/types';
import { createAvailability } from '../src/export/availability';
import { buildAvailabilityHtml } from '../src/export/availabilityHtml';
import { buildMonthHtml, type MonthHtmlOptions } from '../src/export/monthHtml';
import { getPageLayout } from '../src/export/pageLayout';
import { buildNote, buildSchedule } from '../src/testing/builders';
import { readHousehold } from '../src/testing/readHousehold';
import { buildCrowdedSchedule, LONGEST_TITLE } from './support/buildCrowdedSchedule';
import { expect, test } from './support/fixtures';

const household = readHousehold().schedules;

function buildMonthFile(schedules: Schedule[], overrides: Partial<MonthHtmlOptions> = {}) {
  const options: MonthHtmlOptions = {
    month: '2026-03',
    includePrivateData: false,
    weekStart: 1,
    hour24: true,
    pageLayout: getPageLayout('GB', 'landscape'),
    ...overrides,
  };
  return { content: buildMonthHtml(schedules, options), pageLayout: options.pageLayout };
}

function buildAvailabilityFile(range: DateRange, minMinutes: number, regionCode: string) {
  const timeZone = 'Europe/London';
  const pageLayout = getPageLayout(regionCode, 'portrait');
  const availability = createAvailability({
    profiles: household.map(({ profile }) => profile),
    windows: findFreeWindows(household, { ...range, minMinutes }, timeZone),
    range,
    timeZone,
    hour24: false,
  });
  return { content: buildAvailabilityHtml(availability, pageLayout), pageLayout };
}

/** Returns the text of each element whose content exceeds its box by more than rounding does. */
async function findOverflowingTexts(page: Page, html: string): Promise<string[]> {
  await page.setContent(html);
  return page
    .locator('body, header, .cell, .badge, .week, .entry, .legend')
    .evaluateAll((elements) =>
      elements
        .filter(
          ({ scrollWidth, clientWidth, scrollHeight, clientHeight }) =>
            scrollWidth > clientWidth + 1 || scrollHeight > clientHeight + 1,
        )
        .map(({ textContent }) => textContent ?? ''),
    );
}

for (const [paperName, regionCode] of [
  ['A4', 'GB'],
  ['Letter', 'US'],
]) {
  const pageLayout = getPageLayout(regionCode, 'landscape');

  test.describe(`on ${paperName}`, () => {
    for (const [weekCount, month, weekStart] of [
      [4, '2026-02', 0],
      [5, '2026-03', 0],
      [6, '2026-03', 1],
    ] as const) {
      test(`one profile with ${weekCount} weeks fits one page`, async ({ printPdf }) => {
        const file = buildMonthFile(household.slice(0, 1), { pageLayout, month, weekStart });

        expect((await printPdf(file)).pages).toHaveLength(1);
      });
    }

    test('a household of three fits one page', async ({ printPdf }) => {
      expect((await printPdf(buildMonthFile(household, { pageLayout }))).pages).toHaveLength(1);
    });

    test('a household of three with its notes has every week on the first page', async ({
      printPdf,
    }) => {
      const file = buildMonthFile(household, { pageLayout, includePrivateData: true });

      expect((await printPdf(file)).pages[0]).toMatch(/Tue +31 +Mar/);
    });

    test('a six-row month with 500-character notes loses no text and has no blank page', async ({
      printPdf,
    }) => {
      const options = { pageLayout, includePrivateData: true };

      const { text, pages } = await printPdf(buildMonthFile([buildCrowdedSchedule()], options));

      const noteEndings = listDates(getMonthRange('2026-03')).map(
        (date) => `END${date.replaceAll('-', '')}`,
      );
      expect(text.match(/END\d{8}/g)).toEqual(noteEndings);
      expect(text).toContain(LONGEST_TITLE);
      expect(pages[0]).toContain('Ends the next day');
      expect(pages.filter((pageText) => pageText.trim() === '')).toEqual([]);
    });

    for (const [description, schedules] of [
      ['one crowded profile', [buildCrowdedSchedule()]],
      ['the widest name', [buildCrowdedSchedule({ name: 'W'.repeat(40) })]],
      ['several crowded profiles', [buildCrowdedSchedule(), ...household]],
    ] as const) {
      test(`no text leaves its box with ${description}`, async ({ page }) => {
        const options = { pageLayout, includePrivateData: true, hour24: false };

        const { content } = buildMonthFile([...schedules], options);

        expect(await findOverflowingTexts(page, content)).toEqual([]);
      });
    }
  });
}

test('twelve profiles break across pages only between weeks', async ({ printPdf }) => {
  const schedules = Array.from({ length: 12 }, (_, index) => {
    const schedule = household[index % household.length];
    return { ...schedule, profile: { ...schedule.profile, name: `Person${index + 1}` } };
  });

  const { pages } = await printPdf(buildMonthFile(schedules));

  const countOnEachPage = (pattern: RegExp) =>
    pages.map((text) => text.match(pattern)?.length ?? 0);
  expect(pages.length).toBeGreaterThan(1);
  expect(countOnEachPage(/Person1\b/g)).toEqual(countOnEachPage(/Person12\b/g));
});

test('a week taller than a page starts under the heading and loses no row', async ({
  printPdf,
}) => {
  const schedules = Array.from({ length: 12 }, () => buildCrowdedSchedule({ name: 'Person' }));

  const { text, pages } = await printPdf(buildMonthFile(schedules, { weekStart: 0 }));

  const [gridText] = text.split('Details March 2026');
  expect(pages[0]).toContain('Person');
  expect(gridText.match(/Person/g)).toHaveLength(12 * 5);
});

test('a note of line breaks gives no blank page', async ({ printPdf }) => {
  const schedule = buildSchedule({ notes: [buildNote({ text: `A${'\n'.repeat(498)}Z` })] });

  const { pages } = await printPdf(buildMonthFile([schedule], { includePrivateData: true }));

  expect(pages).toHaveLength(2);
});

test('a name and a note with markup are printed as text', async ({ printPdf }) => {
  const schedule = buildSchedule({
    profile: { name: '<b>&' },
    notes: [buildNote({ text: '<img src=x>' })],
  });

  const { text } = await printPdf(buildMonthFile([schedule], { includePrivateData: true }));

  expect(text).toContain('<b>&');
  expect(text).toContain('<img src=x>');
});

test('the availability PDF prints all 31 days', async ({ printPdf }) => {
  const { text } = await printPdf(buildAvailabilityFile(getMonthRange('2026-03'), 15, 'US'));

  expect(text.match(/^\s*[A-Z][a-z]{2} +\d+ Mar/gm)).toHaveLength(31);
});

for (const dayCount of [7, 14, 31]) {
  test(`${dayCount} days of the household's availability fit one page`, async ({ printPdf }) => {
    const file = buildAvailabilityFile(createDateRange('2026-03-12', dayCount), 60, 'GB');

    expect((await printPdf(file)).pages).toHaveLength(1);
  });
}
