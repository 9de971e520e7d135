import { buildPlannerData, buildSchedule } from '../../src/testing/builders';
import { readHousehold } from '../../src/testing/readHousehold';
import { ExportPage } from '../pages/ExportPage';
import { buildCrowdedSchedule } from '../support/buildCrowdedSchedule';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

defineScreenState('export-pdf', {
  sample: 'household',
  variants: ['narrow', 'wide', 'largeText'],
  async steps(page) {
    await new ExportPage(page).openFromCalendar();
    await expect(page.getByText('Shifts 2026-03 Me.pdf')).toBeVisible();
  },
});

defineScreenState('export-ics-all-profiles', {
  data: buildPlannerData([
    ...readHousehold().schedules,
    buildSchedule({ profile: { name: 'Second job', isPrivate: true } }),
  ]),
  variants: ['narrow', 'largeText'],
  async steps(page) {
    const exportPage = new ExportPage(page);
    await exportPage.openFromCalendar();
    await exportPage.selectProfile('All profiles');
    await exportPage.selectFormat('ICS file');
    await exportPage.privateNotesSwitch.click();
    await exportPage.reminderSwitch.click();
    await page.getByText('Shifts 2026-03 All profiles.ics').scrollIntoViewIfNeeded();
  },
});

defineScreenState('export-private-profile', {
  data: buildPlannerData([buildCrowdedSchedule({ isPrivate: true })]),
  variants: ['narrow'],
  async steps(page) {
    await new ExportPage(page).openFromCalendar();
    await expect(page.getByText(/^This profile is private/)).toBeVisible();
  },
});

defineScreenState('export-many-profiles', {
  data: buildPlannerData(
    Array.from({ length: 12 }, (_, index) =>
      buildCrowdedSchedule(index === 0 ? {} : { name: `Person ${index + 1}` }),
    ),
  ),
  variants: ['narrow'],
  async steps(page) {
    const exportPage = new ExportPage(page);
    await exportPage.openFromCalendar();
    await exportPage.selectProfile('Person 12');
    await expect(page.getByText('Shifts 2026-03 Person 12.pdf')).toBeVisible();
  },
});

defineScreenState('export-empty-month', {
  data: buildPlannerData([buildSchedule({ profile: { name: 'Me' } })]),
  variants: ['largeText'],
  async steps(page) {
    const exportPage = new ExportPage(page);
    await exportPage.openFromCalendar();
    await exportPage.selectFormat('ICS file');
    await expect(page.getByText(/^Nothing to export/)).toBeVisible();
  },
});

defineScreenState('export-failed', {
  sample: 'household',
  failures: ['fileWrite'],
  async steps(page, app) {
    const exportPage = new ExportPage(page);
    await exportPage.openFromCalendar();
    await exportPage.generateButton.click();
    await expect(app.toast).toHaveText('Could not create file');
  },
});
